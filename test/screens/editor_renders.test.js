import {act, fireEvent, screen} from '@testing-library/react-native';
import {spy} from 'mobx';
import {renderApp} from '../support/render';
import {installFakeClock} from '../support/timers';

installFakeClock();

/** Returns the names of the observer components that `action` invalidates. */
function listRenderedObservers(action) {
  const names = new Set();
  const stopSpying = spy(({type, name}) => {
    if (type === 'reaction' && name.startsWith('observer')) {
      names.add(name.slice('observer'.length));
    }
  });
  action();
  stopSpying();
  return [...names].sort();
}

test('a keystroke renders only the input and the counter', async () => {
  await renderApp();
  fireEvent.press(screen.getByText('Jot something down'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'See example.com');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  const names = listRenderedObservers(() =>
    fireEvent.changeText(screen.getByLabelText('Note'), 'See example.com!'),
  );

  expect(names).toEqual(['BodyInput', 'CharacterCounter']);
});

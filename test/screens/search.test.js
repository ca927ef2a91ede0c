import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {renderApp} from '../support/render';
import {addNote} from '../support/store';

async function renderMatches() {
  const {store} = await renderApp();
  await act(() => addNote(store, {body: 'Lisbon\nTarts at the Café'}));
  fireEvent.press(await screen.findByText('Search'));
  fireEvent.changeText(await screen.findByLabelText('Search notes'), 'cafe');
  return screen.findByTestId('highlight', {}, {timeout: 10000});
}

test('a screen reader announces the number of matches', async () => {
  await renderMatches();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '1 note found',
  );
});

test('opening a match dismisses the keyboard', async () => {
  const highlight = await renderMatches();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await act(async () => fireEvent.press(highlight));

  expect(dismissKeyboard).toHaveBeenCalled();
});

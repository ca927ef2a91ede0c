import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createElement, Profiler} from 'react';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {Path} from 'react-native-svg';
import App from '../../src/screens/App';
import {startStore} from '../support/store';
import {installFakeClock} from '../support/timers';

// One point is 25 page units.
const PAGE_AREA = {width: 300, height: 400};

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

/** Opens the canvas of a new note. `onRender` is called for each React commit. */
async function openCanvas() {
  const {store, services} = await startStore({Menu: () => null});
  const onRender = jest.fn();
  render(
    createElement(Profiler, {id: 'app', onRender}, createElement(App, {store})),
  );
  await pressButton('New handwritten note');
  fireEvent(screen.getByTestId('page-area'), 'layout', {
    nativeEvent: {layout: PAGE_AREA},
  });
  await act(() => jest.runOnlyPendingTimersAsync());
  return {services, onRender};
}

/** Sends `touch` to the gesture's `callbackName`, then runs one frame. */
function sendTouch(callbackName, touch) {
  return act(async () => {
    getByGestureTestId('pen').handlers[callbackName]({
      changedTouches: [{id: 0, ...touch}],
    });
    await jest.advanceTimersByTimeAsync(20);
  });
}

async function tapPage(touch) {
  await sendTouch('onTouchesDown', touch);
  await sendTouch('onTouchesUp', touch);
}

function listInkPaths() {
  return screen
    .queryAllByTestId('ink', {includeHiddenElements: true})
    .map(path => path.props.d);
}

function getLivePath() {
  // Reanimated reports animated props to `Path`, which does not pass them on.
  const path = screen
    .UNSAFE_getAllByType(Path)
    .find(({props}) => props.testID === 'live-ink');
  return path.props.jestAnimatedProps.value.d;
}

installFakeClock();

test('a pen move re-renders nothing in React', async () => {
  const {onRender} = await openCanvas();
  await sendTouch('onTouchesDown', {x: 0, y: 10});
  onRender.mockClear();

  for (let x = 10; x <= 200; x += 10) {
    await sendTouch('onTouchesMove', {x, y: 10});
  }

  expect(getLivePath()).toMatch(/^M0,250,.*,5000,250$/);
  expect(onRender).not.toHaveBeenCalled();
});

test('a finished stroke stays in the live layer until React renders it', async () => {
  await openCanvas();
  await sendTouch('onTouchesDown', {x: 10, y: 20});

  getByGestureTestId('pen').handlers.onTouchesUp({
    changedTouches: [{id: 0, x: 10, y: 20}],
  });
  // Synchronous timers run a frame but not the queued call to the JS thread.
  jest.advanceTimersByTime(20);
  const inkPaths = listInkPaths();
  const livePath = getLivePath();
  await act(() => jest.advanceTimersByTimeAsync(20));

  expect(inkPaths).toEqual([]);
  expect(livePath).toBe('M250,500,250,500');
});

test('a rendered stroke leaves the live layer', async () => {
  await openCanvas();

  await tapPage({x: 10, y: 20});
  await act(() => jest.advanceTimersByTimeAsync(20));

  expect(getLivePath()).toBe('M0,0');
});

test('a tap leaves a dot', async () => {
  await openCanvas();

  await tapPage({x: 10, y: 20});

  expect(listInkPaths()).toEqual(['M250,500,250,500']);
});

test('a stroke that the system interrupts is kept', async () => {
  await openCanvas();
  await sendTouch('onTouchesDown', {x: 0, y: 0});
  await sendTouch('onTouchesMove', {x: 100, y: 0});

  await sendTouch('onTouchesCancelled', {x: 100, y: 0});

  expect(listInkPaths()).toEqual([expect.stringMatching(/^M0,0,.*,2500,0$/)]);
});

test('a finger that remains after the pen lifts draws nothing', async () => {
  await openCanvas();
  await sendTouch('onTouchesDown', {x: 10, y: 20});
  await sendTouch('onTouchesDown', {id: 1, x: 200, y: 300});
  await sendTouch('onTouchesUp', {x: 10, y: 20});

  await sendTouch('onTouchesMove', {id: 1, x: 250, y: 350});
  await sendTouch('onTouchesUp', {id: 1, x: 250, y: 350});

  expect(listInkPaths()).toEqual(['M250,500,250,500']);
});

test.each(['Undo', 'Redo', 'Clear'])(
  '%s is disabled on a new page',
  async name => {
    await openCanvas();

    expect(screen.getByRole('button', {name})).toBeDisabled();
  },
);

test('choosing an ink switches from the eraser to the pen', async () => {
  await openCanvas();
  fireEvent.press(screen.getByRole('radio', {name: 'Eraser'}));

  fireEvent.press(screen.getByRole('radio', {name: 'Red'}));

  expect(screen.getByRole('radio', {name: 'Pen'})).toBeChecked();
});

test('the canvas disables the back gesture', async () => {
  await openCanvas();

  const canvasScreen = screen.root.findAllByType('RNSScreen').at(-1);

  expect(canvasScreen.props.gestureEnabled).toBe(false);
});

test('a failed write shows "Not saved"', async () => {
  const {services} = await openCanvas();
  services.database.shouldFailWrites = true;

  await tapPage({x: 10, y: 20});

  expect(screen.getByRole('alert')).toHaveTextContent('Not saved');
});

test('leaving a new page blank returns to the list', async () => {
  await openCanvas();

  await pressButton('Done');

  expect(screen.getByText('No folders yet')).toBeOnTheScreen();
});

test('leaving a page with a stroke shows it in the editor', async () => {
  await openCanvas();
  await tapPage({x: 10, y: 20});

  await pressButton('Done');

  expect(
    screen.getByRole('button', {name: 'Edit handwriting'}),
  ).toBeOnTheScreen();
});

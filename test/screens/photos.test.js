import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createImages} from '../support/photos';
import {renderApp} from '../support/render';
import {flushPromises} from '../support/timers';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await act(flushPromises);
}

/** Reports the end of the top screen's push transition, as the native stack does. */
async function endTransition() {
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  fireEvent(topScreen, 'appear', {nativeEvent: {}});
  await act(flushPromises);
}

async function pressCameraButton(pickerStatus) {
  const {services} = await renderApp();
  services.photoPicker.status = pickerStatus;
  await pressButton('New photo note');
  return services;
}

afterEach(() => jest.restoreAllMocks());

describe('the camera button', () => {
  test('on iOS waits for the push transition', async () => {
    const {photoPicker} = await pressCameraButton('picked');
    expect(photoPicker.requests).toEqual([]);

    await endTransition();

    expect(photoPicker.requests).toEqual([{source: 'camera'}]);
  });

  test('does not reopen the camera when the editor appears again', async () => {
    const {photoPicker} = await pressCameraButton('picked');
    await endTransition();

    await endTransition();

    expect(photoPicker.requests).toHaveLength(1);
  });

  test('on Android opens the camera at once', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const {photoPicker} = await pressCameraButton('picked');

    expect(photoPicker.requests).toEqual([{source: 'camera'}]);
  });

  test.each(['cancelled', 'unavailable'])(
    'returns to the list when the camera is %s',
    async status => {
      await pressCameraButton(status);

      await endTransition();

      expect(screen.getByText('No folders yet')).toBeOnTheScreen();
      expect(screen.queryByLabelText('Photos')).toBeNull();
    },
  );
});

test('the viewer opens on the photo that was pressed', async () => {
  // The gallery passes hook dependencies, which Reanimated ignores with a warning.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const {services} = await renderApp();
  services.photoPicker.images = createImages(7);
  await pressButton('New note');
  const [[libraryItem]] = screen.getByLabelText('Photos').props.sections;
  await act(libraryItem.onPress);

  await pressButton('Photo 2 of 7');

  expect(screen.getByText('2 of 7')).toBeOnTheScreen();
});

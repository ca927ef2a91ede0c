import NativeClipboard from '@react-native-clipboard/clipboard';
import {NativeModules, Platform} from 'react-native';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));
const copyImagesToClipboard = jest.fn();
NativeModules.JotfoldModule = {copyImagesToClipboard};
const Clipboard = require('../../src/api/Clipboard').default;

afterEach(() => jest.restoreAllMocks());

test('text is passed to the library', async () => {
  NativeClipboard.getString.mockResolvedValue('Hello');

  await new Clipboard().copyText('Hello');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('Hello');
});

test('text that the clipboard silently refused rejects', async () => {
  NativeClipboard.getString.mockResolvedValue('Earlier text');

  await expect(new Clipboard().copyText('Hello')).rejects.toThrow('refused');
});

test.each([
  ['ios', Infinity],
  ['android', 0],
])('the %s clipboard accepts %d images', (platform, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(new Clipboard().maxImageCount).toBe(expectedCount);
});

test('images are passed to the native module as paths', async () => {
  await new Clipboard().copyImages(['file:///a%20b/1.jpg', 'file:///2.png']);

  expect(copyImagesToClipboard).toHaveBeenCalledWith(['/a b/1.jpg', '/2.png']);
});

test('an error of the native module rejects', async () => {
  copyImagesToClipboard.mockRejectedValueOnce(new Error('image_read_failed'));

  await expect(new Clipboard().copyImages(['file:///1.jpg'])).rejects.toThrow(
    'image_read_failed',
  );
});

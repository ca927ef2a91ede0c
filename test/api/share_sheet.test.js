import {copyFile, exists, unlink, writeFile} from 'react-native-fs';
import Share from 'react-native-share';
import ShareSheet from '../../src/api/ShareSheet';

jest.mock('react-native-fs', () =>
  require('../support/file_system_mock').createFileSystemMock(),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const DIRECTORY = '/app/Caches/shared';
const IMAGE_URIS = ['file:///photos/a.jpg', 'file:///photos/b.png'];
const shareSheet = new ShareSheet();

afterEach(() => jest.resetAllMocks());

test('text is shared as the message', async () => {
  await shareSheet.shareText('Hello');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Hello',
    failOnCancel: false,
  });
});

test('a text file is shared from the cache directory', async () => {
  await shareSheet.shareTextFile('a.txt', 'Hello');

  expect(writeFile).toHaveBeenCalledWith(`${DIRECTORY}/a.txt`, 'Hello', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    urls: [`file://${DIRECTORY}/a.txt`],
    type: 'text/plain',
    failOnCancel: false,
  });
});

test('images are shared as copies in the cache directory', async () => {
  await shareSheet.shareImages(IMAGE_URIS);

  expect(copyFile.mock.calls).toEqual([
    ['/photos/a.jpg', `${DIRECTORY}/a.jpg`],
    ['/photos/b.png', `${DIRECTORY}/b.png`],
  ]);
  expect(Share.open).toHaveBeenCalledWith({
    urls: [`file://${DIRECTORY}/a.jpg`, `file://${DIRECTORY}/b.png`],
    failOnCancel: false,
  });
});

test('the previous copies are removed, because iOS does not overwrite', async () => {
  exists.mockResolvedValue(true);

  await shareSheet.shareImages(IMAGE_URIS);

  expect(unlink).toHaveBeenCalledWith(DIRECTORY);
});

test('a failed copy rejects and opens no sheet', async () => {
  copyFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(shareSheet.shareImages(IMAGE_URIS)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

test('dismissing the sheet is not a failure', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  await expect(shareSheet.shareImages(IMAGE_URIS)).resolves.toBeUndefined();
});

test('an error of the library rejects', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareText('Hello')).rejects.toThrow('not_available');
});

import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from 'react-native-fs';
import FileStorage from '../../src/api/FileStorage';

jest.mock('react-native-fs', () =>
  require('../support/file_system_mock').createFileSystemMock(),
);

const DIRECTORY = '/app data/Documents/photos';
const storage = new FileStorage();

afterEach(() => jest.resetAllMocks());

test('a URI is absolute and percent-encoded', () => {
  expect(storage.getUri('photos/a.jpg')).toBe(
    'file:///app%20data/Documents/photos/a.jpg',
  );
});

test('hasFile checks the absolute path', async () => {
  exists.mockImplementation(async path => path === `${DIRECTORY}/a.jpg`);

  expect(await storage.hasFile('photos/a.jpg')).toBe(true);
});

test('listFiles returns paths relative to the documents directory', async () => {
  exists.mockResolvedValue(true);
  readdir.mockResolvedValue(['a.jpg']);

  expect(await storage.listFiles('photos')).toEqual(['photos/a.jpg']);
  expect(readdir).toHaveBeenCalledWith(DIRECTORY);
});

test('a directory that does not exist has no files', async () => {
  readdir.mockRejectedValue(new Error('ENOENT'));

  expect(await storage.listFiles('photos')).toEqual([]);
});

test('copyFile passes absolute paths', async () => {
  await storage.copyFile('photos/a.jpg', 'photos/b.jpg');

  expect(copyFile).toHaveBeenCalledWith(
    `${DIRECTORY}/a.jpg`,
    `${DIRECTORY}/b.jpg`,
  );
});

test('a temporary file is moved into a created directory', async () => {
  await storage.moveTemporaryFile('file:///tmp/a%20b.jpg', 'photos/a.jpg');

  expect(mkdir).toHaveBeenCalledWith(DIRECTORY);
  expect(moveFile).toHaveBeenCalledWith('/tmp/a b.jpg', `${DIRECTORY}/a.jpg`);
});

test.each([
  ['removeFile', 'photos/a.jpg', `${DIRECTORY}/a.jpg`],
  ['removeTemporaryFile', 'file:///tmp/a.jpg', '/tmp/a.jpg'],
])('%s unlinks an existing file', async (methodName, file, expectedPath) => {
  exists.mockResolvedValue(true);

  await storage[methodName](file);

  expect(unlink).toHaveBeenCalledWith(expectedPath);
});

test('removing a missing file succeeds, although unlink would reject', async () => {
  unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(storage.removeFile('photos/a.jpg')).resolves.toBeUndefined();
});

test('a failure to remove an existing file rejects', async () => {
  exists.mockResolvedValue(true);
  unlink.mockRejectedValue(new Error('EACCES'));

  await expect(storage.removeFile('photos/a.jpg')).rejects.toThrow('EACCES');
});

/** Returns a mock of react-native-fs in which no path exists. */
export function createFileSystemMock() {
  return {
    CachesDirectoryPath: '/app/Caches',
    DocumentDirectoryPath: '/app data/Documents',
    copyFile: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    readdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  };
}

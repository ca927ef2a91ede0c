function getContent(files, key) {
  if (!files.has(key)) {
    throw new Error(`File "${key}" does not exist.`);
  }
  return files.get(key);
}

/** The `fileStorage` service in memory. Like iOS, it never overwrites a file. */
export default class FakeFileStorage {
  documentsDirectory = '/documents';
  /** Maps a path in the documents directory to the file's content. */
  files = new Map();
  /** Maps the URI of a picker's or resizer's file to its content. */
  temporaryFiles = new Map();
  createdFileCount = 0;

  getUri(path) {
    return `file://${this.documentsDirectory}/${path}`;
  }

  async hasFile(path) {
    return this.files.has(path);
  }

  async listFiles(directory) {
    const paths = [...this.files.keys()];
    return paths.filter(path => path.startsWith(`${directory}/`));
  }

  async copyFile(sourcePath, targetPath) {
    this.createFile(targetPath, getContent(this.files, sourcePath));
  }

  async removeFile(path) {
    this.files.delete(path);
  }

  async moveTemporaryFile(uri, path) {
    this.createFile(path, this.readTemporaryFile(uri));
    this.temporaryFiles.delete(uri);
  }

  async removeTemporaryFile(uri) {
    this.temporaryFiles.delete(uri);
  }

  // The methods below are for other fakes and for tests.

  createFile(path, content) {
    if (this.files.has(path)) {
      throw new Error(`File "${path}" already exists.`);
    }
    this.files.set(path, content);
  }

  createTemporaryFile(content) {
    this.createdFileCount += 1;
    const uri = `file:///temporary/${this.createdFileCount}`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  readTemporaryFile(uri) {
    return getContent(this.temporaryFiles, uri);
  }
}

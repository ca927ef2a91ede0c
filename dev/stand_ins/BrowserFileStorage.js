import {del, get, getMany, keys, set} from 'idb-keyval';

const KEY_PREFIX = 'file:';
// Fails to load as an image, like the URI of a missing file.
const MISSING_FILE_URI = 'data:,';

/** Files as blobs in IndexedDB. Every URI, temporary or not, is an object URL. */
export default class BrowserFileStorage {
  urisByPath = new Map();

  static async open() {
    const storage = new BrowserFileStorage();
    const fileKeys = (await keys()).filter(key => key.startsWith(KEY_PREFIX));
    (await getMany(fileKeys)).forEach((blob, index) => {
      const path = fileKeys[index].slice(KEY_PREFIX.length);
      storage.urisByPath.set(path, URL.createObjectURL(blob));
    });
    return storage;
  }

  getUri(path) {
    return this.urisByPath.get(path) ?? MISSING_FILE_URI;
  }

  async hasFile(path) {
    return this.urisByPath.has(path);
  }

  async listFiles(directory) {
    const paths = [...this.urisByPath.keys()];
    return paths.filter(path => path.startsWith(`${directory}/`));
  }

  async copyFile(sourcePath, targetPath) {
    await this.writeFile(targetPath, await get(KEY_PREFIX + sourcePath));
  }

  async removeFile(path) {
    await del(KEY_PREFIX + path);
    URL.revokeObjectURL(this.getUri(path));
    this.urisByPath.delete(path);
  }

  async moveTemporaryFile(uri, path) {
    await this.writeFile(path, await (await fetch(uri)).blob());
    await this.removeTemporaryFile(uri);
  }

  async removeTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  }

  async writeFile(path, blob) {
    await set(KEY_PREFIX + path, blob);
    this.urisByPath.set(path, URL.createObjectURL(blob));
  }
}

import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from 'react-native-fs';
import {getPathFromUri, getUriFromPath} from '../utils/file_uris';

function getAbsolutePath(path) {
  return `${DocumentDirectoryPath}/${path}`;
}

/** Removes a file or directory if it exists; `unlink` rejects a missing one. */
export async function removePath(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/**
 * The app's files. Each `path` is relative to the documents directory, whose
 * location changes when iOS updates or restores the app.
 */
export default class FileStorage {
  /** Returns the absolute URI of `path`, which is valid until the app exits. */
  getUri(path) {
    return getUriFromPath(getAbsolutePath(path));
  }

  hasFile(path) {
    return exists(getAbsolutePath(path));
  }

  /** Resolves to the paths of the files in `directory`. */
  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const names = (await exists(absolutePath))
      ? await readdir(absolutePath)
      : [];
    return names.map(name => `${directory}/${name}`);
  }

  copyFile(sourcePath, targetPath) {
    return copyFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath));
  }

  removeFile(path) {
    return removePath(getAbsolutePath(path));
  }

  /** Moves the picker's or resizer's file `uri` to `path`, creating its directory. */
  async moveTemporaryFile(uri, path) {
    const absolutePath = getAbsolutePath(path);
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await moveFile(getPathFromUri(uri), absolutePath);
  }

  removeTemporaryFile(uri) {
    return removePath(getPathFromUri(uri));
  }
}

import {CachesDirectoryPath, copyFile, mkdir, writeFile} from 'react-native-fs';
import Share from 'react-native-share';
import {getPathFromUri, getUriFromPath} from '../utils/file_uris';
import {removePath} from './FileStorage';

// Share's Android FileProvider covers the cache directory only.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

// The receiving app may read a file after the sheet closes, so the files of one
// share stay until the next.
async function resetShareDirectory() {
  await removePath(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
}

export default class ShareSheet {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  }

  async shareTextFile(fileName, text) {
    await resetShareDirectory();
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await writeFile(path, text, 'utf8');
    await Share.open({
      urls: [getUriFromPath(path)],
      type: 'text/plain',
      failOnCancel: false,
    });
  }

  async shareImages(uris) {
    await resetShareDirectory();
    const urls = [];
    for (const sourcePath of uris.map(getPathFromUri)) {
      const path = `${SHARE_DIRECTORY}/${sourcePath.split('/').pop()}`;
      await copyFile(sourcePath, path);
      urls.push(getUriFromPath(path));
    }
    await Share.open({urls, failOnCancel: false});
  }
}

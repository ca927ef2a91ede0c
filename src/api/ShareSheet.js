import {CachesDirectoryPath, writeFile} from 'react-native-fs';
import Share from 'react-native-share';

export default class ShareSheet {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  }

  async shareTextFile(fileName, text) {
    // Share's Android FileProvider covers the cache directory only.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    await Share.open({
      urls: [`file://${path}`],
      type: 'text/plain',
      failOnCancel: false,
    });
  }
}

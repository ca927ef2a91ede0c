import NativeClipboard from '@react-native-clipboard/clipboard';
import {NativeModules, Platform} from 'react-native';
import {getPathFromUri} from '../utils/file_uris';

const {JotfoldModule} = NativeModules;

export default class Clipboard {
  /** The number of images that `copyImages` accepts. */
  maxImageCount = Platform.OS === 'ios' ? Infinity : 0;

  async copyText(text) {
    NativeClipboard.setString(text);
    // setString reports no failure, so the result is read back.
    if ((await NativeClipboard.getString()) !== text) {
      throw new Error(`The clipboard refused text of length ${text.length}.`);
    }
  }

  copyImages(uris) {
    const paths = uris.map(getPathFromUri);
    return JotfoldModule.copyImagesToClipboard(paths);
  }
}

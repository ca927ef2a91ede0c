import NativeClipboard from '@react-native-clipboard/clipboard';

export default class Clipboard {
  async copyText(text) {
    NativeClipboard.setString(text);
    // setString reports no failure, so the result is read back.
    if ((await NativeClipboard.getString()) !== text) {
      throw new Error(`The clipboard refused text of length ${text.length}.`);
    }
  }
}

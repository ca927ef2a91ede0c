import {encodeImage} from './BrowserImageResizer';

export default class BrowserClipboard {
  // Chromium's clipboard holds one image, and only as PNG.
  maxImageCount = 1;

  copyText(text) {
    return navigator.clipboard.writeText(text);
  }

  async copyImages([uri]) {
    const {blob} = await encodeImage(uri, 'image/png');
    await navigator.clipboard.write([new ClipboardItem({[blob.type]: blob})]);
  }
}

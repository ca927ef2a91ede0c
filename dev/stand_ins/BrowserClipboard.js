export default class BrowserClipboard {
  copyText(text) {
    return navigator.clipboard.writeText(text);
  }
}

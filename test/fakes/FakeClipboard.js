export default class FakeClipboard {
  text = null;
  imageUris = [];
  /** Infinity as on iOS; 0 as on Android. */
  maxImageCount = Infinity;
  shouldFail = false;

  async copyText(text) {
    this.throwIfFailing();
    this.text = text;
  }

  async copyImages(uris) {
    this.throwIfFailing();
    this.imageUris = uris;
  }

  throwIfFailing() {
    if (this.shouldFail) {
      throw new Error('Injected clipboard failure');
    }
  }
}

export default class FakeClipboard {
  text = null;
  shouldFail = false;

  async copyText(text) {
    if (this.shouldFail) {
      throw new Error('Injected clipboard failure');
    }
    this.text = text;
  }
}

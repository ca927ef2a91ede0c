export default class FakeShareSheet {
  /** The content of each share sheet that was opened. */
  shares = [];

  async shareText(text) {
    this.shares.push({text});
  }

  async shareTextFile(fileName, text) {
    this.shares.push({fileName, text});
  }

  async shareImages(imageUris) {
    this.shares.push({imageUris});
  }
}

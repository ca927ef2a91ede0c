/** Resizes the image descriptions that FakePhotoPicker stores as files. */
export default class FakeImageResizer {
  constructor(fileStorage) {
    this.fileStorage = fileStorage;
  }

  async resizeImage(sourceUri, {maxEdgePixels, format}) {
    const image = this.fileStorage.readTemporaryFile(sourceUri);
    if (image.isCorrupt) {
      throw new Error(`File "${sourceUri}" is not an image.`);
    }
    const longEdge = Math.max(image.width, image.height);
    const scale = Math.min(1, maxEdgePixels / longEdge);
    const size = {
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
    };
    const content = {name: image.name, format, ...size};
    return {uri: this.fileStorage.createTemporaryFile(content), ...size};
  }
}

const DEFAULT_IMAGE = {type: 'image/jpeg', width: 4032, height: 3024};

/** Replies with `status` and `images`. Like older Android, it ignores the limit. */
export default class FakePhotoPicker {
  status = 'picked';
  /** Each holds any of name, type, width, height and isCorrupt. */
  images = [{}];
  /** `{source, selectionLimit}` for each time that the picker opened. */
  requests = [];

  constructor(fileStorage) {
    this.fileStorage = fileStorage;
  }

  async pickPhotos(selectionLimit) {
    this.requests.push({source: 'library', selectionLimit});
    return this.createReply(this.images);
  }

  async takePhoto() {
    this.requests.push({source: 'camera'});
    return this.createReply(this.images.slice(0, 1));
  }

  createReply(descriptions) {
    if (this.status !== 'picked') {
      return {status: this.status};
    }
    const images = descriptions.map(description => {
      const image = {...DEFAULT_IMAGE, ...description};
      return {
        uri: this.fileStorage.createTemporaryFile(image),
        type: image.type,
      };
    });
    return {status: 'picked', images};
  }
}

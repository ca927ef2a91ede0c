function chooseFiles({multiple}) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept: 'image/*', multiple});
  return new Promise(resolve => {
    input.oncancel = () => resolve({status: 'cancelled'});
    input.onchange = () => {
      const images = [...input.files].map(file => ({
        uri: URL.createObjectURL(file),
        type: file.type,
      }));
      resolve({status: 'picked', images});
    };
    input.click();
  });
}

/** The browser's file chooser stands for both the library and the camera. */
export default class BrowserPhotoPicker {
  /** 'available', 'denied' or 'unavailable'. */
  cameraStatus = 'available';

  pickPhotos(selectionLimit) {
    return chooseFiles({multiple: selectionLimit > 1});
  }

  async takePhoto() {
    return this.cameraStatus === 'available'
      ? chooseFiles({multiple: false})
      : {status: this.cameraStatus};
  }
}

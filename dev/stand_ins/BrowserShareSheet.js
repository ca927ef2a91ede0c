function downloadFile(fileName, url) {
  const link = document.createElement('a');
  Object.assign(link, {download: fileName, href: url});
  link.click();
}

/** Downloads what a phone would share. */
export default class BrowserShareSheet {
  shareText(text) {
    return this.shareTextFile('shared-text.txt', text);
  }

  async shareTextFile(fileName, text) {
    const file = new Blob([text], {type: 'text/plain'});
    downloadFile(fileName, URL.createObjectURL(file));
  }

  async shareImages(uris) {
    uris.forEach((uri, index) => downloadFile(`photo-${index + 1}`, uri));
  }
}

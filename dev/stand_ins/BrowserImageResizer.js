const MIME_TYPES = {jpg: 'image/jpeg', png: 'image/png'};

/** Redraws the image at `uri` on a canvas, which turns it upright and drops its metadata. */
export async function encodeImage(uri, type, maxEdgePixels = Infinity) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const longEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, maxEdgePixels / longEdge);
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return {blob: await canvas.convertToBlob({type}), width, height};
}

export default class BrowserImageResizer {
  async resizeImage(sourceUri, {maxEdgePixels, format}) {
    const type = MIME_TYPES[format];
    const {blob, ...size} = await encodeImage(sourceUri, type, maxEdgePixels);
    return {uri: URL.createObjectURL(blob), ...size};
  }
}

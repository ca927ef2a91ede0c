import NativeImageResizer from '@bam.tech/react-native-image-resizer';

const NATIVE_FORMATS = {jpg: 'JPEG', png: 'PNG'};
const JPEG_QUALITY = 85;
// The library applies the EXIF orientation before any rotation of ours.
const ROTATION_DEGREES = 0;
// Without an output directory, the library writes to the cache directory.
const OUTPUT_DIRECTORY = null;
// Metadata includes the location.
const SHOULD_KEEP_METADATA = false;

export default class ImageResizer {
  /**
   * Writes an upright copy of `sourceUri` without metadata to a temporary file,
   * in `format` ('jpg' or 'png'), reduced to fit `maxEdgePixels` but never enlarged.
   */
  async resizeImage(sourceUri, {maxEdgePixels, format}) {
    const {uri, width, height} = await NativeImageResizer.createResizedImage(
      sourceUri,
      maxEdgePixels,
      maxEdgePixels,
      NATIVE_FORMATS[format],
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, width, height};
  }
}

import {NativeModules} from 'react-native';

// The library's JavaScript runs, so these are the arguments of its native code.
const createResizedImage = jest.fn();
NativeModules.ImageResizer = {createResizedImage};
const ImageResizer = require('../../src/api/ImageResizer').default;

function resizeImage(format = 'jpg') {
  const options = {maxEdgePixels: 2048, format};
  return new ImageResizer().resizeImage('file:///source', options);
}

function getNativeArguments() {
  const [
    uri,
    width,
    height,
    format,
    ,
    mode,
    onlyScaleDown,
    rotation,
    outputPath,
    keepMeta,
  ] = createResizedImage.mock.lastCall;
  return {
    uri,
    width,
    height,
    format,
    mode,
    onlyScaleDown,
    rotation,
    outputPath,
    keepMeta,
  };
}

beforeEach(() => {
  createResizedImage.mockResolvedValue({
    uri: 'file:///output',
    path: '/output',
    width: 2048,
    height: 1536,
  });
});

test('the image is fitted into a square and never enlarged', async () => {
  await resizeImage();

  expect(getNativeArguments()).toMatchObject({
    uri: 'file:///source',
    width: 2048,
    height: 2048,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

test('the image gets no extra rotation and keeps no metadata', async () => {
  await resizeImage();

  expect(getNativeArguments()).toMatchObject({rotation: 0, keepMeta: false});
});

test.each([
  ['jpg', 'JPEG'],
  ['png', 'PNG'],
])('the format %s is passed as %s', async (format, expectedFormat) => {
  await resizeImage(format);

  expect(getNativeArguments().format).toBe(expectedFormat);
});

test('the result is a temporary file and its size', async () => {
  const result = await resizeImage();

  expect(getNativeArguments().outputPath).toBeNull();
  expect(result).toEqual({uri: 'file:///output', width: 2048, height: 1536});
});

test('an error of the library rejects', async () => {
  createResizedImage.mockRejectedValue(
    new Error('Unable to load source image'),
  );

  await expect(resizeImage()).rejects.toThrow('Unable to load source image');
});

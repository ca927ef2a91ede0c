import {chooseMenuItem, getButton, pressButton} from './actions';

// Sky top, sky bottom, far hills and near hills.
const LANDSCAPE_COLORS = [
  ['#FFC78A', '#F0706A', '#7B3F6E', '#4A2850'],
  ['#BFE4FF', '#6FB4F0', '#2F8C76', '#1D5C55'],
  ['#FFE9B3', '#FFBE5C', '#C9713A', '#8A4624'],
  ['#3C4A8C', '#D57FB4', '#242B57', '#141834'],
];

// Runs in the page. Returns the base64 of a landscape.
function drawLandscape({colors, sunX, width, height, mimeType}) {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, {width, height});
  const context = canvas.getContext('2d');
  context.scale(width / 100, height / 100);
  const sky = context.createLinearGradient(0, 0, 0, 100);
  sky.addColorStop(0, colors[0]);
  sky.addColorStop(1, colors[1]);
  context.fillStyle = sky;
  context.fillRect(0, 0, 100, 100);
  context.fillStyle = '#FFFFFFD9';
  context.ellipse(sunX, 36, (9 * height) / width, 9, 0, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = colors[2];
  context.fill(new Path2D('M0 68Q22 44 44 62T100 54V100H0Z'));
  context.fillStyle = colors[3];
  context.fill(new Path2D('M0 84Q30 66 58 80T100 78V100H0Z'));
  return canvas.toDataURL(mimeType).split(',')[1];
}

/** Resolves to an image file for the file chooser; `index` varies the picture. */
export async function createImageFile(
  page,
  {index = 0, width = 1200, height = 900, mimeType = 'image/jpeg'} = {},
) {
  const base64 = await page.evaluate(drawLandscape, {
    colors: LANDSCAPE_COLORS[index % LANDSCAPE_COLORS.length],
    sunX: 32 + ((index * 17) % 40),
    width,
    height,
    mimeType,
  });
  return {
    name: `image-${index}`,
    mimeType,
    buffer: Buffer.from(base64, 'base64'),
  };
}

export function createImageFiles(page, fileCount, options) {
  return Promise.all(
    Array.from({length: fileCount}, (_, index) =>
      createImageFile(page, {index, ...options}),
    ),
  );
}

/** Runs `openPicker` and answers the file chooser with `files`. */
export async function answerPicker(page, openPicker, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles(files);
}

/** Picks `files` from the library, through the open editor's toolbar. */
export async function choosePhotos(page, files) {
  await pressButton(page, 'Photos');
  await answerPicker(page, () => chooseMenuItem(page, 'Choose photos'), files);
}

/** Starts a note with `files`, and waits until the import has ended. */
export async function writePhotoNote(page, files) {
  await pressButton(page, 'New note');
  await choosePhotos(page, files);
  await getButton(page, `Photo 1 of ${files.length}`).waitFor();
}

export function getPhotoCheckbox(page, photoNumber) {
  return page.getByRole('checkbox', {
    name: `Photo ${photoNumber}`,
    exact: true,
  });
}

export function getPager(page) {
  return page.getByRole('img', {name: /^Photo \d+ of/});
}

export function listPhotoFiles(page) {
  return page.evaluate(() =>
    window.jotfold.services.fileStorage.listFiles('photos'),
  );
}

export function setCameraStatus(page, status) {
  return page.evaluate(value => {
    window.jotfold.services.photoPicker.cameraStatus = value;
  }, status);
}

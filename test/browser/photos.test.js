import {
  getButton,
  getRow,
  getText,
  goBack,
  isShown,
  pressButton,
  pressSheetButton,
  waitForValue,
} from './support/actions';
import {openApp, PHONE, waitUntilReady} from './support/app';
import {
  answerPicker,
  choosePhotos,
  createImageFile,
  createImageFiles,
  getPager,
  getPhotoCheckbox,
  listPhotoFiles,
  setCameraStatus,
  writePhotoNote,
} from './support/photos';

async function openPhotoNote(photoCount) {
  const page = await openApp();
  await writePhotoNote(page, await createImageFiles(page, photoCount));
  return page;
}

async function openViewer(photoNumber, photoCount) {
  const page = await openPhotoNote(photoCount);
  await pressButton(page, `Photo ${photoNumber} of ${photoCount}`);
  await getPager(page).locator('img').first().waitFor({state: 'attached'});
  return page;
}

function listThumbnailSizes(page) {
  return page
    .getByRole('button', {name: /^Photo \d+ of/})
    .locator('img')
    .evaluateAll(images =>
      images.map(image => `${image.naturalWidth}x${image.naturalHeight}`),
    );
}

async function getZoomScale(page) {
  const {width} = await getPager(page).locator('img').boundingBox();
  return Math.round(width / PHONE.width);
}

/**
 * Swipes from the centre of the screen, one step a frame on a paused clock. The
 * pager reads the direction from the velocity, which is 0 if events arrive late.
 */
async function swipeBy(page, {x = 0, y = 0}) {
  const stepCount = 20;
  const moveTo = progress =>
    page.mouse.move(
      PHONE.width / 2 + x * progress,
      PHONE.height / 2 + y * progress,
    );
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60000);
  await moveTo(0);
  await page.mouse.down();
  for (let step = 1; step <= stepCount; step += 1) {
    await page.clock.runFor(16);
    await moveTo((step / stepCount) ** 2);
  }
  await page.mouse.up();
  await page.clock.resume();
}

/** Moves two fingers apart around the centre of the screen. */
async function pinchOut(page, {startDistance, endDistance}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: PHONE.width / 2 + offset,
        y: PHONE.height / 2,
      })),
    });
  await dispatchTouch('touchStart', [-startDistance / 2, startDistance / 2]);
  for (let distance = startDistance; distance <= endDistance; distance += 10) {
    await dispatchTouch('touchMove', [-distance / 2, distance / 2]);
  }
  await dispatchTouch('touchEnd', []);
}

test('added images are reduced, never enlarged, and survive a restart', async () => {
  const page = await openApp();
  await writePhotoNote(page, [
    await createImageFile(page, {width: 4000, height: 3000}),
    await createImageFile(page, {
      width: 300,
      height: 500,
      mimeType: 'image/png',
    }),
  ]);

  await page.reload();
  await waitUntilReady(page);
  await getRow(page, 'Notes').click();
  await getRow(page, 'Photo note').click();

  await waitForValue(() => listThumbnailSizes(page), ['2048x1536', '300x500']);
});

test('a file that is not an image is reported, and the others are added', async () => {
  const page = await openApp();
  const corruptFile = {
    name: 'corrupt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('Not an image'),
  };
  await pressButton(page, 'New note');

  await choosePhotos(page, [corruptFile, await createImageFile(page)]);

  expect(await isShown(getText(page, 'Couldn’t add 1 of 2 photos'))).toBe(true);
  expect(await listPhotoFiles(page)).toHaveLength(1);
});

test('the camera button starts a note with a photo in one tap', async () => {
  const page = await openApp();
  const file = await createImageFile(page);

  await answerPicker(page, () => pressButton(page, 'New photo note'), [file]);

  expect(await isShown(getButton(page, 'Photo 1 of 1'))).toBe(true);
});

test('a denied camera offers Settings, then returns to the list without a note', async () => {
  const page = await openApp();
  await setCameraStatus(page, 'denied');

  await pressButton(page, 'New photo note');
  await pressSheetButton(page, 'Open Settings');

  expect(await isShown(page.getByText('opens the system settings'))).toBe(true);
  expect(await isShown(getText(page, 'No folders yet'))).toBe(true);
});

test('a swipe to the left shows the next photo', async () => {
  const page = await openViewer(2, 3);

  await swipeBy(page, {x: -PHONE.width * 0.6});

  expect(await isShown(getText(page, '3 of 3'))).toBe(true);
});

test('the viewer mounts only the current photo and its neighbours', async () => {
  const page = await openViewer(4, 7);

  await waitForValue(() => getPager(page).locator('img').count(), 3);
});

test('a double tap zooms in', async () => {
  const page = await openViewer(1, 1);

  await getPager(page).dblclick();

  await waitForValue(() => getZoomScale(page), 3);
});

test('a pinch zooms in', async () => {
  const page = await openViewer(1, 1);

  await pinchOut(page, {startDistance: 100, endDistance: 230});

  await waitForValue(() => getZoomScale(page), 2);
});

test('a swipe down closes the viewer', async () => {
  const page = await openViewer(1, 1);

  await swipeBy(page, {y: 200});

  expect(await isShown(getButton(page, 'Add photos'))).toBe(true);
});

test('deleting the last page shows the one before it', async () => {
  const page = await openViewer(3, 3);

  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete 1 photo');

  expect(await isShown(getText(page, '2 of 2'))).toBe(true);
});

test('deleting the only photo closes the viewer and discards the new note', async () => {
  const page = await openViewer(1, 1);

  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete 1 photo');
  await goBack(page);

  expect(await isShown(getText(page, 'No folders yet'))).toBe(true);
});

test('photos selected after a long press are deleted with their files', async () => {
  const page = await openPhotoNote(3);
  const [, keptPath] = await listPhotoFiles(page);

  await getButton(page, 'Photo 1 of 3').click({delay: 800});
  await getPhotoCheckbox(page, 3).click();
  await pressButton(page, 'Delete');
  await pressSheetButton(page, 'Delete 2 photos');

  expect(await isShown(getButton(page, 'Photo 1 of 1'))).toBe(true);
  await waitForValue(() => listPhotoFiles(page), [keptPath]);
});

test('copying a photo puts an image on the clipboard', async () => {
  const page = await openViewer(1, 1);

  await pressButton(page, 'Copy');
  await getText(page, 'Copied 1 photo').waitFor();

  const types = await page.evaluate(
    async () => (await navigator.clipboard.read())[0].types,
  );
  expect(types).toEqual(['image/png']);
});

import {
  chooseMenuItem,
  getButton,
  getNoteInput,
  getRow,
  getText,
  goBack,
  pressButton,
  pressSheetButton,
} from '../support/actions';
import {
  choosePhotos,
  createImageFile,
  createImageFiles,
  getPager,
  getPhotoCheckbox,
  listPhotoFiles,
  setCameraStatus,
  writePhotoNote,
} from '../support/photos';
import {defineTour} from '../support/screenshots';

/** Holds the import after `imageCount` images, until `window.resumeImport()`. */
function pauseImportAfter(page, imageCount) {
  return page.evaluate(limit => {
    const {imageResizer} = window.jotfold.services;
    const resizeImage = imageResizer.resizeImage.bind(imageResizer);
    const resumed = new Promise(resolve => (window.resumeImport = resolve));
    let callCount = 0;
    imageResizer.resizeImage = async (...parameters) => {
      callCount += 1;
      if (callCount > limit) {
        await resumed;
      }
      return resizeImage(...parameters);
    };
  }, imageCount);
}

defineTour('adding and viewing photos', {}, async (page, capture) => {
  const files = await createImageFiles(page, 7);
  files[3] = await createImageFile(page, {index: 3, width: 900, height: 1600});
  await pressButton(page, 'New note');
  await getNoteInput(page).fill('Lake District\nViews from the ridge walk');
  await pauseImportAfter(page, 2);
  await choosePhotos(page, files);
  await getText(page, 'Adding photo 3 of 7').waitFor();
  await capture('photos-importing');
  await page.evaluate(() => window.resumeImport());
  await getButton(page, 'Add photos').waitFor();
  await capture('photos-strip');
  await pressButton(page, 'Add photos');
  await capture('photos-menu');
  await setCameraStatus(page, 'denied');
  await chooseMenuItem(page, 'Take a photo');
  await capture('photos-denied');
  await pressSheetButton(page, 'Not now');
  await pressButton(page, 'Photo 2 of 7');
  await capture('photos-viewer');
  await pressButton(page, 'Show photo 4');
  await capture('photos-viewer-portrait');
  await pressButton(page, 'Select');
  await getPhotoCheckbox(page, 2).click();
  await getPhotoCheckbox(page, 4).click();
  await capture('photos-select');
  await pressButton(page, 'Copy');
  await capture('photos-share-offer');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Delete');
  await capture('photos-delete');
});

defineTour('a missing photo file', {}, async (page, capture) => {
  await writePhotoNote(page, await createImageFiles(page, 3));
  await goBack(page);
  const [, missingPath] = await listPhotoFiles(page);
  await page.evaluate(
    path => window.jotfold.services.fileStorage.removeFile(path),
    missingPath,
  );
  await getRow(page, 'Notes').click();
  await getRow(page, 'Photo note').click();
  await capture('photos-missing-strip');
  await pressButton(page, 'Photo 2 of 3, missing');
  await getPager(page).waitFor();
  await capture('photos-missing-viewer');
});

defineTour('a note with 30 photos', {}, async (page, capture) => {
  const files = await createImageFiles(page, 30, {width: 400, height: 300});
  await writePhotoNote(page, files);
  await page.getByText('Delete one to add another').scrollIntoViewIfNeeded();
  await capture('photos-limit');
  await pressButton(page, 'Photo 24 of 30');
  await capture('photos-viewer-many');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await capture('photos-select-all');
});

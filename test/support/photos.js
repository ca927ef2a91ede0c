import {addFolder, openDraft, startStore} from './store';

export function createImages(imageCount) {
  return Array.from({length: imageCount}, (_, index) => ({name: index + 1}));
}

/** Launches a store, and opens a new note with `photoCount` photos in a new folder. */
export async function openPhotoNote(photoCount = 0) {
  const {store, services} = await startStore();
  const folderId = await addFolder(store);
  const {draft, closeDraft} = await openDraft(store, {folderId});
  if (photoCount > 0) {
    services.photoPicker.images = createImages(photoCount);
    await draft.photos.addPhotos('library');
  }
  return {store, services, folderId, draft, closeDraft};
}

export function getPhotoIds(draft) {
  return draft.photos.rows.map(photo => photo.id);
}

/** Returns the content of the file of each photo of `draft`, in display order. */
export function readPhotoFiles({fileStorage}, draft) {
  return draft.photos.rows.map(photo => fileStorage.files.get(photo.fileUri));
}

/** Asserts that there are `expectedCount` photo rows, each with its file, and no other file. */
export async function expectRowsToMatchFiles(services, expectedCount) {
  const rows = await services.database.executeQuery(
    'SELECT fileUri FROM photos',
  );
  const paths = [...services.fileStorage.files.keys()];
  expect(rows.map(row => row.fileUri).sort()).toEqual(paths.sort());
  expect(rows).toHaveLength(expectedCount);
}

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

export async function countRows({database}, table) {
  const [{rowCount}] = await database.executeQuery(
    `SELECT count(*) AS rowCount FROM ${table}`,
  );
  return rowCount;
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

/** Runs `interceptor` before call number `callNumber` of `service[methodName]`. */
function interceptCall(service, methodName, callNumber, interceptor) {
  const method = service[methodName].bind(service);
  let callCount = 0;
  service[methodName] = async (...parameters) => {
    callCount += 1;
    if (callCount === callNumber) {
      await interceptor();
    }
    return method(...parameters);
  };
}

export function failCall(service, methodName, callNumber = 1) {
  interceptCall(service, methodName, callNumber, () => {
    throw new Error(`Injected failure of ${methodName}`);
  });
}

/** Resolves, once that call is made, to a function that lets it proceed. */
export function pauseCall(service, methodName, callNumber = 1) {
  return new Promise(onPaused => {
    interceptCall(service, methodName, callNumber, () => new Promise(onPaused));
  });
}

/** Resolves once all work that waits for no timer has finished. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

import {failCall} from '../support/interception';
import {getPhotoIds, openPhotoNote} from '../support/photos';
import {openDraft, startStore} from '../support/store';

async function openThreePhotos() {
  const note = await openPhotoNote(3);
  const {fileStorage} = note.services;
  const paths = note.draft.photos.rows.map(photo => photo.fileUri);
  return {
    ...note,
    photos: note.draft.photos,
    ids: getPhotoIds(note.draft),
    paths,
    uris: paths.map(path => fileStorage.getUri(path)),
  };
}

test('copying puts the chosen photos on the clipboard in display order', async () => {
  const {services, photos, ids, uris} = await openThreePhotos();

  await photos.copyToClipboard([ids[2], ids[0]]);

  expect(services.clipboard.imageUris).toEqual([uris[0], uris[2]]);
  expect(services.toast.messages).toEqual(['Copied 2 photos']);
});

test('without an image clipboard, an accepted offer shares the photos', async () => {
  const {services, photos, ids, uris} = await openThreePhotos();
  services.clipboard.maxImageCount = 0;

  await photos.copyToClipboard(ids, async () => true);

  expect(services.shareSheet.shares).toEqual([{imageUris: uris}]);
});

test('without an image clipboard, a declined offer shares nothing', async () => {
  const {services, photos, ids} = await openThreePhotos();
  services.clipboard.maxImageCount = 0;

  await photos.copyToClipboard(ids, async () => false);

  expect(services.shareSheet.shares).toEqual([]);
});

test('copying skips a missing file and says so', async () => {
  const {services, photos, ids, paths} = await openThreePhotos();
  services.fileStorage.files.delete(paths[1]);

  await photos.copyToClipboard(ids);

  expect(services.toast.messages).toEqual([
    'Copied 2 photos. Skipped 1 missing photo',
  ]);
});

test('sharing skips a missing file and says so', async () => {
  const {services, photos, ids, paths, uris} = await openThreePhotos();
  services.fileStorage.files.delete(paths[0]);

  await photos.sharePhotos(ids);

  expect(services.shareSheet.shares).toEqual([{imageUris: uris.slice(1)}]);
  expect(services.toast.messages).toEqual(['Skipped 1 missing photo']);
});

test('sharing only missing files opens no share sheet', async () => {
  const {services, photos, ids} = await openThreePhotos();
  services.fileStorage.files.clear();

  await photos.sharePhotos(ids);

  expect(services.shareSheet.shares).toEqual([]);
  expect(services.toast.messages).toEqual(['Couldn’t share 3 missing photos']);
});

test('a failure of the clipboard is reported', async () => {
  const {services, photos, ids} = await openThreePhotos();
  services.clipboard.shouldFail = true;

  await photos.copyToClipboard(ids);

  expect(services.toast.messages).toEqual(['Couldn’t copy 3 photos']);
});

test('a failure of the share sheet is reported', async () => {
  const {services, photos, ids} = await openThreePhotos();
  failCall(services.shareSheet, 'shareImages');

  await photos.sharePhotos(ids);

  expect(services.toast.messages).toEqual(['Couldn’t share 3 photos']);
});

test('photos are found after the documents directory moves', async () => {
  const {services, draft, closeDraft, ids, paths} = await openThreePhotos();
  await closeDraft();
  services.fileStorage.documentsDirectory = '/moved';

  const {store} = await startStore(services);
  const reopened = await openDraft(store, {noteId: draft.id});
  await reopened.draft.photos.sharePhotos(ids);

  expect(services.shareSheet.shares).toEqual([
    {imageUris: paths.map(path => `file:///moved/${path}`)},
  ]);
});

import {countRows} from '../support/database';
import {failCall, pauseCall} from '../support/interception';
import {
  createImages,
  expectRowsToMatchFiles,
  openPhotoNote,
  readPhotoFiles,
} from '../support/photos';
import {listNotes, openDraft, startStore} from '../support/store';
import {flushPromises} from '../support/timers';

function readImageNames(services, draft) {
  return readPhotoFiles(services, draft).map(file => file.name);
}

/** Starts an import of three images and holds it before the second. */
async function startPausedImport() {
  const note = await openPhotoNote();
  note.services.photoPicker.images = createImages(3);
  const paused = pauseCall(note.services.imageResizer, 'resizeImage', 2);
  const adding = note.draft.photos.addPhotos('library');
  const resume = await paused;
  async function finishImport() {
    resume();
    await adding;
    await flushPromises();
  }
  return {...note, finishImport};
}

describe('picked images', () => {
  test('keep their order across imports and a restart', async () => {
    const {services, draft, closeDraft} = await openPhotoNote(3);
    services.photoPicker.images = [{name: 4}];
    await draft.photos.addPhotos('camera');
    await closeDraft();

    const {store} = await startStore(services);
    const reopened = await openDraft(store, {noteId: draft.id});

    expect(readImageNames(services, reopened.draft)).toEqual([1, 2, 3, 4]);
  });

  test('make a note without text a "Photo note"', async () => {
    const {store, folderId, closeDraft} = await openPhotoNote(2);

    await closeDraft();

    expect(await listNotes(store, folderId)).toMatchObject([
      {title: 'Photo note', photoCount: 2},
    ]);
  });

  test('are reduced to 2048 pixels on the long edge', async () => {
    const {services, draft} = await openPhotoNote();
    services.photoPicker.images = [{width: 3024, height: 4032}];

    await draft.photos.addPhotos('library');

    expect(draft.photos.rows).toMatchObject([{width: 1536, height: 2048}]);
  });

  test.each([
    ['image/png', 'png'],
    ['image/jpg', 'jpg'],
    ['image/heic', 'jpg'],
    [undefined, 'jpg'],
  ])('of type %s are stored as %s', async (type, format) => {
    const {services, draft} = await openPhotoNote();
    services.photoPicker.images = [{type}];

    await draft.photos.addPhotos('library');

    const [{id, fileUri}] = draft.photos.rows;
    expect(fileUri).toBe(`photos/${id}.${format}`);
    expect(services.fileStorage.files.get(fileUri).format).toBe(format);
  });

  test('leave no temporary file, which could hold a location', async () => {
    const {services} = await openPhotoNote(3);

    expect(services.fileStorage.temporaryFiles.size).toBe(0);
  });
});

describe('the limit of 30', () => {
  test('limits the picker to what remains', async () => {
    const {services, draft} = await openPhotoNote(26);

    await draft.photos.addPhotos('library');

    expect(services.photoPicker.requests.at(-1).selectionLimit).toBe(4);
  });

  test('holds when the picker ignores it', async () => {
    const {services} = await openPhotoNote(32);

    await expectRowsToMatchFiles(services, 30);
    expect(services.toast.messages).toEqual([
      'Left out 2 photos. A note holds up to 30 photos',
    ]);
  });

  test.each(['library', 'camera'])(
    'keeps the %s closed once reached',
    async source => {
      const {services, draft} = await openPhotoNote(30);
      services.photoPicker.requests = [];

      await draft.photos.addPhotos(source);

      expect(services.photoPicker.requests).toEqual([]);
      expect(services.toast.messages).toEqual(['A note holds up to 30 photos']);
    },
  );
});

describe('the picker', () => {
  test('opens only after typed text is saved', async () => {
    const {store, services, folderId, draft} = await openPhotoNote();
    const paused = pauseCall(services.photoPicker, 'takePhoto');
    draft.setBody('Receipt');

    draft.photos.addPhotos('camera');
    await paused;

    expect(await listNotes(store, folderId)).toMatchObject([
      {title: 'Receipt'},
    ]);
  });

  describe.each([
    ['cancelled', []],
    ['denied', []],
    ['unavailable', ['This device has no camera']],
  ])('with the status "%s"', (status, expectedMessages) => {
    let services;
    let result;

    beforeEach(async () => {
      const note = await openPhotoNote();
      ({services} = note);
      services.photoPicker.status = status;
      result = await note.draft.photos.addPhotos('camera');
    });

    test('leaves no note', async () => {
      expect(await countRows(services, 'notes')).toBe(0);
    });

    test('reports that status', () => {
      expect(result).toBe(status);
      expect(services.toast.messages).toEqual(expectedMessages);
    });
  });

  test.each([
    ['library', 'pickPhotos', 'Couldn’t get photos from your library'],
    ['camera', 'takePhoto', 'Couldn’t take a photo'],
  ])('reports a failure of the %s', async (source, methodName, message) => {
    const {services, draft} = await openPhotoNote();
    failCall(services.photoPicker, methodName);

    await draft.photos.addPhotos(source);

    expect(services.toast.messages).toEqual([message]);
  });

  test('opens again after a failure', async () => {
    const {services, draft} = await openPhotoNote();
    failCall(services.photoPicker, 'takePhoto');
    await draft.photos.addPhotos('camera');

    await draft.photos.addPhotos('camera');

    await expectRowsToMatchFiles(services, 1);
  });
});

describe('a failure', () => {
  describe.each([
    ['imageResizer', 'resizeImage'],
    ['fileStorage', 'moveTemporaryFile'],
    ['database', 'executeBatch'],
  ])('of %s.%s', (serviceName, methodName) => {
    let services;
    let draft;

    beforeEach(async () => {
      ({services, draft} = await openPhotoNote());
      services.photoPicker.images = createImages(3);
      failCall(services[serviceName], methodName, 2);
      await draft.photos.addPhotos('library');
    });

    test('loses only that photo', () => {
      expect(readImageNames(services, draft)).toEqual([1, 3]);
    });

    test('leaves no file without a row', async () => {
      await expectRowsToMatchFiles(services, 2);
      expect(services.fileStorage.temporaryFiles.size).toBe(0);
    });

    test('is counted in a message', () => {
      expect(services.toast.messages).toEqual(['Couldn’t add 1 of 3 photos']);
    });
  });

  test('of the only photo leaves no empty note', async () => {
    const {services, draft} = await openPhotoNote();
    services.photoPicker.images = [{isCorrupt: true}];

    await draft.photos.addPhotos('library');

    expect(await countRows(services, 'notes')).toBe(0);
    expect(services.toast.messages).toEqual(['Couldn’t add the photo']);
  });

  test('to remove a temporary file does not fail the import', async () => {
    const {services, draft} = await openPhotoNote();
    failCall(services.fileStorage, 'removeTemporaryFile');

    await draft.photos.addPhotos('library');

    await expectRowsToMatchFiles(services, 1);
    expect(services.toast.messages).toEqual([]);
  });

  test('of both the commit and its cleanup is repaired at launch', async () => {
    const {services, draft} = await openPhotoNote();
    failCall(services.database, 'executeBatch');
    failCall(services.fileStorage, 'removeFile');
    await draft.photos.addPhotos('library');

    await startStore(services);

    await expectRowsToMatchFiles(services, 0);
  });
});

describe('during an import', () => {
  test('the progress counts the processed images', async () => {
    const {draft} = await startPausedImport();

    expect(draft.photos).toMatchObject({processedCount: 1, importCount: 3});
  });

  test('typed text is saved without waiting for it', async () => {
    const {store, folderId, draft} = await startPausedImport();

    draft.setBody('Trip');
    await draft.save();

    expect(await listNotes(store, folderId)).toMatchObject([{title: 'Trip'}]);
  });

  test('a second picker does not open', async () => {
    const {services, draft} = await startPausedImport();

    await draft.photos.addPhotos('camera');

    expect(services.photoPicker.requests).toHaveLength(1);
    expect(services.toast.messages).toEqual(['Still adding photos']);
  });

  test('leaving the editor loses no photo', async () => {
    const {services, closeDraft, finishImport} = await startPausedImport();

    await closeDraft();
    await finishImport();

    await expectRowsToMatchFiles(services, 3);
  });

  test('leaving the editor before the first photo keeps the note', async () => {
    const {store, services, folderId, draft, closeDraft} =
      await openPhotoNote();
    const paused = pauseCall(services.imageResizer, 'resizeImage');
    const adding = draft.photos.addPhotos('library');
    const resume = await paused;

    await closeDraft();
    resume();
    await adding;
    await flushPromises();

    expect(await listNotes(store, folderId)).toMatchObject([{photoCount: 1}]);
  });

  test('a delete that fails loses no photo', async () => {
    const {services, draft} = await openPhotoNote();
    services.photoPicker.images = createImages(3);
    const paused = pauseCall(services.database, 'executeBatch');
    failCall(services.database, 'executeBatch', 2);
    const adding = draft.photos.addPhotos('library');
    const resumeBatch = await paused;

    const deleting = draft.deleteNote();
    resumeBatch();
    await Promise.all([adding, deleting]);

    await expectRowsToMatchFiles(services, 3);
  });

  test('deleting the folder ends it and leaves no file', async () => {
    const {store, services, folderId, finishImport} = await startPausedImport();

    await store.folders.deleteFolders([folderId]);
    await finishImport();

    await expectRowsToMatchFiles(services, 0);
    expect(services.fileStorage.temporaryFiles.size).toBe(0);
    expect(services.toast.messages).toEqual(['Deleted 1 folder']);
  });
});

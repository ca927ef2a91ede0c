import {createRootStore} from '../../src/stores/RootStore';
import {createFakeServices} from '../fakes/services';
import {countRows} from '../support/database';
import {failCall, pauseCall} from '../support/interception';
import {advanceTo} from '../support/notifications';
import {
  expectRowsToMatchFiles,
  getPhotoIds,
  openPhotoNote,
  readPhotoFiles,
} from '../support/photos';
import {
  addFolder,
  addNote,
  listNotes,
  openDraft,
  startStore,
} from '../support/store';
import {flushPromises, installFakeClock, setLocalTime} from '../support/timers';

const ORPHAN_PATH = 'photos/orphan.jpg';

/** Stores a closed note with three photos. */
async function storePhotoNote() {
  const note = await openPhotoNote(3);
  await note.closeDraft();
  await note.store.sync('commit');
  return note;
}

installFakeClock();

test('Acceptance check 10: folder batch delete', async () => {
  setLocalTime('2027-01-10T09:00');
  const {store, services, folderId, draft, closeDraft} = await openPhotoNote(2);
  await draft.reminders.add({fireAt: '2027-01-10T10:00', repeat: 'daily'});
  await closeDraft();
  for (const body of ['Second', 'Third', 'Fourth']) {
    await addNote(store, {folderId, body});
  }
  await store.sync('commit');
  expect(await countRows(services, 'notes')).toBe(4);
  await expectRowsToMatchFiles(services, 2);
  expect(services.reminderScheduler.pendingRequests).not.toEqual([]);

  await store.folders.deleteFolders([folderId]);
  await store.sync('commit');
  await advanceTo(services.reminderScheduler, '2027-01-13T12:00');

  expect(await countRows(services, 'notes')).toBe(0);
  await expectRowsToMatchFiles(services, 0);
  expect(services.reminderScheduler.pendingRequests).toEqual([]);
  expect(services.reminderScheduler.delivered).toEqual([]);
});

describe('duplicating a note', () => {
  test('gives the copy its own files, in the same order', async () => {
    const {store, services, draft} = await storePhotoNote();
    const targetId = await addFolder(store, 'Home');

    await store.notes.duplicateNotes([draft.id], targetId);

    const [{id: noteId}] = await listNotes(store, targetId);
    const copy = await openDraft(store, {noteId});
    expect(readPhotoFiles(services, copy.draft)).toEqual(
      readPhotoFiles(services, draft),
    );
    await expectRowsToMatchFiles(services, 6);
  });

  test('with others gives each copy the photos of its source', async () => {
    const {store, folderId, draft} = await storePhotoNote();
    const textNoteId = await addNote(store, {folderId, body: 'Text'});
    const targetId = await addFolder(store, 'Home');

    await store.notes.duplicateNotes([textNoteId, draft.id], targetId);

    expect(await listNotes(store, targetId)).toMatchObject([
      {title: 'Text', photoCount: 0},
      {title: 'Photo note', photoCount: 3},
    ]);
  });

  test('leaves out a photo whose file is missing', async () => {
    const {store, services, draft} = await storePhotoNote();
    services.fileStorage.files.delete(draft.photos.rows[1].fileUri);
    const targetId = await addFolder(store, 'Home');

    await store.notes.duplicateNotes([draft.id], targetId);

    expect(await listNotes(store, targetId)).toMatchObject([{photoCount: 2}]);
  });

  test('gives the title "Empty note" to a copy that is left without content', async () => {
    const {store, services, draft} = await storePhotoNote();
    services.fileStorage.files.clear();
    const targetId = await addFolder(store, 'Home');

    await store.notes.duplicateNotes([draft.id], targetId);

    expect(await listNotes(store, targetId)).toMatchObject([
      {title: 'Empty note'},
    ]);
  });

  test.each([
    ['database', 'executeQuery', 1],
    ['fileStorage', 'hasFile', 2],
    ['fileStorage', 'copyFile', 1],
    ['fileStorage', 'copyFile', 3],
    ['database', 'executeBatch', 1],
  ])(
    'changes nothing when %s.%s fails on call %i',
    async (serviceName, methodName, callNumber) => {
      const {store, services, folderId, draft} = await storePhotoNote();
      failCall(services[serviceName], methodName, callNumber);

      await store.notes.duplicateNotes([draft.id], folderId);

      expect(await countRows(services, 'notes')).toBe(1);
      await expectRowsToMatchFiles(services, 3);
      expect(services.toast.messages).toEqual(['Couldn’t duplicate 1 note']);
    },
  );

  test('removes the partial file of a failed copy', async () => {
    const {store, services, folderId, draft} = await storePhotoNote();
    services.fileStorage.copyFile = async (sourcePath, targetPath) => {
      services.fileStorage.createFile(targetPath, 'partial');
      throw new Error('No space left on device');
    };

    await store.notes.duplicateNotes([draft.id], folderId);

    await expectRowsToMatchFiles(services, 3);
  });
});

describe.each([
  ['photos', ({draft}) => draft.photos.deletePhotos(getPhotoIds(draft))],
  ['a note', ({store, draft}) => store.notes.deleteNotes([draft.id])],
  ['a folder', ({store, folderId}) => store.folders.deleteFolders([folderId])],
])('deleting %s', (_, deleteTarget) => {
  test('removes the files', async () => {
    const note = await storePhotoNote();

    await deleteTarget(note);
    await flushPromises();

    await expectRowsToMatchFiles(note.services, 0);
    expect(await countRows(note.services, 'deletedPhotoFiles')).toBe(0);
  });

  test('keeps the rows and files when the commit fails', async () => {
    const note = await storePhotoNote();
    note.services.database.shouldFailWrites = true;

    await deleteTarget(note);
    await note.store.sync('foreground');

    await expectRowsToMatchFiles(note.services, 3);
    expect(note.services.toast.messages).toEqual([
      expect.stringMatching(/^Couldn’t delete/),
    ]);
  });

  test('retries a file that could not be removed', async () => {
    const note = await storePhotoNote();
    failCall(note.services.fileStorage, 'removeFile', 2);
    await deleteTarget(note);
    await flushPromises();
    expect(note.services.fileStorage.files.size).toBe(1);

    await note.store.sync('foreground');

    await expectRowsToMatchFiles(note.services, 0);
  });

  test('retries the cleanup of the deleted file list', async () => {
    const note = await storePhotoNote();
    failCall(note.services.database, 'executeBatch', 2);
    await deleteTarget(note);
    await flushPromises();

    await note.store.sync('foreground');

    expect(await countRows(note.services, 'deletedPhotoFiles')).toBe(0);
  });
});

test('deleting one photo keeps the others', async () => {
  const {services, draft} = await openPhotoNote(3);

  await draft.photos.deletePhotos([getPhotoIds(draft)[1]]);
  await flushPromises();

  expect(readPhotoFiles(services, draft)).toMatchObject([{name: 1}, {name: 3}]);
  await expectRowsToMatchFiles(services, 2);
});

test('a new note is discarded when its last photo is deleted', async () => {
  const {services, draft, closeDraft} = await openPhotoNote(1);

  await draft.photos.deletePhotos(getPhotoIds(draft));
  await closeDraft();

  expect(await countRows(services, 'notes')).toBe(0);
});

test('the sync after a save runs one query and lists no file', async () => {
  const {store, services} = await storePhotoNote();
  const executeQuery = jest.spyOn(services.database, 'executeQuery');
  const listFiles = jest.spyOn(services.fileStorage, 'listFiles');

  await store.photos.sync('commit');

  expect(executeQuery).toHaveBeenCalledTimes(1);
  expect(listFiles).not.toHaveBeenCalled();
});

describe('the orphan sweep', () => {
  test('removes only files without a row, at launch', async () => {
    const {services} = await storePhotoNote();
    services.fileStorage.createFile(ORPHAN_PATH, {});

    await startStore(services);

    await expectRowsToMatchFiles(services, 3);
  });

  test('removes nothing when the database did not open', async () => {
    const services = await createFakeServices();
    services.fileStorage.createFile(ORPHAN_PATH, {});
    failCall(services.database, 'executeQuery');
    const store = createRootStore(services);
    await store.start();
    const listFiles = jest.spyOn(services.fileStorage, 'listFiles');

    await store.photos.sync('launch');

    expect(store.startState).toBe('failed');
    expect(listFiles).not.toHaveBeenCalled();
  });

  test.each([
    ['an import', ({draft}) => draft.photos.addPhotos('camera'), 4],
    [
      'a duplication',
      ({store, draft, folderId}) =>
        store.notes.duplicateNotes([draft.id], folderId),
      6,
    ],
  ])(
    'spares the uncommitted files of %s',
    async (_, startTask, expectedCount) => {
      const note = await storePhotoNote();
      const paused = pauseCall(note.services.database, 'executeBatch');
      const task = startTask(note);
      const resume = await paused;

      const sweep = note.store.photos.sync('launch');
      await flushPromises();
      resume();
      await Promise.all([task, sweep]);

      await expectRowsToMatchFiles(note.services, expectedCount);
    },
  );

  test('spares an import that starts during it', async () => {
    const {store, services, draft} = await openPhotoNote();
    const paused = pauseCall(services.fileStorage, 'listFiles');
    const sweep = store.photos.sync('launch');
    const resume = await paused;

    const adding = draft.photos.addPhotos('camera');
    await flushPromises();
    expect(services.fileStorage.files.size).toBe(0);
    resume();
    await Promise.all([adding, sweep]);

    await expectRowsToMatchFiles(services, 1);
  });
});

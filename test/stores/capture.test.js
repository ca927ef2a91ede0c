import {getNote} from '../../src/database/notes';
import {
  addFolder,
  addNote,
  listFolders,
  listNotes,
  openDraft,
  startStore,
} from '../support/store';
import {advanceOneMinute, installFakeClock} from '../support/timers';

installFakeClock();

let store;
let services;

beforeEach(async () => {
  ({store, services} = await startStore());
});

async function openSavedDraft(body, options) {
  const opened = await openDraft(store, options);
  opened.draft.setBody(body);
  await opened.draft.save();
  return opened;
}

describe('with no folders', () => {
  test('opening the editor creates no folder', async () => {
    await openDraft(store);

    expect(await listFolders(store)).toEqual([]);
  });

  test('the first save creates the folder "Notes"', async () => {
    await openSavedDraft('Milk');

    expect(await listFolders(store)).toMatchObject([
      {name: 'Notes', noteCount: 1},
    ]);
  });

  test('whitespace creates nothing', async () => {
    await openSavedDraft(' \n\t\u3000');

    expect(await listFolders(store)).toEqual([]);
  });

  test('a note that is typed, erased and left leaves no folder', async () => {
    const {draft, closeDraft} = await openSavedDraft('Milk');
    draft.setBody(' ');

    await closeDraft();

    expect(await listFolders(store)).toEqual([]);
  });

  test('a process killed with an erased new note leaves no folder', async () => {
    const {draft} = await openSavedDraft('Milk');
    draft.setBody('');
    await draft.save();

    const restarted = await startStore(services);

    expect(await listFolders(restarted.store)).toEqual([]);
  });

  test('a process killed with a written new note keeps it', async () => {
    await openSavedDraft('Milk');

    const restarted = await startStore(services);

    expect(await listFolders(restarted.store)).toMatchObject([{noteCount: 1}]);
  });

  test('moving the first note to a new folder leaves no "Notes" folder', async () => {
    const {draft} = await openSavedDraft('Milk');
    const folderId = await addFolder(store, 'Home');
    await store.folders.list.load();

    await draft.moveToFolder(store.folders.list.getFolder(folderId));

    expect(await listFolders(store)).toMatchObject([
      {name: 'Home', noteCount: 1},
    ]);
  });

  test('"Notes" stays once it has held a kept note', async () => {
    await store.notes.deleteNotes([await addNote(store)]);
    const {draft, closeDraft} = await openSavedDraft('Milk');
    draft.setBody('');

    await closeDraft();

    expect(await listFolders(store)).toMatchObject([
      {name: 'Notes', noteCount: 0},
    ]);
  });
});

describe('with folders', () => {
  let workId;
  let homeId;

  beforeEach(async () => {
    workId = await addFolder(store, 'Work');
    await advanceOneMinute();
    homeId = await addFolder(store, 'Home');
  });

  test('a new note goes to the folder last written in', async () => {
    await addNote(store, {folderId: workId});
    await advanceOneMinute();
    await addFolder(store, 'Travel');

    const {draft} = await openDraft(store);

    expect(draft.folder.id).toBe(workId);
  });

  test('a new note goes to another folder when that one is deleted', async () => {
    await addNote(store, {folderId: workId});
    const {draft} = await openDraft(store);
    await store.folders.deleteFolders([workId]);

    draft.setBody('Milk');
    await draft.save();

    expect(await listNotes(store, homeId)).toMatchObject([{title: 'Milk'}]);
  });

  test('a folder chosen before the first keystroke receives the note', async () => {
    const {draft} = await openDraft(store, {folderId: homeId});
    await draft.moveToFolder(store.folders.list.getFolder(workId));

    draft.setBody('Budget');
    await draft.save();

    expect(await listNotes(store, workId)).toMatchObject([{title: 'Budget'}]);
  });

  test('an existing note that is emptied stays as "Empty note"', async () => {
    const noteId = await addNote(store, {folderId: workId});
    const {closeDraft} = await openSavedDraft('', {noteId});

    await closeDraft();

    expect(await listNotes(store, workId)).toMatchObject([
      {title: 'Empty note', characterCount: 0},
    ]);
  });
});

describe('note properties', () => {
  const properties = {
    color: 'teal',
    pinned: true,
    priority: 3,
    deadline: '2027-02-01',
    badgeEnabled: true,
  };

  test('values set before the first keystroke are stored with the note', async () => {
    const noteId = await addNote(store, properties);

    expect(await getNote(services.database, noteId)).toMatchObject(properties);
  });

  test('values alone do not create a note', async () => {
    await addNote(store, {...properties, body: ''});

    expect(await listFolders(store)).toEqual([]);
  });

  test('the badge is off by default', async () => {
    const note = await getNote(services.database, await addNote(store));

    expect(note.badgeEnabled).toBe(false);
  });

  test('a failed change is reverted, with a message', async () => {
    const {draft} = await openSavedDraft('Milk');
    services.database.shouldFailWrites = true;

    await draft.setProperties({color: 'red'});

    expect(draft.color).toBeNull();
    expect(services.toast.messages).toEqual(['Couldn’t save the change']);
  });
});

describe('the edited time', () => {
  let draft;
  let originalTime;

  const getEditedTime = async () =>
    (await getNote(services.database, draft.id)).updatedAt;

  beforeEach(async () => {
    ({draft} = await openSavedDraft('Milk'));
    originalTime = await getEditedTime();
    await advanceOneMinute();
  });

  test('follows a change of body', async () => {
    draft.setBody('Eggs');
    await draft.save();

    expect(await getEditedTime()).toBe(new Date().toISOString());
  });

  test('ignores pinning and colouring', async () => {
    await draft.setProperties({pinned: true, color: 'red'});

    expect(await getEditedTime()).toBe(originalTime);
  });

  test('ignores a move', async () => {
    await store.notes.moveNotes([draft.id], await addFolder(store));

    expect(await getEditedTime()).toBe(originalTime);
  });
});

test('a note that is open twice has one draft', async () => {
  const noteId = await addNote(store);

  const first = await openDraft(store, {noteId});
  const second = await openDraft(store, {noteId});

  expect(second.draft).toBe(first.draft);
});

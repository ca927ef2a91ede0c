import {getNote} from '../../src/database/notes';
import {
  addFolder,
  addNote,
  editNote,
  listFolders,
  listNotes,
  startStore,
} from '../support/store';
import {advanceOneMinute, installFakeClock} from '../support/timers';

installFakeClock();

let store;
let services;
let sourceId;
let targetId;
let noteIds;

beforeEach(async () => {
  ({store, services} = await startStore());
  sourceId = await addFolder(store, 'A');
  targetId = await addFolder(store, 'B');
  await store.folders.setSort({key: 'name', dir: 'asc'});
  noteIds = [
    await addNote(store, {folderId: sourceId, body: 'Milk\nOat'}),
    await addNote(store, {folderId: sourceId, body: 'Eggs'}),
  ];
});

async function listCounts() {
  return (await listFolders(store)).map(folder => folder.noteCount);
}

async function addEmptyNote() {
  const noteId = await addNote(store, {folderId: sourceId});
  await editNote(store, noteId, '');
  return noteId;
}

describe.each([
  ['moveNotes', [0, 2], 'Moved 2 notes', 'Couldn’t move 2 notes'],
  [
    'duplicateNotes',
    [2, 2],
    'Duplicated 2 notes',
    'Couldn’t duplicate 2 notes',
  ],
  ['deleteNotes', [0, 0], 'Deleted 2 notes', 'Couldn’t delete 2 notes'],
])('%s', (actionName, expectedCounts, successMessage, failureMessage) => {
  test('updates the counts', async () => {
    await store.notes[actionName](noteIds, targetId);

    expect(await listCounts()).toEqual(expectedCounts);
  });

  test('reports its result', async () => {
    await store.notes[actionName](noteIds, targetId);

    expect(services.toast.messages).toEqual([successMessage]);
  });

  test('changes nothing when the write fails', async () => {
    services.database.shouldFailWrites = true;

    await store.notes[actionName](noteIds, targetId);

    expect(await listCounts()).toEqual([2, 0]);
  });

  test('reports a failed write', async () => {
    services.database.shouldFailWrites = true;

    await store.notes[actionName](noteIds, targetId);

    expect(services.toast.messages).toEqual([failureMessage]);
  });
});

test('a duplicate has the body and settings of its source, and a new time', async () => {
  const noteId = await addNote(store, {
    folderId: sourceId,
    color: 'red',
    pinned: true,
    priority: 2,
    deadline: '2027-02-01',
    badgeEnabled: true,
  });
  await advanceOneMinute();

  await store.notes.duplicateNotes([noteId], targetId);

  const [copy] = await listNotes(store, targetId);
  expect(await getNote(services.database, copy.id)).toEqual({
    ...(await getNote(services.database, noteId)),
    folderId: targetId,
    updatedAt: new Date().toISOString(),
  });
});

describe('copying', () => {
  test('joins the bodies in the given order', async () => {
    await store.sharing.copyNotes([noteIds[1], noteIds[0]]);

    expect(services.clipboard.text).toBe('Eggs\n\n—\n\nMilk\nOat');
  });

  test('says how many notes it skipped', async () => {
    await store.sharing.copyNotes([...noteIds, await addEmptyNote()]);

    expect(services.toast.messages).toEqual([
      'Copied 2 notes. Skipped 1 note without text',
    ]);
  });

  test('leaves the clipboard alone when no note has text', async () => {
    await store.sharing.copyNotes([await addEmptyNote()]);

    expect(services.clipboard.text).toBeNull();
    expect(services.toast.messages).toEqual(['No text to copy']);
  });

  test('reports a clipboard failure', async () => {
    services.clipboard.shouldFail = true;

    await store.sharing.copyNotes(noteIds);

    expect(services.toast.messages).toEqual(['Couldn’t copy']);
  });

  test('a note’s link is its deep link', async () => {
    await store.sharing.copyNoteLink(noteIds[0]);

    expect(services.clipboard.text).toBe(`jotfold://note/${noteIds[0]}`);
  });
});

test('sharing passes the joined bodies to the share sheet', async () => {
  await store.sharing.shareNotes(noteIds);

  expect(services.shareSheet.shares).toEqual([
    {text: 'Milk\nOat\n\n—\n\nEggs'},
  ]);
});

describe.each(['copyText', 'shareText'])(
  '%s with too much text',
  actionName => {
    const text = 'a'.repeat(300000);

    test('shares a text file once that is accepted', async () => {
      await store.sharing[actionName](text, async () => true);

      expect(services.shareSheet.shares).toEqual([
        {fileName: 'jotfold-notes.txt', text},
      ]);
    });

    test('does nothing, and claims nothing, when the file is declined', async () => {
      await store.sharing[actionName](text, async () => false);

      expect(services.shareSheet.shares).toEqual([]);
      expect(services.clipboard.text).toBeNull();
      expect(services.toast.messages).toEqual([]);
    });
  },
);

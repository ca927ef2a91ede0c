import {getNote} from '../../src/database/notes';
import {countRows} from '../support/database';
import {failCall, pauseCall} from '../support/interception';
import {addNote, openDraft, startStore} from '../support/store';
import {flushPromises, installFakeClock} from '../support/timers';

installFakeClock();

let store;
let services;

beforeEach(async () => {
  ({store, services} = await startStore());
});

async function openStoredNote() {
  const opened = await openDraft(store, {noteId: await addNote(store)});
  await store.sync('commit');
  return opened;
}

describe('closing twice, when the first save is slow and the second fails', () => {
  let draft;

  beforeEach(async () => {
    const first = await openStoredNote();
    ({draft} = first);
    const paused = pauseCall(services.database, 'executeBatch');
    failCall(services.database, 'executeBatch', 2);
    draft.setBody('Milk');
    first.closeDraft();
    const resumeBatch = await paused;

    const second = await openDraft(store, {noteId: draft.id});
    draft.setBody('Milk and eggs');
    second.closeDraft();
    resumeBatch();
    await flushPromises();
  });

  test('reports the draft as unsaved', () => {
    expect(store.editor.unsavedDraft).toBe(draft);
  });

  test('keeps the unsaved text for the next editor', () => {
    expect(store.editor.getDraft(draft.id).body).toBe('Milk and eggs');
  });
});

test('a save that fails together with a delete is retried', async () => {
  const {draft} = await openStoredNote();
  services.database.shouldFailWrites = true;
  const paused = pauseCall(services.database, 'executeBatch');
  draft.setBody('Milk');
  draft.save();
  const resumeBatch = await paused;
  const deleting = draft.deleteNote();
  resumeBatch();
  await deleting;

  services.database.shouldFailWrites = false;
  await jest.advanceTimersByTimeAsync(2000);

  expect((await getNote(services.database, draft.id)).body).toBe('Milk');
});

describe.each([
  ['a new note', () => openDraft(store)],
  ['a stored note', openStoredNote],
])('deleting %s in its editor', (_, openNote) => {
  test('is not undone by a save that follows at once', async () => {
    const {draft} = await openNote();
    draft.setBody('Milk');

    await Promise.all([draft.deleteNote(), draft.save()]);

    expect(await countRows(services, 'notes')).toBe(0);
  });

  test('keeps the note on screen while the editor closes', async () => {
    const {draft} = await openNote();
    draft.setBody('Milk');

    await Promise.all([draft.deleteNote(), draft.save()]);

    expect(draft.loadState).toBe('ready');
  });
});

test('typing in a note that was deleted elsewhere reports it as missing', async () => {
  const {draft} = await openStoredNote();
  await store.notes.deleteNotes([draft.id]);

  draft.setBody('Milk');
  await draft.save();

  expect(draft.loadState).toBe('missing');
});

describe('a double tap on Pin', () => {
  function togglePinTwice(draft) {
    return Promise.all([
      draft.setProperties({pinned: true}),
      draft.setProperties({pinned: false}),
    ]);
  }

  test('shows the stored value when both writes fail', async () => {
    const {draft} = await openStoredNote();
    services.database.shouldFailWrites = true;

    await togglePinTwice(draft);

    expect(draft.pinned).toBe(false);
  });

  test('shows the first value when only the second write fails', async () => {
    const {draft} = await openStoredNote();
    failCall(services.database, 'executeBatch', 2);

    await togglePinTwice(draft);

    expect(draft.pinned).toBe(true);
  });
});

test('a new note that is reopened while it is retained shows a pin from the list', async () => {
  const {draft} = await openDraft(store);
  draft.setBody('Milk');
  await draft.save();
  await store.notes.setPinned(draft.id, true);

  await openDraft(store, {noteId: draft.id});

  expect(draft.pinned).toBe(true);
});

test('loading a new note that has no row keeps it editable', async () => {
  const {draft} = await openDraft(store);

  await draft.load();

  expect(draft.loadState).toBe('ready');
});

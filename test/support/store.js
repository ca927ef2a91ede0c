import {createRootStore} from '../../src/stores/RootStore';
import {createFakeServices} from '../fakes/services';

/**
 * Launches a store on fake services. Passing the `services` of an earlier store
 * is a restart of the app.
 */
export async function startStore(serviceOverrides) {
  const services = await createFakeServices(serviceOverrides);
  const store = createRootStore(services);
  await store.start();
  await store.handleLaunch();
  return {store, services};
}

export function addFolder(store, name = 'Work', color = 'blue') {
  return store.folders.createFolder({name, color});
}

/** Opens a new note, or the stored note `noteId`, as the editor does. */
export async function openDraft(store, {noteId, folderId} = {}) {
  await store.folders.list.load();
  const draft = noteId
    ? store.editor.getDraft(noteId)
    : store.editor.createDraft({
        folder: store.folders.list.getFolder(folderId),
      });
  const closeDraft = store.editor.retainDraft(draft);
  if (noteId) {
    await draft.load();
  }
  return {draft, closeDraft};
}

/** Writes a note through the editor and resolves to its id. */
export async function addNote(
  store,
  {folderId, body = 'Note', ...properties} = {},
) {
  const {draft, closeDraft} = await openDraft(store, {folderId});
  if (Object.keys(properties).length > 0) {
    await draft.setProperties(properties);
  }
  draft.setBody(body);
  await closeDraft();
  return draft.id;
}

export async function editNote(store, noteId, body) {
  const {draft, closeDraft} = await openDraft(store, {noteId});
  draft.setBody(body);
  await closeDraft();
}

export async function listFolders(store) {
  await store.folders.list.load();
  return store.folders.list.rows;
}

export async function openNoteList(store, folderId) {
  const list = store.notes.createList(folderId);
  await list.load();
  return list;
}

/** Resolves to the first page of summary rows of folder `folderId`. */
export async function listNotes(store, folderId) {
  return (await openNoteList(store, folderId)).rows;
}

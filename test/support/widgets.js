import {addFolder, addNote, startStore} from './store';

export const WIDGET_ID = '1';

/** Starts a store with folder "Work" and one note with `noteProperties` in it. */
export async function startWithNote(noteProperties) {
  const {store, services} = await startStore();
  const folderId = await addFolder(store);
  const noteId = await addNote(store, {folderId, ...noteProperties});
  const {database, widgetBridge} = services;
  return {store, services, database, widgetBridge, folderId, noteId};
}

/** Leaves the app, configures a widget on the home screen and returns. */
export async function configureWidget({store, widgetBridge}, targetKey) {
  await store.handleBackground();
  widgetBridge.targetKeys.set(WIDGET_ID, targetKey);
  await store.handleForeground();
}

/** Resolves to what the widget draws once pending commits are synced. */
export async function getWidgetSnapshot({store, widgetBridge}) {
  await store.sync('commit');
  return widgetBridge.getSnapshot(WIDGET_ID);
}

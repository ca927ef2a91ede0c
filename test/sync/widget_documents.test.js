import {buildNoteInsert} from '../../src/database/notes';
import {listWidgetConfigs} from '../../src/database/widgets';
import {CATALOG_NOTE_LIMIT} from '../../src/sync/widgets';
import {editNote, openDraft, startStore} from '../support/store';
import {
  WIDGET_ID,
  configureWidget,
  getWidgetSnapshot,
  startWithNote,
} from '../support/widgets';

/** Fills the catalog with notes that are newer than all others. */
function addNewerNotes({database, folderId}) {
  const timestamp = '2999-01-01T00:00:00.000Z';
  return database.executeBatch(
    Array.from({length: CATALOG_NOTE_LIMIT}).flatMap((_, index) =>
      buildNoteInsert({
        id: `newer-${index}`,
        folderId,
        body: 'Newer',
        manualOrder: index,
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    ),
  );
}

function listCatalogTitles({widgetBridge}) {
  return widgetBridge
    .parseDocument('catalog')
    .snapshots.map(({title}) => title);
}

describe('the catalog', () => {
  test('a launch lists folders, then notes', async () => {
    const app = await startWithNote({body: 'Budget'});

    await startStore(app.services);

    expect(listCatalogTitles(app)).toEqual(['Work', 'Budget']);
  });

  test('leaving the app lists the text that the editor had not saved', async () => {
    const app = await startWithNote({body: 'Budget'});
    const {draft} = await openDraft(app.store, {noteId: app.noteId});
    draft.setBody('Forecast');

    await app.store.handleBackground();

    expect(listCatalogTitles(app)).toEqual(['Work', 'Forecast']);
  });

  test('a note older than the newest 500 is omitted', async () => {
    const app = await startWithNote({body: 'Old'});
    await addNewerNotes(app);

    await app.store.handleBackground();

    expect(listCatalogTitles(app)).toEqual([
      'Work',
      ...Array(500).fill('Newer'),
    ]);
  });

  test('pinning an older note lists it first', async () => {
    const app = await startWithNote({body: 'Old'});
    await addNewerNotes(app);

    await app.store.notes.setPinned(app.noteId, true);
    await app.store.handleBackground();

    expect(listCatalogTitles(app).slice(0, 2)).toEqual(['Work', 'Old']);
  });

  test('a widget that is configured while the app is closed draws from it', async () => {
    const app = await startWithNote({body: 'Budget'});
    await app.store.handleBackground();

    app.widgetBridge.targetKeys.set(WIDGET_ID, `note:${app.noteId}`);

    expect(app.widgetBridge.getSnapshot(WIDGET_ID).title).toBe('Budget');
  });
});

describe('widget configurations', () => {
  test('the foreground mirrors a new widget', async () => {
    const app = await startWithNote();

    await configureWidget(app, `note:${app.noteId}`);

    expect(await listWidgetConfigs(app.database)).toEqual([
      {widgetId: WIDGET_ID, kind: 'note', targetId: app.noteId},
    ]);
  });

  test('the foreground drops a removed widget', async () => {
    const app = await startWithNote();
    await configureWidget(app, `note:${app.noteId}`);

    app.widgetBridge.targetKeys.clear();
    await app.store.handleForeground();

    expect(await listWidgetConfigs(app.database)).toEqual([]);
  });

  test('a malformed target key is ignored', async () => {
    const app = await startWithNote();
    app.widgetBridge.targetKeys.set('2', 'photo:1');

    await configureWidget(app, `note:${app.noteId}`);

    expect(await listWidgetConfigs(app.database)).toHaveLength(1);
  });

  test('a configured note stays on its widget when it leaves the catalog', async () => {
    const app = await startWithNote({body: 'Old'});
    await app.store.handleBackground();
    app.widgetBridge.targetKeys.set(WIDGET_ID, `note:${app.noteId}`);
    await addNewerNotes(app);

    await startStore(app.services);

    expect(listCatalogTitles(app)).not.toContain('Old');
    expect(app.widgetBridge.getSnapshot(WIDGET_ID).title).toBe('Old');
  });

  test('the catalog is kept while the configurations cannot be listed', async () => {
    const app = await startWithNote({body: 'Old'});
    await app.store.handleBackground();
    await addNewerNotes(app);

    app.widgetBridge.shouldFailListing = true;
    await app.store.handleBackground();

    expect(listCatalogTitles(app)).toEqual(['Work', 'Old']);
  });

  test('known targets are updated while the configurations cannot be listed', async () => {
    const app = await startWithNote();
    await configureWidget(app, `note:${app.noteId}`);
    const {draft} = await openDraft(app.store, {noteId: app.noteId});
    app.widgetBridge.shouldFailListing = true;

    draft.setBody('Forecast');
    await app.store.handleBackground();

    expect(app.widgetBridge.getSnapshot(WIDGET_ID).title).toBe('Forecast');
  });
});

describe('writes', () => {
  test('saving a note that no widget shows writes nothing', async () => {
    const app = await startWithNote();
    app.widgetBridge.writtenNames = [];

    await editNote(app.store, app.noteId, 'Forecast');
    await app.store.sync('commit');

    expect(app.widgetBridge.writtenNames).toEqual([]);
  });

  test('saving a configured note writes the targets once, and not the catalog', async () => {
    const app = await startWithNote();
    await configureWidget(app, `note:${app.noteId}`);
    app.widgetBridge.writtenNames = [];

    await editNote(app.store, app.noteId, 'Forecast');
    await app.store.sync('commit');

    expect(app.widgetBridge.writtenNames).toEqual(['targets']);
  });

  test('a launch without changes writes nothing', async () => {
    const app = await startWithNote();
    await configureWidget(app, `folder:${app.folderId}`);
    app.widgetBridge.writtenNames = [];

    await startStore(app.services);

    expect(app.widgetBridge.writtenNames).toEqual([]);
  });

  test('the next sync repeats a failed write', async () => {
    const app = await startWithNote();
    await configureWidget(app, `note:${app.noteId}`);
    app.widgetBridge.shouldFailWrites = true;
    await editNote(app.store, app.noteId, 'Forecast');
    await app.store.sync('commit');

    app.widgetBridge.shouldFailWrites = false;

    expect((await getWidgetSnapshot(app)).title).toBe('Forecast');
  });

  test('a corrupt document is replaced', async () => {
    const app = await startWithNote({body: 'Budget'});
    await configureWidget(app, `note:${app.noteId}`);

    app.widgetBridge.documents.set('targets', '{"snapsh');

    expect((await getWidgetSnapshot(app)).title).toBe('Budget');
  });
});

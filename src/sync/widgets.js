import {listFirstNotes} from '../database/note_lists';
import {
  buildWidgetConfigsReplacement,
  listCatalogFolders,
  listCatalogNoteIds,
  listConfiguredFolders,
  listWidgetConfigs,
  listWidgetNotes,
} from '../database/widgets';
import {
  LINE_LIMIT,
  createFolderSnapshot,
  createNoteSnapshot,
  getTargetKey,
  parseTargetKey,
} from './widgets_snapshots';

// These bound the catalog, which an iOS widget decodes within about 30 MB of memory.
export const CATALOG_NOTE_LIMIT = 500;
const CATALOG_PINNED_NOTE_LIMIT = 250;

// Awaiting a query between batches lets the JS thread handle taps.
const NOTE_BATCH_SIZE = 50;

async function createSnapshots(database, folders, noteIds) {
  const snapshots = [];
  for (const folder of folders) {
    const firstNotes = await listFirstNotes(database, folder, LINE_LIMIT);
    snapshots.push(createFolderSnapshot(folder, firstNotes));
  }
  const now = Date.now();
  for (let start = 0; start < noteIds.length; start += NOTE_BATCH_SIZE) {
    const batchIds = noteIds.slice(start, start + NOTE_BATCH_SIZE);
    const notes = await listWidgetNotes(database, batchIds);
    snapshots.push(...notes.map(note => createNoteSnapshot(note, now)));
  }
  return snapshots;
}

async function createTargetsDocument(database) {
  const configs = await listWidgetConfigs(database);
  if (configs.length === 0) {
    return {snapshots: [], deletedKeys: []};
  }
  const noteIds = configs
    .filter(({kind}) => kind === 'note')
    .map(({targetId}) => targetId);
  const snapshots = await createSnapshots(
    database,
    await listConfiguredFolders(database),
    [...new Set(noteIds)].sort(),
  );
  const deletedKeys = new Set(
    configs.map(({kind, targetId}) => getTargetKey(kind, targetId)),
  );
  snapshots.forEach(snapshot => deletedKeys.delete(snapshot.key));
  return {snapshots, deletedKeys: [...deletedKeys]};
}

async function createCatalogDocument(database) {
  const snapshots = await createSnapshots(
    database,
    await listCatalogFolders(database),
    await listCatalogNoteIds(database, {
      pinnedLimit: CATALOG_PINNED_NOTE_LIMIT,
      recentLimit: CATALOG_NOTE_LIMIT,
    }),
  );
  return {snapshots, deletedKeys: []};
}

/** Copies the system's widget configurations into the widgetConfigs table. */
async function mirrorConfigs({database, widgetBridge}) {
  const widgets = await widgetBridge.listWidgets();
  const configs = widgets.flatMap(({widgetId, targetKey}) => {
    const target = parseTargetKey(targetKey);
    return target ? [{widgetId, ...target}] : [];
  });
  const storedConfigs = await listWidgetConfigs(database);
  const isUnchanged =
    configs.length === storedConfigs.length &&
    configs.every((config, index) =>
      Object.keys(config).every(
        name => config[name] === storedConfigs[index][name],
      ),
    );
  if (!isUnchanged) {
    await database.executeBatch(buildWidgetConfigsReplacement(configs));
  }
}

async function writeIfChanged(widgetBridge, name, contents) {
  const json = JSON.stringify(contents);
  if (json !== (await widgetBridge.readDocument(name))) {
    await widgetBridge.writeDocument(name, json);
  }
}

/**
 * Makes the shared storage match the database. A widget outside the targets
 * document draws from the catalog, so the catalog is rewritten last, and only
 * once the configurations are mirrored.
 */
export async function syncWidgets(
  {database, widgetBridge},
  {shouldMirrorConfigs, shouldWriteCatalog},
) {
  try {
    if (shouldMirrorConfigs || shouldWriteCatalog) {
      await mirrorConfigs({database, widgetBridge});
    }
  } finally {
    const targets = await createTargetsDocument(database);
    await writeIfChanged(widgetBridge, 'targets', targets);
  }
  if (shouldWriteCatalog) {
    const catalog = await createCatalogDocument(database);
    await writeIfChanged(widgetBridge, 'catalog', catalog);
  }
}

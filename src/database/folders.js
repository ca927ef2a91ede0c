import {getTitleSortKey} from '../utils/sorting';
import {FOLDER_SCOPE, getTopEdge} from './manual_order';
import {buildSettingUpdate, getSetting} from './settings';
import {buildDelete, buildInsert, buildUpdate, getOrdering} from './sql';

const SORT_COLUMNS = {
  manual: 'manualOrder',
  name: 'nameSortKey',
  created: 'createdAt',
  updated: 'updatedAt',
};

/** Returns the folder rows that the SQL `clauses` select. */
export async function selectFolders(database, clauses, parameters) {
  const rows = await database.executeQuery(
    `SELECT id, name, color, pinned, noteCount, noteSortKey, noteSortDir,
      updatedAt
    FROM folders ${clauses}`,
    parameters,
  );
  return rows.map(({pinned, noteSortKey, noteSortDir, ...row}) =>
    Object.freeze({
      ...row,
      pinned: Boolean(pinned),
      noteSort: {key: noteSortKey, dir: noteSortDir},
    }),
  );
}

export function listFolders(database, sort) {
  const ordering = getOrdering(SORT_COLUMNS[sort.key], sort.dir);
  return selectFolders(database, `ORDER BY pinned DESC, ${ordering}`);
}

export async function getFolder(database, folderId) {
  const [folder] = await selectFolders(database, 'WHERE id = ?', [folderId]);
  return folder ?? null;
}

/**
 * Returns the folder that receives new notes: the one last written in, else the
 * most recently updated one, else null.
 */
export async function getCaptureFolder(database) {
  const lastFolderId = await getSetting(database, 'lastFolderId', null);
  const [folder] = await selectFolders(
    database,
    'ORDER BY id IS ? DESC, updatedAt DESC LIMIT 1',
    [lastFolderId],
  );
  return folder ?? null;
}

export function buildCaptureFolderUpdate(folderId) {
  return buildSettingUpdate('lastFolderId', folderId);
}

/** Returns the statement that adds a folder on top of the manual order. */
export async function planFolderInsert(database, folder, sort, timestamp) {
  const {edge, step} = await getTopEdge(database, FOLDER_SCOPE, sort);
  return buildInsert('folders', {
    ...folder,
    nameSortKey: getTitleSortKey(folder.name),
    manualOrder: edge + step,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

export function buildFolderEdit(folderId, {name, color}, timestamp) {
  return buildUpdate('folders', [folderId], {
    name,
    nameSortKey: getTitleSortKey(name),
    color,
    isProvisional: false,
    updatedAt: timestamp,
  });
}

export function buildFolderTouch(folderId, timestamp) {
  return buildUpdate('folders', [folderId], {updatedAt: timestamp});
}

export function buildFolderPinUpdate(folderIds, pinned) {
  return buildUpdate('folders', folderIds, {pinned});
}

export function buildNoteSortUpdate(folderId, {key, dir}) {
  return buildUpdate('folders', [folderId], {
    noteSortKey: key,
    noteSortDir: dir,
  });
}

export function buildFolderDelete(folderIds) {
  return buildDelete('folders', folderIds);
}

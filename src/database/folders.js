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

const SELECT_FOLDERS = `SELECT id, name, color, pinned, noteCount, noteSortKey,
  noteSortDir FROM folders`;

function toFolder({pinned, noteSortKey, noteSortDir, ...row}) {
  return Object.freeze({
    ...row,
    pinned: Boolean(pinned),
    noteSort: {key: noteSortKey, dir: noteSortDir},
  });
}

export async function listFolders(database, sort) {
  const rows = await database.executeQuery(
    `${SELECT_FOLDERS}
    ORDER BY pinned DESC, ${getOrdering(SORT_COLUMNS[sort.key], sort.dir)}`,
  );
  return rows.map(toFolder);
}

export async function getFolder(database, folderId) {
  const [row] = await database.executeQuery(`${SELECT_FOLDERS} WHERE id = ?`, [
    folderId,
  ]);
  return row ? toFolder(row) : null;
}

/**
 * Returns the folder that receives new notes: the one last written in, else the
 * most recently updated one, else null.
 */
export async function getCaptureFolder(database) {
  const lastFolderId = await getSetting(database, 'lastFolderId', null);
  const [row] = await database.executeQuery(
    `${SELECT_FOLDERS} ORDER BY id IS ? DESC, updatedAt DESC LIMIT 1`,
    [lastFolderId],
  );
  return row ? toFolder(row) : null;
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

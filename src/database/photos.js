import {buildDelete, buildInsert, ID_LIST} from './sql';

/** Returns the photos of `noteIds`, each note's in display order. */
export function listPhotos(database, noteIds) {
  return database.executeQuery(
    `SELECT id, noteId, position, fileUri, width, height, addedAt FROM photos
    WHERE noteId IN ${ID_LIST} ORDER BY noteId, position`,
    [JSON.stringify(noteIds)],
  );
}

/** Returns those of `fileUris` that no photo row refers to. */
export async function listUnreferencedFileUris(database, fileUris) {
  const rows = await database.executeQuery(
    `SELECT value FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM photos WHERE fileUri = value)`,
    [JSON.stringify(fileUris)],
  );
  return rows.map(row => row.value);
}

/** Returns the files whose rows are deleted and that remain to be removed. */
export async function listDeletedFileUris(database) {
  const rows = await database.executeQuery(
    'SELECT fileUri FROM deletedPhotoFiles',
  );
  return rows.map(row => row.fileUri);
}

/** Takes `fileUris` off the list of files that remain to be removed. */
export function buildDeletedFileCleanup(fileUris) {
  return {
    sql: `DELETE FROM deletedPhotoFiles WHERE fileUri IN ${ID_LIST}`,
    parameters: [JSON.stringify(fileUris)],
  };
}

export function buildPhotoInsert(photo) {
  return buildInsert('photos', photo);
}

export function buildPhotoDelete(photoIds) {
  return buildDelete('photos', photoIds);
}

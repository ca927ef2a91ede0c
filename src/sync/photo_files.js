import {
  buildDeletedFileCleanup,
  listDeletedFileUris,
  listUnreferencedFileUris,
} from '../database/photos';

const PHOTO_DIRECTORY = 'photos';

/** Returns a photo's `fileUri`, which is relative to the documents directory. */
export function getPhotoFileUri(photoId, extension) {
  return `${PHOTO_DIRECTORY}/${photoId}.${extension}`;
}

/** Removes each of `fileUris` that can be removed, and resolves to those. */
export async function removeFiles(fileStorage, fileUris) {
  const results = await Promise.allSettled(
    fileUris.map(fileUri => fileStorage.removeFile(fileUri)),
  );
  return fileUris.filter((_, index) => results[index].status === 'fulfilled');
}

/** Removes the files of deleted rows. A file that fails stays listed for the next run. */
export async function removeDeletedFiles({database, fileStorage}) {
  const fileUris = await listDeletedFileUris(database);
  const removedUris = await removeFiles(fileStorage, fileUris);
  if (removedUris.length > 0) {
    await database.executeBatch([buildDeletedFileCleanup(removedUris)]);
  }
}

/** Removes every file without a row, including one whose row is not committed yet. */
export async function removeOrphanedFiles({database, fileStorage}) {
  const fileUris = await fileStorage.listFiles(PHOTO_DIRECTORY);
  const orphanUris = await listUnreferencedFileUris(database, fileUris);
  await removeFiles(fileStorage, orphanUris);
}

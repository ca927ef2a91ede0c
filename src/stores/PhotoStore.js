import {getEnv, getRoot, types} from 'mobx-state-tree';
import {buildPhotoInsert, listPhotos} from '../database/photos';
import {
  getPhotoFileUri,
  removeDeletedFiles,
  removeFiles,
  removeOrphanedFiles,
} from '../sync/photo_files';
import {createId} from '../utils/ids';
import {createSerialRunner} from '../utils/serial_runner';
import {createTaskQueue} from '../utils/task_queue';

/** Keeps the photo files in step with the photo rows. */
const PhotoStore = types.model('PhotoStore', {}).actions(self => {
  const {database, fileStorage} = getEnv(self);
  const enqueueFileTask = createTaskQueue();

  const requestSync = createSerialRunner(async triggers => {
    if (triggers.has('launch')) {
      await enqueueFileTask(() => removeOrphanedFiles({database, fileStorage}));
    }
    await removeDeletedFiles({database, fileStorage});
  });

  async function copyAndCommit(photos, idPairs, commitInserts) {
    const copyIds = new Map(idPairs.map(pair => [pair.sourceId, pair.copyId]));
    const copies = [];
    try {
      for (const photo of photos) {
        if (await fileStorage.hasFile(photo.fileUri)) {
          const id = createId();
          const fileUri = getPhotoFileUri(id, photo.fileUri.split('.').pop());
          // Listed first, because a failed copy can leave a partial file.
          copies.push({
            ...photo,
            id,
            fileUri,
            noteId: copyIds.get(photo.noteId),
          });
          await fileStorage.copyFile(photo.fileUri, fileUri);
        }
      }
      await commitInserts(copies.map(buildPhotoInsert));
    } catch (error) {
      await removeFiles(
        fileStorage,
        copies.map(copy => copy.fileUri),
      );
      throw error;
    }
  }

  return {
    async sync(trigger) {
      // A database that did not open says nothing about which files are in use.
      if (getRoot(self).startState === 'ready') {
        await requestSync(trigger);
      }
    },

    /** Runs `task`, which adds files before their rows, apart from the orphan sweep. */
    runFileTask(task) {
      return enqueueFileTask(task);
    },

    /**
     * Copies the photo files of each `{sourceId, copyId}` of `idPairs`, then
     * passes the inserts of their rows to `commitInserts`. On failure it removes
     * the copies and rejects. A photo whose file is missing is left out.
     */
    async copyPhotos(idPairs, commitInserts) {
      const sourceIds = idPairs.map(pair => pair.sourceId);
      const photos = await listPhotos(database, sourceIds);
      if (photos.length === 0) {
        await commitInserts([]);
        return;
      }
      await enqueueFileTask(() =>
        copyAndCommit(photos, idPairs, commitInserts),
      );
    },
  };
});

export default PhotoStore;

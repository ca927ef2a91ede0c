import {flow, getEnv, getRoot} from 'mobx-state-tree';
import {
  buildPhotoDelete,
  buildPhotoInsert,
  listPhotos,
} from '../../database/photos';
import {getPhotoFileUri, removeFiles} from '../../sync/photo_files';
import {getTimestamp} from '../../utils/dates';
import {createId} from '../../utils/ids';
import {formatCount} from '../../utils/pluralize';
import ShareablePhotos from './ShareablePhotos';

const PHOTO_LIMIT = 30;
const MAX_EDGE_PIXELS = 2048;

export const PHOTO_LIMIT_MESSAGE = `A note holds up to ${PHOTO_LIMIT} photos`;

function getImportMessage({pickedCount, failedCount, excessCount}) {
  const failedPhotos =
    pickedCount === 1 ? 'the photo' : `${failedCount} of ${pickedCount} photos`;
  return [
    failedCount > 0 && `Couldn’t add ${failedPhotos}`,
    excessCount > 0 && `Left out ${formatCount(excessCount, 'photo')}`,
    excessCount > 0 && PHOTO_LIMIT_MESSAGE,
  ]
    .filter(Boolean)
    .join('. ');
}

/** The photos of the open note. The root of the tree is its NoteDraft. */
const NotePhotos = ShareablePhotos.named('NotePhotos')
  .props({
    /** True from opening the picker until the last picked image is processed. */
    isAdding: false,
    /** The number of images in the running import; 0 until the picker replies. */
    importCount: 0,
    processedCount: 0,
  })
  .views(self => ({
    get count() {
      return self.rows.length;
    },
    get remainingCount() {
      return PHOTO_LIMIT - self.count;
    },
  }))
  .actions(self => {
    const {database, fileStorage, imageResizer, photoPicker, rootStore, toast} =
      getEnv(self);
    const draft = getRoot(self);

    // The system clears temporary files eventually, so a failure is harmless.
    function removeTemporaryFiles(uris) {
      return Promise.allSettled(
        uris.map(uri => fileStorage.removeTemporaryFile(uri)),
      );
    }

    /** Stores a resized copy of `image`, the file before its row, and resolves to the row. */
    async function storeImage(image) {
      const format = image.type === 'image/png' ? 'png' : 'jpg';
      const {uri, width, height} = await imageResizer.resizeImage(image.uri, {
        maxEdgePixels: MAX_EDGE_PIXELS,
        format,
      });
      const id = createId();
      const photo = {
        id,
        noteId: draft.id,
        position: (self.rows.at(-1)?.position ?? 0) + 1,
        fileUri: getPhotoFileUri(id, format),
        width,
        height,
        addedAt: getTimestamp(),
      };
      try {
        await fileStorage.moveTemporaryFile(uri, photo.fileUri);
        await draft.commitContent(() => [buildPhotoInsert(photo)]);
        return photo;
      } catch (error) {
        await removeTemporaryFiles([uri]);
        await removeFiles(fileStorage, [photo.fileUri]);
        throw error;
      }
    }

    /** Stores `images` one at a time, which bounds memory. Resolves to the failure count. */
    async function storeImages(images) {
      let failedCount = 0;
      for (const image of images) {
        if (draft.isDeleted) {
          break;
        }
        const photo = await storeImage(image).catch(() => null);
        failedCount += photo ? 0 : 1;
        self.markImageProcessed(photo);
      }
      return failedCount;
    }

    async function importImages(images) {
      // Older Android pickers ignore the selection limit.
      const acceptedImages = images.slice(0, self.remainingCount);
      self.startImport(acceptedImages.length);
      const failedCount = await rootStore.photos.runFileTask(() =>
        storeImages(acceptedImages),
      );
      await removeTemporaryFiles(images.map(image => image.uri));
      const message = getImportMessage({
        pickedCount: images.length,
        failedCount,
        excessCount: images.length - acceptedImages.length,
      });
      if (message && !draft.isDeleted) {
        toast.show(message);
      }
    }

    async function pickAndImport(source) {
      // Android may end the process while the camera or the picker is open.
      await draft.save();
      const {status, images} = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(self.remainingCount));
      if (status === 'picked') {
        await importImages(images);
      } else if (status === 'unavailable') {
        toast.show('This device has no camera');
      }
      return status;
    }

    return {
      load: flow(function* () {
        self.rows = yield listPhotos(database, [draft.id]);
      }),

      /**
       * Adds photos from `source`, 'library' or 'camera'. Resolves to the
       * picker's status, 'refused' or 'failed'. Only 'denied' is left to the
       * caller to explain.
       */
      addPhotos: flow(function* (source) {
        if (self.isAdding || self.remainingCount <= 0) {
          toast.show(
            self.isAdding ? 'Still adding photos' : PHOTO_LIMIT_MESSAGE,
          );
          return 'refused';
        }
        self.isAdding = true;
        try {
          return yield draft.runTask(() => pickAndImport(source));
        } catch {
          toast.show(
            source === 'camera'
              ? 'Couldn’t take a photo'
              : 'Couldn’t get photos from your library',
          );
          return 'failed';
        } finally {
          self.isAdding = false;
          self.importCount = 0;
        }
      }),

      startImport(importCount) {
        self.importCount = importCount;
        self.processedCount = 0;
      },

      /** `photo` is the stored row, or null if the image failed. */
      markImageProcessed(photo) {
        self.processedCount += 1;
        if (photo) {
          self.rows = [...self.rows, photo];
        }
      },

      /** Resolves to whether the photos are deleted. The sync then removes their files. */
      deletePhotos: flow(function* (photoIds) {
        const photoCount = formatCount(photoIds.length, 'photo');
        try {
          yield draft.runTask(() =>
            draft.commitContent(() => [buildPhotoDelete(photoIds)]),
          );
        } catch {
          toast.show(`Couldn’t delete ${photoCount}`);
          return false;
        }
        self.rows = self.rows.filter(photo => !photoIds.includes(photo.id));
        toast.show(`Deleted ${photoCount}`);
        return true;
      }),
    };
  });

export default NotePhotos;

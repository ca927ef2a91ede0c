import {getEnv, types} from 'mobx-state-tree';
import {formatCount} from '../../utils/pluralize';

/** Photo rows, and the actions that copy and share their files. */
const ShareablePhotos = types
  .model('ShareablePhotos', {rows: types.frozen([])})
  .actions(self => {
    const {clipboard, fileStorage, shareSheet, toast} = getEnv(self);

    /**
     * Calls `action(uris, skippedMessage)` with the files of `photoIds` that
     * exist, and resolves to whether it succeeded. `verb` names it in a toast.
     */
    async function exportFiles(photoIds, verb, action) {
      try {
        const uris = [];
        for (const {id, fileUri} of self.rows) {
          if (photoIds.includes(id) && (await fileStorage.hasFile(fileUri))) {
            uris.push(fileStorage.getUri(fileUri));
          }
        }
        const missingCount = photoIds.length - uris.length;
        const missingPhotos = formatCount(missingCount, 'missing photo');
        if (uris.length === 0) {
          toast.show(`Couldn’t ${verb} ${missingPhotos}`);
          return false;
        }
        await action(uris, missingCount > 0 && `Skipped ${missingPhotos}`);
        return true;
      } catch {
        toast.show(`Couldn’t ${verb} ${formatCount(photoIds.length, 'photo')}`);
        return false;
      }
    }

    return {
      sharePhotos(photoIds) {
        return exportFiles(photoIds, 'share', (uris, skippedMessage) => {
          if (skippedMessage) {
            toast.show(skippedMessage);
          }
          return shareSheet.shareImages(uris);
        });
      },

      /** Where the clipboard cannot hold the photos, shares them if `confirmShare` resolves to true. */
      async copyToClipboard(photoIds, confirmShare) {
        if (photoIds.length > clipboard.maxImageCount) {
          return Boolean(await confirmShare()) && self.sharePhotos(photoIds);
        }
        return exportFiles(photoIds, 'copy', async (uris, skippedMessage) => {
          await clipboard.copyImages(uris);
          const copiedMessage = `Copied ${formatCount(uris.length, 'photo')}`;
          toast.show(
            [copiedMessage, skippedMessage].filter(Boolean).join('. '),
          );
        });
      },
    };
  });

export default ShareablePhotos;

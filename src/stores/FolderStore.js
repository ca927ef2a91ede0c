import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {
  buildFolderDelete,
  buildFolderEdit,
  buildFolderPinUpdate,
  planFolderInsert,
} from '../database/folders';
import {getTimestamp} from '../utils/dates';
import {cleanFolderName, getFolderNameError} from '../utils/folder_names';
import {createId} from '../utils/ids';
import {formatCount} from '../utils/pluralize';
import FolderList from './models/FolderList';

const FolderStore = types
  .model('FolderStore', {list: types.optional(FolderList, {})})
  .actions(self => {
    const {database, toast, writer} = getEnv(self);

    /** Commits the statement that `planWrite` returns for the cleaned `name`. */
    async function commitNamedFolder(name, planWrite) {
      const nameError = getFolderNameError(name);
      if (nameError) {
        toast.show(nameError);
        return false;
      }
      return writer.tryCommit(
        async () => [await planWrite(cleanFolderName(name))],
        'Couldn’t save the folder',
      );
    }

    return {
      /** Resolves to the new folder's id, or null if it was not saved. */
      createFolder: flow(function* ({name, color}) {
        const id = createId();
        const {folderSort} = getRoot(self).settings;
        const isSaved = yield commitNamedFolder(name, cleanName =>
          planFolderInsert(
            database,
            {id, name: cleanName, color},
            folderSort,
            getTimestamp(),
          ),
        );
        return isSaved ? id : null;
      }),

      editFolder(folderId, {name, color}) {
        return commitNamedFolder(name, cleanName =>
          buildFolderEdit(folderId, {name: cleanName, color}, getTimestamp()),
        );
      },

      setSort: flow(function* (sort) {
        yield getRoot(self).settings.savePreference('folderSort', sort);
        yield self.list.load();
      }),

      setPinned(folderIds, pinned) {
        return writer.tryCommit(
          () => [buildFolderPinUpdate(folderIds, pinned)],
          `Couldn’t ${pinned ? 'pin' : 'unpin'} ${formatCount(folderIds.length, 'folder')}`,
        );
      },

      deleteFolders: flow(function* (folderIds) {
        const folderCount = formatCount(folderIds.length, 'folder');
        const isDeleted = yield writer.tryCommit(
          () => [buildFolderDelete(folderIds)],
          `Couldn’t delete ${folderCount}`,
        );
        if (isDeleted) {
          toast.show(`Deleted ${folderCount}`);
        }
        return isDeleted;
      }),
    };
  });

export default FolderStore;

import Trash from 'lucide-react-native/icons/trash';
import {formatCount, formatNumber} from '../../utils/pluralize';
import {useServices, useStore} from '../hooks/use_store';
import ConfirmSheet from '../sheets/confirm_sheet';
import FolderSheet from '../sheets/folder_sheet';
import {useSheets} from '../sheets/sheet_host';

function getDeleteConfirmation(folders) {
  const noteCount = folders.reduce((sum, folder) => sum + folder.noteCount, 0);
  const folderText = formatCount(folders.length, 'folder');
  const contentText =
    noteCount === 1
      ? 'The note inside will be deleted too, with its photos and reminders.'
      : `The ${formatNumber(noteCount)} notes inside will be deleted too, with their photos and reminders.`;
  return {
    title:
      folders.length === 1
        ? `Delete “${folders[0].name}”?`
        : `Delete ${folderText}?`,
    text: `${noteCount === 0 ? 'There are no notes inside.' : contentText} This can’t be undone.`,
    confirmTitle:
      noteCount === 0
        ? `Delete ${folderText}`
        : `Delete ${folderText} and ${formatCount(noteCount, 'note')}`,
  };
}

/** Returns the folder actions that need a sheet. */
export function useFolderActions() {
  const store = useStore();
  const {toast} = useServices();
  const {showSheet} = useSheets();

  return {
    async createFolder() {
      // In a long list, the new row can be out of view.
      if (await showSheet(FolderSheet)) {
        toast.show('Folder created');
      }
    },

    editFolder: folder => showSheet(FolderSheet, {folder}),

    /** Resolves to whether the folders were deleted. */
    async deleteFolders(folders) {
      const isConfirmed = await showSheet(ConfirmSheet, {
        ...getDeleteConfirmation(folders),
        icon: Trash,
        isDestructive: true,
      });
      const folderIds = folders.map(folder => folder.id);
      return isConfirmed && store.folders.deleteFolders(folderIds);
    },
  };
}

import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import {formatCount} from '../../utils/pluralize';
import {useStore} from '../hooks/use_store';
import ConfirmSheet from '../sheets/confirm_sheet';
import FolderPickerSheet from '../sheets/folder_picker_sheet';
import {useSheets} from '../sheets/sheet_host';

export const TEXT_FILE_OFFER = {
  icon: FileText,
  title: 'That’s a lot of text',
  text: 'It’s too long for the clipboard or a message, but you can share all of it as a text file.',
  confirmTitle: 'Share as a text file',
};

/** Returns the note actions that need a sheet. Each resolves to whether it took place. */
export function useNoteActions(folderId) {
  const {notes, sharing} = useStore();
  const {showSheet} = useSheets();

  function confirmDelete(noteCount) {
    const noteText = formatCount(noteCount, 'note');
    return showSheet(ConfirmSheet, {
      icon: Trash,
      isDestructive: true,
      title: `Delete ${noteText}?`,
      text: `${noteCount === 1 ? 'Its' : 'Their'} photos and reminders will be deleted too. This can’t be undone.`,
      confirmTitle: `Delete ${noteText}`,
    });
  }

  const confirmTextFile = () => showSheet(ConfirmSheet, TEXT_FILE_OFFER);

  function pickFolder(verb, noteIds, canChooseCurrent) {
    return showSheet(FolderPickerSheet, {
      title: `${verb} ${formatCount(noteIds.length, 'note')} to`,
      currentFolderId: folderId,
      canChooseCurrent,
    });
  }

  return {
    confirmDelete,
    confirmTextFile,
    async deleteNotes(noteIds) {
      return (
        (await confirmDelete(noteIds.length)) && notes.deleteNotes(noteIds)
      );
    },
    async moveNotes(noteIds) {
      const folder = await pickFolder('Move', noteIds, false);
      return folder && notes.moveNotes(noteIds, folder.id);
    },
    async duplicateNotes(noteIds) {
      const folder = await pickFolder('Duplicate', noteIds, true);
      return folder && notes.duplicateNotes(noteIds, folder.id);
    },
    copyNotes: noteIds => sharing.copyNotes(noteIds, confirmTextFile),
    shareNotes: noteIds => sharing.shareNotes(noteIds, confirmTextFile),
  };
}

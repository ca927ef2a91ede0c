import {StackActions} from '@react-navigation/native';
import {autorun} from 'mobx';
import {useEffect} from 'react';
import {useStore} from '../../components/hooks/use_store';
import {TEXT_FILE_OFFER} from '../../components/notes/use_note_actions';
import ConfirmSheet from '../../components/sheets/confirm_sheet';
import {useSheets} from '../../components/sheets/sheet_host';
import UnsavedSheet from '../../components/sheets/unsaved_sheet';

/** Offers to copy or reopen a note whose editor closed before it could be saved. */
export function useUnsavedPrompt(navigationRef) {
  const {editor, sharing} = useStore();
  const {showSheet, dismissSheet} = useSheets();

  useEffect(() => {
    async function showPrompt(draft) {
      await dismissSheet();
      const choice = await showSheet(UnsavedSheet, {draft});
      if (choice === 'copy') {
        await sharing.copyText(draft.body, () =>
          showSheet(ConfirmSheet, TEXT_FILE_OFFER),
        );
      } else if (choice === 'reopen') {
        navigationRef.dispatch(StackActions.push('Editor', {noteId: draft.id}));
      }
    }

    return autorun(() => {
      const draft = editor.unsavedDraft;
      if (draft) {
        editor.clearUnsavedDraft();
        showPrompt(draft);
      }
    });
  }, [editor, sharing, navigationRef, showSheet, dismissSheet]);
}

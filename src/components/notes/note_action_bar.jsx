import Clipboard from 'lucide-react-native/icons/clipboard';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import {observer} from 'mobx-react-lite';
import ActionBar from '../action_bar';
import {useSingleFlight} from '../hooks/use_single_flight';
import {createDeleteAction} from '../lists/row_actions';
import {useNoteActions} from './use_note_actions';

function NoteActionBar({list}) {
  const noteActions = useNoteActions(list.folderId);

  const applyToSelection = useSingleFlight(async action => {
    const noteIds = await list.listSelectedIds();
    if (noteIds?.length > 0 && (await action(noteIds))) {
      list.selection.stop();
    }
  });

  const actions = [
    {title: 'Move', icon: FolderInput, onPress: noteActions.moveNotes},
    {title: 'Duplicate', icon: CopyPlus, onPress: noteActions.duplicateNotes},
    {title: 'Copy', icon: Clipboard, onPress: noteActions.copyNotes},
    {title: 'Share', icon: Share, onPress: noteActions.shareNotes},
    createDeleteAction(noteActions.deleteNotes),
  ].map(action => ({
    ...action,
    onPress: () => applyToSelection(action.onPress),
  }));

  return <ActionBar actions={actions} disabled={list.selection.count === 0} />;
}

export default observer(NoteActionBar);

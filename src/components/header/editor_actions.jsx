import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import {observer} from 'mobx-react-lite';
import {Keyboard} from 'react-native';
import {useScreenOpener} from '../hooks/use_screen_opener';
import {useSingleFlight} from '../hooks/use_single_flight';
import {useStore} from '../hooks/use_store';
import IconButton from '../icon_button';
import {useNoteActions} from '../notes/use_note_actions';
import HeaderActions from './header_actions';
import HeaderButton from './header_button';

function EditorActions({draft, isEditing}) {
  const {sharing} = useStore();
  const openScreen = useScreenOpener();
  const {confirmTextFile} = useNoteActions();
  const shareNote = useSingleFlight(() =>
    sharing.shareText(draft.body, confirmTextFile),
  );

  function openDrawing() {
    Keyboard.dismiss();
    openScreen('Drawing', {noteId: draft.id});
  }

  function stopEditing() {
    Keyboard.dismiss();
    draft.save();
  }

  return (
    <HeaderActions>
      <IconButton icon={Signature} label="Handwriting" onPress={openDrawing} />
      {isEditing ? (
        <HeaderButton title="Done" isBold onPress={stopEditing} />
      ) : (
        <IconButton
          icon={Share}
          label="Share text"
          disabled={!draft.hasText}
          onPress={shareNote}
        />
      )}
    </HeaderActions>
  );
}

export default observer(EditorActions);

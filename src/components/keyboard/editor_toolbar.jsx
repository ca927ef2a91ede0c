import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Palette from 'lucide-react-native/icons/palette';
import Pin from 'lucide-react-native/icons/pin';
import SquareDot from 'lucide-react-native/icons/square-dot';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react-lite';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  contentColumn,
  minimumTouchTarget,
  touchTarget,
  useTheme,
} from '../../theme';
import PriorityMenu from '../editor/priority_menu';
import {useServices, useStore} from '../hooks/use_store';
import {useNoteActions} from '../notes/use_note_actions';
import PhotoToolbarButton from '../photos/photo_toolbar_button';
import ReminderSheet from '../reminders/reminder_sheet';
import ScrollRow from '../scroll_row';
import ColorSheet from '../sheets/color_sheet';
import DeadlineSheet from '../sheets/deadline_sheet';
import Touchable from '../touchable';
import ToolbarButton, {ToolbarIcon} from './toolbar_button';

const BUTTON_COUNT = 8;
const SIDE_PADDING = 4;

/** Where the buttons overflow `width`, returns a gap that cuts one in half at the edge. */
function getButtonGap(width) {
  if (width >= BUTTON_COUNT * minimumTouchTarget + 2 * SIDE_PADDING) {
    return 0;
  }
  const wholeButtonsWidth = width - SIDE_PADDING - minimumTouchTarget / 2;
  const wholeButtonCount = Math.floor(wholeButtonsWidth / minimumTouchTarget);
  return wholeButtonsWidth / wholeButtonCount - minimumTouchTarget;
}

function ColorButton({color, onPress}) {
  const {palette} = useTheme();
  if (!color) {
    return <ToolbarButton icon={Palette} label="Colour" onPress={onPress} />;
  }
  return (
    <Touchable aria-label="Colour" onPress={onPress} style={touchTarget}>
      <View
        style={[styles.colorDot, {backgroundColor: palette[color].solid}]}
      />
    </Touchable>
  );
}

function getBadgeMessage(isPermitted, draft, settings) {
  if (!isPermitted) {
    return 'Allow notifications in Settings to see the badge';
  }
  if (!settings.badgeEnabled) {
    return 'Turn on “Show badge” in Jotfold’s settings to see it';
  }
  return draft.deadline
    ? 'Counts on the app icon once it’s due'
    : 'Add a deadline, and it counts on the app icon once it’s due';
}

function EditorToolbar({draft, showDraftSheet}) {
  const navigation = useNavigation();
  const {reminders, settings} = useStore();
  const {toast} = useServices();
  const {confirmDelete} = useNoteActions();
  const gap = getButtonGap(useWindowDimensions().width);

  async function toggleBadge() {
    const badgeEnabled = !draft.badgeEnabled;
    if ((await draft.setProperties({badgeEnabled})) && badgeEnabled) {
      const isPermitted = await reminders.requestPermission();
      toast.show(getBadgeMessage(isPermitted, draft, settings));
    }
  }

  async function deleteNote() {
    if ((await confirmDelete(1)) && (await draft.deleteNote())) {
      navigation.goBack();
    }
  }

  return (
    <ScrollRow
      style={contentColumn}
      contentContainerStyle={[styles.buttons, {gap}]}>
      <ColorButton
        color={draft.color}
        onPress={() => showDraftSheet(ColorSheet)}
      />
      <ToolbarButton
        icon={Pin}
        label="Pin"
        role="switch"
        aria-checked={draft.pinned}
        isActive={draft.pinned}
        onPress={() => draft.setProperties({pinned: !draft.pinned})}
      />
      <PriorityMenu draft={draft} label="Priority">
        <ToolbarIcon icon={Flag} isActive={draft.priority > 0} />
      </PriorityMenu>
      <ToolbarButton
        icon={Calendar}
        label="Deadline"
        isActive={draft.deadline !== null}
        onPress={() => showDraftSheet(DeadlineSheet)}
      />
      <ToolbarButton
        icon={Bell}
        label="Reminders"
        isActive={draft.reminders.count > 0}
        onPress={() => showDraftSheet(ReminderSheet)}
      />
      <ToolbarButton
        icon={SquareDot}
        label="Count on the app icon"
        role="switch"
        aria-checked={draft.badgeEnabled}
        isActive={draft.badgeEnabled}
        onPress={toggleBadge}
      />
      <PhotoToolbarButton draft={draft} />
      <ToolbarButton icon={Trash} label="Delete note" onPress={deleteNote} />
    </ScrollRow>
  );
}

export default observer(EditorToolbar);

const styles = StyleSheet.create({
  buttons: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SIDE_PADDING,
    paddingVertical: 4,
  },
  colorDot: {width: 22, height: 22, borderRadius: 11},
});

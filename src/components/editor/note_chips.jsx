import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import SquareDot from 'lucide-react-native/icons/square-dot';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {touchTarget} from '../../theme';
import Chip from '../chip';
import DeadlineChip from '../notes/deadline_chip';
import {PRIORITIES} from '../notes/priorities';
import ReminderChips from '../reminders/reminder_chips';
import ReminderSheet from '../reminders/reminder_sheet';
import ScrollRow from '../scroll_row';
import DeadlineSheet from '../sheets/deadline_sheet';
import {BODY_GUTTER} from './body_style';
import PriorityMenu from './priority_menu';

/** Shows the values that are set on the open note, in one row, so that more chips do not move the text. */
function NoteChips({draft, showDraftSheet}) {
  const priority = PRIORITIES[draft.priority];
  return (
    <ScrollRow style={styles.scroll} contentContainerStyle={styles.chips}>
      {draft.deadline && (
        <DeadlineChip
          deadline={draft.deadline}
          onPress={() => showDraftSheet(DeadlineSheet)}
        />
      )}
      {draft.priority > 0 && (
        <PriorityMenu draft={draft} label={`Priority: ${priority.title}`}>
          <View style={touchTarget}>
            <Chip icon={Flag} title={priority.title} tone={priority.tone} />
          </View>
        </PriorityMenu>
      )}
      <ReminderChips
        draft={draft}
        onPress={() => showDraftSheet(ReminderSheet)}
      />
      {draft.pinned && (
        <View style={touchTarget}>
          <Chip icon={Pin} title="Pinned" />
        </View>
      )}
      {draft.badgeEnabled && (
        <View style={touchTarget}>
          <Chip icon={SquareDot} title="Badge" />
        </View>
      )}
    </ScrollRow>
  );
}

export default observer(NoteChips);

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, marginHorizontal: -BODY_GUTTER},
  chips: {minHeight: 8, gap: 6, paddingHorizontal: BODY_GUTTER},
});

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {GUTTER} from '../../theme';
import {
  formatOccurrence,
  REPEAT_DESCRIPTIONS,
} from '../../utils/reminder_labels';
import Chip from '../chip';
import {useStore} from '../hooks/use_store';
import IconButton from '../icon_button';
import Text from '../text';

function getStateChip({state, isUpcoming}) {
  if (state === 'fired') {
    return {icon: Check, title: 'Sent'};
  }
  const title = isUpcoming ? 'Failed' : 'Missed';
  return {icon: CircleAlert, title, tone: 'danger'};
}

function ReminderCell({reminder, onDelete}) {
  const {clock} = useStore();
  const occurrence = formatOccurrence(reminder.date, clock);
  const isScheduled = reminder.state === 'scheduled';
  return (
    <Animated.View entering={FadeIn} style={styles.cell}>
      <View accessible style={styles.content}>
        <View style={styles.text}>
          <Text color={reminder.isUpcoming ? 'text' : 'secondaryText'}>
            {occurrence}
          </Text>
          <Text variant="caption" color="secondaryText">
            {REPEAT_DESCRIPTIONS[reminder.repeat]}
            {isScheduled && ' · Scheduled'}
          </Text>
        </View>
        {!isScheduled && <Chip {...getStateChip(reminder)} />}
      </View>
      <IconButton
        icon={Trash}
        label={`Delete reminder for ${occurrence}`}
        color="secondaryText"
        size={20}
        onPress={onDelete}
      />
    </Animated.View>
  );
}

export default observer(ReminderCell);

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 10,
  },
  content: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flex: 1},
});

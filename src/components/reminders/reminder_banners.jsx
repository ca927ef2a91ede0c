import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {GUTTER, radius, touchTarget, useTheme} from '../../theme';
import {useAnnouncement} from '../hooks/use_announcement';
import {useStore} from '../hooks/use_store';
import Icon from '../icon';
import Text from '../text';
import Touchable from '../touchable';

const DANGER_COLORS = {background: 'dangerTint', foreground: 'danger'};
const WARNING_COLORS = {background: 'accentTint', foreground: 'accentText'};

function Banner({icon, isDanger, message, actionTitle, onPress}) {
  const {colors} = useTheme();
  const {background, foreground} = isDanger ? DANGER_COLORS : WARNING_COLORS;
  useAnnouncement(message);
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      <View style={styles.content}>
        <Icon icon={icon} color={foreground} size={20} />
        <Text role="alert" variant="subhead" style={styles.message}>
          {message}
        </Text>
      </View>
      <Touchable onPress={onPress} style={touchTarget}>
        <Text variant="subhead" weight="semibold" color={foreground}>
          {actionTitle}
        </Text>
      </Touchable>
    </View>
  );
}

/** Explains why the note's `reminders` will not arrive, or may arrive late. */
function ReminderBanners({reminders}) {
  const store = useStore().reminders;
  const upcoming = reminders.filter(({isUpcoming}) => isUpcoming);
  const isDenied = store.permission === 'denied';
  const hasFailure = isDenied || upcoming.some(({state}) => state === 'failed');
  return (
    <>
      {hasFailure && (
        <Banner
          icon={BellOff}
          isDanger
          message={
            store.canShowReminders && !isDenied
              ? 'Scheduling didn’t work. Jotfold will try again.'
              : 'Notifications are off, so reminders won’t reach you.'
          }
          actionTitle="Open Settings"
          onPress={() => store.openNotificationSettings()}
        />
      )}
      {!store.canScheduleExactly && upcoming.length > 0 && (
        <Banner
          icon={AlarmClockOff}
          message="Exact alarms are off, so reminders may arrive late."
          actionTitle="Allow alarms"
          onPress={() => store.openAlarmSettings()}
        />
      )}
    </>
  );
}

export default observer(ReminderBanners);

const styles = StyleSheet.create({
  // The action wraps below the message where both do not fit in one row.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    borderRadius: radius.card,
  },
  content: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
  },
  message: {flex: 1, fontSize: 14, lineHeight: 19},
});

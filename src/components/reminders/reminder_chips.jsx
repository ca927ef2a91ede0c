import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {observer} from 'mobx-react-lite';
import {formatCount} from '../../utils/pluralize';
import {getReminderSummary} from '../../utils/reminder_labels';
import Chip from '../chip';
import {useStore} from '../hooks/use_store';
import {useNoteReminders} from './use_note_reminders';

const MAX_CHIP_COUNT = 2;

/** Shows the reminders that are still to come or have failed. */
function ReminderChips({draft, onPress}) {
  const {clock} = useStore();
  const reminders = useNoteReminders(draft).filter(
    ({state}) => state !== 'fired',
  );
  const shownCount = reminders.length > MAX_CHIP_COUNT ? 1 : MAX_CHIP_COUNT;
  const hiddenCount = reminders.length - shownCount;

  function renderChip(reminder) {
    const title = getReminderSummary(reminder, clock);
    const hasFailed = reminder.state === 'failed';
    return (
      <Chip
        key={reminder.id}
        icon={hasFailed ? BellOff : Bell}
        title={title}
        tone={hasFailed ? 'danger' : 'neutral'}
        label={`${hasFailed ? 'Failed reminder' : 'Reminder'}: ${title}`}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      {reminders.slice(0, shownCount).map(renderChip)}
      {hiddenCount > 0 && (
        <Chip
          icon={Bell}
          title={`${hiddenCount} more`}
          label={formatCount(hiddenCount, 'more reminder')}
          onPress={onPress}
        />
      )}
    </>
  );
}

export default observer(ReminderChips);

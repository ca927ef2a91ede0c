import Calendar from 'lucide-react-native/icons/calendar';
import {observer} from 'mobx-react-lite';
import {getDaysLeft, getDeadlineLabel} from '../../utils/deadline';
import Chip from '../chip';
import {useStore} from '../hooks/use_store';

function getTone(daysLeft) {
  if (daysLeft < 0) {
    return 'danger';
  }
  return daysLeft === 0 ? 'accent' : 'neutral';
}

function DeadlineChip({deadline, onPress}) {
  const {now} = useStore().clock;
  const title = getDeadlineLabel(deadline, now);
  return (
    <Chip
      icon={Calendar}
      title={title}
      label={`Deadline: ${title}`}
      tone={getTone(getDaysLeft(deadline, now))}
      onPress={onPress}
    />
  );
}

export default observer(DeadlineChip);

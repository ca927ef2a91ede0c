import dayjs from 'dayjs';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme';
import {formatTime} from '../../utils/dates';
import {formatFireAt} from '../../utils/recurrence';
import {getQuickChoices} from '../../utils/reminder_input';
import {REPEAT_LABELS} from '../../utils/reminder_labels';
import Card from '../card';
import {useServices, useStore} from '../hooks/use_store';
import SectionLabel from '../section_label';
import SegmentedControl from '../segmented_control';
import QuickChoices from '../sheets/quick_choices';
import Text from '../text';

const REPEAT_OPTIONS = Object.entries(REPEAT_LABELS).map(([value, title]) => ({
  value,
  title,
}));

function getTimeChoices(deadline, is24Hour) {
  return getQuickChoices(Date.now(), deadline).map(({title, date}) => ({
    title,
    detail: formatTime(date, is24Hour),
    value: formatFireAt(date),
  }));
}

/** Edits `input`, the `{date, repeat}` of a new reminder. */
function ReminderForm({deadline, input, onChange}) {
  const {DatePicker} = useServices();
  const {is24Hour} = useStore().clock;
  const dateProps = {
    value: input.date,
    onChange: date => onChange({...input, date}),
  };
  return (
    <View>
      <SectionLabel title="New reminder" />
      <QuickChoices
        choices={getTimeChoices(deadline, is24Hour)}
        value={formatFireAt(input.date)}
        onChange={fireAt => onChange({...input, date: dayjs(fireAt).toDate()})}
      />
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text style={styles.label}>When</Text>
          <View style={styles.row}>
            <DatePicker mode="date" label="Date" {...dateProps} />
            <DatePicker mode="time" label="Time" {...dateProps} />
          </View>
        </View>
        <SegmentedControl
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={input.repeat}
          onChange={repeat => onChange({...input, repeat})}
        />
      </Card>
    </View>
  );
}

export default observer(ReminderForm);

const styles = StyleSheet.create({
  card: {gap: 2, marginTop: 8, paddingHorizontal: GUTTER, paddingVertical: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    columnGap: 8,
  },
  label: {flexGrow: 1},
});

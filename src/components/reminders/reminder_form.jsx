import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme';
import {REPEAT_LABELS} from '../../utils/reminder_labels';
import Card from '../card';
import {useServices} from '../hooks/use_store';
import SectionLabel from '../section_label';
import SegmentedControl from '../segmented_control';
import Text from '../text';
import QuickChoices from './quick_choices';

const REPEAT_OPTIONS = Object.entries(REPEAT_LABELS).map(([value, title]) => ({
  value,
  title,
}));

/** Edits `input`, the `{date, repeat}` of a new reminder. */
export default function ReminderForm({deadline, input, onChange}) {
  const {DatePicker} = useServices();
  const dateProps = {
    value: input.date,
    onChange: date => onChange({...input, date}),
  };
  return (
    <View>
      <SectionLabel title="New reminder" />
      <QuickChoices deadline={deadline} {...dateProps} />
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text style={styles.label}>When</Text>
          <DatePicker mode="date" label="Date" {...dateProps} />
          <DatePicker mode="time" label="Time" {...dateProps} />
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

const styles = StyleSheet.create({
  card: {gap: 2, marginTop: 8, paddingHorizontal: GUTTER, paddingVertical: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  label: {flexGrow: 1},
});

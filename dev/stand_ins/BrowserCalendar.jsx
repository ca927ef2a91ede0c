import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import IconButton from '../../src/components/icon_button';
import Text from '../../src/components/text';
import Touchable from '../../src/components/touchable';
import {createStyles} from '../../src/theme';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Stands for iOS's inline calendar. */
export default function BrowserCalendar({value, onChange}) {
  const styles = useStyles();
  const [month, setMonth] = useState(() => dayjs(value).date(1));
  const blankCount = (month.day() + 6) % 7;

  function renderDay(_, index) {
    const day = month.date(index + 1);
    const isSelected = day.isSame(value, 'day');
    return (
      <Touchable
        key={index}
        aria-label={day.format('D MMMM YYYY')}
        onPress={() => onChange(day.toDate())}
        style={styles.cell}>
        <View style={[styles.day, isSelected && styles.selectedDay]}>
          <Text
            color={isSelected ? 'accentText' : 'text'}
            weight={isSelected && 'semibold'}>
            {day.date()}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Text variant="headline" style={styles.month}>
          {month.format('MMMM YYYY')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <View key={weekday} style={styles.cell}>
            <Text variant="caption" color="secondaryText">
              {weekday}
            </Text>
          </View>
        ))}
        <View style={{width: `${blankCount * 14.28}%`}} />
        {Array.from({length: month.daysInMonth()}, renderDay)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  calendar: {padding: 6},
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: 10},
  month: {flex: 1},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '14.28%', alignItems: 'center', paddingVertical: 2},
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
  },
  selectedDay: {backgroundColor: colors.accentTint},
}));

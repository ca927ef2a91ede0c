import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import {Platform, StyleSheet} from 'react-native';
import OptionCell from '../components/cells/option_cell';
import DateButton from '../components/date_button';
import {useStore} from '../components/hooks/use_store';
import Icon from '../components/icon';
import {useTheme} from '../theme';

/**
 * Picks the date or the time of `value`. `mode` is 'date' or 'time' for a
 * compact control, or 'calendar' for a month, which Android shows in a dialog.
 */
export default function DatePicker({
  mode,
  label,
  value,
  minimumDate,
  onChange,
}) {
  const {colors, scheme} = useTheme();
  const {clock} = useStore();
  const isCalendar = mode === 'calendar';
  const pickerProps = {
    mode: isCalendar ? 'date' : mode,
    value,
    minimumDate,
    onValueChange: (event, date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        accentColor={colors.accentText}
        display={isCalendar ? 'inline' : 'compact'}
        themeVariant={scheme}
        style={isCalendar && styles.calendar}
      />
    );
  }

  const openDialog = () =>
    DateTimePickerAndroid.open({...pickerProps, is24Hour: clock.is24Hour});
  return isCalendar ? (
    <OptionCell
      leading={<Icon icon={Calendar} color="secondaryText" />}
      title={label}
      onPress={openDialog}
    />
  ) : (
    <DateButton mode={mode} label={label} value={value} onPress={openDialog} />
  );
}

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});

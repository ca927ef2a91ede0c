import dayjs from 'dayjs';
import DateButton from '../../src/components/date_button';
import BrowserCalendar from './BrowserCalendar';

/** Stands for the native picker: an invisible input over the app's date button. */
export default function BrowserDatePicker({
  mode,
  label,
  value,
  minimumDate,
  onChange,
}) {
  if (mode === 'calendar') {
    return <BrowserCalendar value={value} onChange={onChange} />;
  }

  const parts = {
    date: dayjs(value).format('YYYY-MM-DD'),
    time: dayjs(value).format('HH:mm'),
  };

  function handleChange({target}) {
    if (target.value !== '') {
      const {date, time} = {...parts, [mode]: target.value};
      onChange(new Date(`${date}T${time}`));
    }
  }

  return (
    <div className="date-picker">
      <div inert>
        <DateButton aria-hidden mode={mode} label={label} value={value} />
      </div>
      <input
        type={mode}
        aria-label={label}
        value={parts[mode]}
        min={
          mode === 'date' && minimumDate
            ? dayjs(minimumDate).format('YYYY-MM-DD')
            : undefined
        }
        onChange={handleChange}
        onClick={event => event.target.showPicker()}
      />
    </div>
  );
}

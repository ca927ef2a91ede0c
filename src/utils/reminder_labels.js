import dayjs from 'dayjs';
import {formatDate, formatDateTime, formatTime} from './dates';
import {getNextOccurrence, getOccurrence} from './recurrence';

export const REPEAT_LABELS = {
  none: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

export const REPEAT_DESCRIPTIONS = {
  none: 'Once',
  daily: 'Every day',
  weekly: 'Every week',
  monthly: 'Every month',
  yearly: 'Every year',
};

/** Returns "Mon 11 Jan, 09:00". */
export function formatOccurrence(date, {now, is24Hour}) {
  const weekday = dayjs(date).format('ddd');
  return `${weekday} ${formatDate(date, now)}, ${formatTime(date, is24Hour)}`;
}

/** Returns "Tomorrow, 09:00" or "Weekly, Mon 09:00" for the occurrence at `date`. */
export function getReminderSummary({repeat, date}, clock) {
  if (repeat === 'none') {
    return formatDateTime(date, clock);
  }
  const day = {
    daily: '',
    weekly: `${dayjs(date).format('ddd')} `,
    monthly: `${formatDate(date, date)} `,
    yearly: `${formatDate(date, date)} `,
  }[repeat];
  return `${REPEAT_LABELS[repeat]}, ${day}${formatTime(date, clock.is24Hour)}`;
}

/** Returns "Starts Mon 11 Jan, 09:00" for a repeat whose `fireAt` has passed, or null. */
export function getStartHint(reminder, now, clock) {
  if (reminder.repeat === 'none' || getOccurrence(reminder, 0) > now) {
    return null;
  }
  return `Starts ${formatOccurrence(getNextOccurrence(reminder, now), clock)}`;
}

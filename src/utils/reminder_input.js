import dayjs from 'dayjs';
import {getNextOccurrence} from './recurrence';

export const MAX_REMINDERS_PER_NOTE = 10;

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;

/** Returns why `reminder` cannot join `reminderCount` others, or null. */
export function getReminderError(reminder, reminderCount, now) {
  if (reminderCount >= MAX_REMINDERS_PER_NOTE) {
    return `A note can have up to ${MAX_REMINDERS_PER_NOTE} reminders. Delete one to add another.`;
  }
  if (getNextOccurrence(reminder, now) === null) {
    return 'That time has passed. Choose a later time, or make it repeat.';
  }
  return null;
}

/** Returns the `{label, date}` shortcuts that are still later than `now`. */
export function getQuickChoices(now, deadline) {
  const today = dayjs(now).startOf('day');
  const choices = [
    {label: 'In an hour', time: dayjs(now).add(1, 'hour')},
    {label: 'This evening', time: today.hour(EVENING_HOUR)},
    {label: 'Tomorrow morning', time: today.add(1, 'day').hour(MORNING_HOUR)},
  ];
  if (deadline) {
    choices.push({
      label: 'Deadline morning',
      time: dayjs(deadline).hour(MORNING_HOUR),
    });
  }
  return choices
    .filter(({time}) => time.isAfter(now))
    .map(({label, time}) => ({label, date: time.toDate()}));
}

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
    return 'That time has passed. Choose a later time.';
  }
  return null;
}

/** Returns the `{title, date}` shortcuts that are still later than `now`. */
export function getQuickChoices(now, deadline) {
  const today = dayjs(now).startOf('day');
  const choices = [
    {title: 'In an hour', time: dayjs(now).add(1, 'hour')},
    {title: 'This evening', time: today.hour(EVENING_HOUR)},
    {title: 'Tomorrow', time: today.add(1, 'day').hour(MORNING_HOUR)},
  ];
  if (deadline) {
    choices.push({
      title: 'Deadline',
      time: dayjs(deadline).hour(MORNING_HOUR),
    });
  }
  return choices
    .filter(({time}) => time.isAfter(now))
    .map(({title, time}) => ({title, date: time.toDate()}));
}

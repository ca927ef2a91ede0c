import dayjs from 'dayjs';
import {DAY_MS} from './durations';

export const REPEAT_INTERVALS = {
  daily: {days: 1, months: 0},
  weekly: {days: 7, months: 0},
  monthly: {days: 0, months: 1},
  yearly: {days: 0, months: 12},
};

/** Returns the local wall-clock time of `date` as YYYY-MM-DDTHH:mm. */
export function formatFireAt(date) {
  return dayjs(date).format('YYYY-MM-DDTHH:mm');
}

function getDaysInMonth(year, monthIndex) {
  return new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
}

/**
 * Returns the occurrence that is `index` intervals after `fireAt`. The Date
 * constructor moves a time that daylight saving skips forward by the gap, and
 * resolves a repeated time to its first instant.
 */
export function getOccurrence({fireAt, repeat}, index) {
  const [year, month, day, hour, minute] = fireAt.split(/[-T:]/).map(Number);
  const {days, months} = REPEAT_INTERVALS[repeat] ?? {days: 0, months: 0};
  const monthIndex = month - 1 + months * index;
  const dayOfMonth = Math.min(day, getDaysInMonth(year, monthIndex));
  return new Date(year, monthIndex, dayOfMonth + days * index, hour, minute);
}

/** Returns up to `occurrenceCount` occurrences later than `now`, in order. */
export function getNextOccurrences(reminder, now, occurrenceCount) {
  const start = getOccurrence(reminder, 0);
  if (reminder.repeat === 'none') {
    return start > now ? [start].slice(0, occurrenceCount) : [];
  }
  const {days, months} = REPEAT_INTERVALS[reminder.repeat];
  const longestInterval = (days + months * 31) * DAY_MS;
  // A lower bound, so that an old reminder is not iterated from its start.
  let index = Math.max(0, Math.floor((now - start) / longestInterval) - 1);
  const occurrences = [];
  while (occurrences.length < occurrenceCount) {
    const occurrence = getOccurrence(reminder, index);
    if (occurrence > (occurrences.at(-1) ?? now)) {
      occurrences.push(occurrence);
    }
    index += 1;
  }
  return occurrences;
}

/** Returns the first occurrence later than `now`, or null if there is none. */
export function getNextOccurrence(reminder, now) {
  return getNextOccurrences(reminder, now, 1)[0] ?? null;
}

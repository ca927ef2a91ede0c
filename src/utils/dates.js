import dayjs from 'dayjs';
import {getDaysLeft, toDeadline} from './deadline';

const RELATIVE_DAY_NAMES = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** Returns the current instant in its stored form. */
export function getTimestamp() {
  return new Date().toISOString();
}

export function formatTime(date, is24Hour) {
  return dayjs(date).format(is24Hour ? 'HH:mm' : 'h:mm A');
}

/** Returns "8 Jan", with the year when it differs from that of `now`. */
export function formatDate(date, now) {
  const isSameYear = dayjs(date).year() === dayjs(now).year();
  return dayjs(date).format(isSameYear ? 'D MMM' : 'D MMM YYYY');
}

function getRelativeDayName(date, now) {
  return RELATIVE_DAY_NAMES[getDaysLeft(toDeadline(date), now)];
}

/** Returns "Today, 09:12" or "8 Jan, 16:40". */
export function formatDateTime(date, {now, is24Hour}) {
  const day = getRelativeDayName(date, now) ?? formatDate(date, now);
  return `${day}, ${formatTime(date, is24Hour)}`;
}

/** Returns "Edited today, 09:12" or "Edited 8 Jan, 16:40". */
export function formatEditedTime(date, {now, is24Hour}) {
  const day =
    getRelativeDayName(date, now)?.toLowerCase() ?? formatDate(date, now);
  return `Edited ${day}, ${formatTime(date, is24Hour)}`;
}

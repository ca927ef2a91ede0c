import dayjs from 'dayjs';
import {MINUTE_MS} from './durations';
import {
  formatFireAt,
  getNextOccurrence,
  getNextOccurrences,
  getOccurrence,
} from './recurrence';

/** Notifee's limit on Android; iOS keeps 64. */
export const MAX_PENDING_REQUESTS = 50;

const NATIVE_REPEATS = ['daily', 'weekly'];

// The number of occurrences that are scheduled without a native repeat.
const LOOKAHEAD_COUNTS = {
  none: 1,
  daily: 35,
  weekly: 12,
  monthly: 12,
  yearly: 3,
};

function compareTimestamps(first, second) {
  return first.timestamp - second.timestamp;
}

// The id names the occurrence: Android re-arms a repeat after it reports the
// delivery, which would overwrite a replacement that had the same id.
function createReminderRequest(reminder, date, repeat) {
  return {
    id: `reminder:${reminder.id}:${date.getTime()}`,
    kind: 'reminder',
    timestamp: date.getTime(),
    repeat,
    reminderId: reminder.id,
    noteId: reminder.noteId,
    title: reminder.title,
    body: reminder.snippet,
  };
}

function createBadgeRequest({date, badgeCount}) {
  return {
    id: `badge:${date}`,
    kind: 'badge',
    timestamp: dayjs(date).valueOf(),
    repeat: 'none',
    badgeCount,
  };
}

function createRefillRequest(timestamp) {
  return {
    id: `refill:${timestamp}`,
    kind: 'refill',
    timestamp,
    repeat: 'none',
    title: 'Open Jotfold to keep reminders coming',
    body: 'You have more reminders than your phone can hold at once.',
  };
}

function canRepeatNatively(reminder, {now, repeatIgnoresStartDate}) {
  if (!NATIVE_REPEATS.includes(reminder.repeat)) {
    return false;
  }
  return !repeatIgnoresStartDate || getOccurrence(reminder, -1) <= now;
}

// A repeat that ignores its start date copies the time of day from its
// timestamp, so an occurrence that daylight saving has moved cannot define it.
function getRepeatStart(reminder, nextOccurrence) {
  const isMoved =
    formatFireAt(nextOccurrence).slice(-5) !== reminder.fireAt.slice(-5);
  return isMoved ? getNextOccurrence(reminder, nextOccurrence) : nextOccurrence;
}

function createNextRequest(reminder, nextOccurrence, options) {
  if (!canRepeatNatively(reminder, options)) {
    return createReminderRequest(reminder, nextOccurrence, 'none');
  }
  const start = options.repeatIgnoresStartDate
    ? getRepeatStart(reminder, nextOccurrence)
    : nextOccurrence;
  return createReminderRequest(reminder, start, reminder.repeat);
}

function createLaterRequests(reminder, options) {
  if (canRepeatNatively(reminder, options)) {
    return [];
  }
  return getNextOccurrences(
    reminder,
    options.now,
    LOOKAHEAD_COUNTS[reminder.repeat],
  )
    .slice(1)
    .map(date => createReminderRequest(reminder, date, 'none'));
}

function planOverflow(nextRequests, capacity) {
  if (capacity === 0) {
    return [];
  }
  const requests = nextRequests.slice(0, capacity - 1);
  const firstOmittedTime = nextRequests[capacity - 1].timestamp;
  const lastIncludedTime = requests.at(-1)?.timestamp ?? firstOmittedTime;
  return [
    ...requests,
    createRefillRequest(
      Math.min(lastIncludedTime + MINUTE_MS, firstOmittedTime),
    ),
  ];
}

/**
 * Returns the requests to have pending beside `heldRequests`, in order of
 * priority: each reminder's next occurrence, soonest first, then badge updates
 * and later occurrences, soonest first.
 *
 * `reminders` are `{id, noteId, fireAt, repeat, title, snippet}` rows, and
 * `badgeUpdates` are `{date, badgeCount}` for dates after today.
 */
export function planNotifications({
  reminders,
  badgeUpdates = [],
  heldRequests = [],
  now,
  repeatIgnoresStartDate,
}) {
  const options = {now, repeatIgnoresStartDate};
  const capacity = Math.max(0, MAX_PENDING_REQUESTS - heldRequests.length);
  // A held repeat continues by itself, so a second request would duplicate it.
  const repeatingReminderIds = new Set(
    heldRequests
      .filter(request => request.repeat !== 'none')
      .map(request => request.reminderId),
  );
  const upcoming = reminders
    .filter(reminder => !repeatingReminderIds.has(reminder.id))
    .map(reminder => ({reminder, date: getNextOccurrence(reminder, now)}))
    .filter(({date}) => date !== null)
    .sort((first, second) => first.date - second.date);
  const nextRequests = upcoming
    .slice(0, capacity + 1)
    .map(({reminder, date}) => createNextRequest(reminder, date, options));
  if (nextRequests.length > capacity) {
    return planOverflow(nextRequests, capacity);
  }
  const laterRequests = [
    ...badgeUpdates.map(createBadgeRequest),
    ...upcoming.flatMap(({reminder}) => createLaterRequests(reminder, options)),
  ].sort(compareTimestamps);
  return [...nextRequests, ...laterRequests].slice(0, capacity);
}

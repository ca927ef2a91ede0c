import {DAY_MS} from './durations';
import {getNextOccurrence, REPEAT_INTERVALS} from './recurrence';

// Notifee lists a repeat with its first timestamp, however often it has fired.
// Android adds a fixed interval to it, which can differ from the reminder's
// wall-clock occurrence after a daylight saving change.
function isRepeatDue(request, reminder, now, maxDeliveryDelay) {
  if (request.timestamp > now) {
    return false;
  }
  const interval = REPEAT_INTERVALS[request.repeat].days * DAY_MS;
  return (
    (now - request.timestamp) % interval < maxDeliveryDelay ||
    getNextOccurrence(reminder, now - maxDeliveryDelay) <= now
  );
}

// After travel to the east, the wall-clock time passes before the timestamp.
function isSingleRequestDue(request, reminder, now, maxDeliveryDelay) {
  const hasPassed =
    request.timestamp <= now || getNextOccurrence(reminder, now) === null;
  return hasPassed && now - request.timestamp < maxDeliveryDelay;
}

/**
 * Returns the `pendingRequests` that must be neither cancelled nor replaced:
 * those of existing `reminders` that became due less than `maxDeliveryDelay`
 * milliseconds ago and are not among `deliveredIds`.
 */
export function getHeldRequests({
  pendingRequests,
  reminders,
  deliveredIds,
  now,
  maxDeliveryDelay,
}) {
  const remindersById = new Map(
    reminders.map(reminder => [reminder.id, reminder]),
  );
  return pendingRequests.filter(request => {
    const reminder = remindersById.get(request.reminderId);
    if (!reminder || deliveredIds.has(request.id)) {
      return false;
    }
    const isDue = request.repeat === 'none' ? isSingleRequestDue : isRepeatDue;
    return isDue(request, reminder, now, maxDeliveryDelay);
  });
}

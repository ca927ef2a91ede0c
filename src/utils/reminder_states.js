import {getNextOccurrence} from './recurrence';

function getState(reminder, request, outcome, now) {
  const {canShowReminders, failedRequests, undeliveredIds} = outcome;
  const hasFailed =
    !canShowReminders ||
    failedRequests.some(({reminderId}) => reminderId === reminder.id);
  if (hasFailed) {
    return 'failed';
  }
  // A reminder beyond the request limit has no request until a later refill.
  if (request || getNextOccurrence(reminder, now)) {
    return 'scheduled';
  }
  const wasDelivered =
    reminder.osNotificationId !== null &&
    !undeliveredIds.has(reminder.osNotificationId);
  return wasDelivered ? 'fired' : 'failed';
}

/**
 * Returns `{id, state, osNotificationId}` for each of `reminders` whose stored
 * values differ from the `outcome` of a sync:
 *
 * - `pendingRequests`: what the scheduler holds now
 * - `failedRequests`: what it rejected
 * - `undeliveredIds`: requests that were cancelled before their delivery
 * - `canShowReminders`: whether the system shows reminders at all
 */
export function getReminderStateUpdates(reminders, outcome, now) {
  // Latest first, so that each reminder's soonest request is the last one set.
  const nextRequests = new Map(
    [...outcome.pendingRequests]
      .sort((first, second) => second.timestamp - first.timestamp)
      .map(request => [request.reminderId, request]),
  );
  return reminders.flatMap(reminder => {
    const request = nextRequests.get(reminder.id);
    const state = getState(reminder, request, outcome, now);
    const osNotificationId = request?.id ?? null;
    const isUnchanged =
      state === reminder.state &&
      osNotificationId === reminder.osNotificationId;
    return isUnchanged ? [] : [{id: reminder.id, state, osNotificationId}];
  });
}

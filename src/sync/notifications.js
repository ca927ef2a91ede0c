import {
  buildReminderStateUpdate,
  listActiveReminders,
} from '../database/reminders';
import {getHeldRequests} from '../utils/held_requests';
import {planNotifications} from '../utils/notification_plan';
import {getNextOccurrence} from '../utils/recurrence';
import {getReminderStateUpdates} from '../utils/reminder_states';

async function readSnapshot(scheduler) {
  return {
    permissions: await scheduler.getPermissions(),
    pendingRequests: await scheduler.listScheduled(),
  };
}

function mapById(requests) {
  return new Map(requests.map(request => [request.id, request]));
}

function isSameRequest(expected, pending) {
  return Object.keys(expected).every(key => expected[key] === pending?.[key]);
}

/** Returns the operations that make `snapshot` match the plan. */
function getChanges(scheduler, {permissions, pendingRequests}, input) {
  const now = Date.now();
  const reminders = permissions.canShowReminders ? input.reminders : [];
  const heldRequests = getHeldRequests({
    pendingRequests,
    reminders,
    deliveredIds: input.deliveredIds,
    now,
    maxDeliveryDelay: scheduler.maxDeliveryDelay,
  });
  const plannedRequests = planNotifications({
    reminders,
    badgeUpdates: permissions.canNotify ? input.badgeUpdates : [],
    heldRequests,
    now,
    repeatIgnoresStartDate: scheduler.repeatIgnoresStartDate,
  }).map(request => ({...request, isExact: permissions.canScheduleExactly}));

  const pendingById = mapById(pendingRequests);
  const expectedById = mapById([...heldRequests, ...plannedRequests]);
  return {
    idsToCancel: [...pendingById.keys()].filter(id => !expectedById.has(id)),
    requestsToSchedule: plannedRequests.filter(
      request =>
        input.shouldRecreate ||
        !isSameRequest(request, pendingById.get(request.id)),
    ),
  };
}

function hasNoChanges({idsToCancel, requestsToSchedule}) {
  return idsToCancel.length === 0 && requestsToSchedule.length === 0;
}

// Cancels first, to stay within the limit. One rejected request does not stop
// the others.
async function applyChanges(scheduler, snapshot, changes) {
  const pendingById = mapById(snapshot.pendingRequests);
  for (const id of changes.idsToCancel) {
    await scheduler.cancel(id);
    pendingById.delete(id);
  }
  const failedRequests = [];
  for (const request of changes.requestsToSchedule) {
    try {
      await scheduler.schedule(request);
      pendingById.set(request.id, request);
    } catch {
      failedRequests.push(request);
    }
  }
  return {pendingRequests: [...pendingById.values()], failedRequests};
}

async function updateScheduler(scheduler, cachedSnapshot, input) {
  const isCacheCurrent =
    cachedSnapshot !== null &&
    hasNoChanges(getChanges(scheduler, cachedSnapshot, input));
  if (isCacheCurrent) {
    return {...cachedSnapshot, failedRequests: [], cancelledIds: []};
  }
  const snapshot = await readSnapshot(scheduler);
  const changes = getChanges(scheduler, snapshot, input);
  const result = await applyChanges(scheduler, snapshot, changes);
  // A request that became due after planning is rejected as past, and the next
  // plan replaces it with the following occurrence.
  if (result.failedRequests.some(({timestamp}) => timestamp <= Date.now())) {
    return updateScheduler(scheduler, null, input);
  }
  return {
    ...result,
    permissions: snapshot.permissions,
    cancelledIds: changes.idsToCancel,
  };
}

function getUpdatesAfterError(reminders) {
  return reminders
    .filter(({state}) => state !== 'failed')
    .filter(reminder => getNextOccurrence(reminder, Date.now()))
    .map(reminder => ({...reminder, state: 'failed'}));
}

function getUpdatesAfterSuccess(reminders, result, deliveredIds) {
  const outcome = {
    pendingRequests: result.pendingRequests,
    failedRequests: result.failedRequests,
    undeliveredIds: new Set(
      result.cancelledIds.filter(id => !deliveredIds.has(id)),
    ),
    canShowReminders: result.permissions.canShowReminders,
  };
  return getReminderStateUpdates(reminders, outcome, Date.now());
}

/**
 * Makes the pending requests match the stored reminders and `badgeUpdates`,
 * and stores each reminder's state.
 *
 * `cachedSnapshot` is the `snapshot` of the previous run, or null. While it
 * matches the plan, the scheduler is not called. `deliveredIds` are the
 * requests whose delivery was reported since that run. `shouldRecreate`
 * schedules unchanged requests again, because Android lists lost alarms too.
 *
 * The returned `snapshot` is null after a scheduler error.
 */
export async function syncNotifications(
  {database, reminderScheduler},
  {badgeUpdates, cachedSnapshot, deliveredIds, shouldRecreate},
) {
  const reminders = await listActiveReminders(database);
  const result = await updateScheduler(reminderScheduler, cachedSnapshot, {
    reminders,
    badgeUpdates,
    deliveredIds,
    shouldRecreate,
  }).catch(() => null);
  const updates = result
    ? getUpdatesAfterSuccess(reminders, result, deliveredIds)
    : getUpdatesAfterError(reminders);
  if (updates.length > 0) {
    await database.executeBatch(updates.map(buildReminderStateUpdate));
  }
  return {
    snapshot: result && {
      permissions: result.permissions,
      pendingRequests: result.pendingRequests,
    },
    hasUpdatedReminders: updates.length > 0,
  };
}

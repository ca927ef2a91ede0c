import {
  buildAppliedBadgeCountUpdate,
  countDueNotes,
  getAppliedBadgeCount,
  listUpcomingDeadlines,
} from '../database/badge';
import {getBadgeSetting} from '../database/settings';
import {toDeadline} from '../utils/deadline';
import {MAX_PENDING_REQUESTS} from '../utils/notification_plan';

/**
 * Returns the number of due badge notes, the count that the icon should show,
 * and `{date, badgeCount}` for each later date on which that count changes.
 */
export async function getBadgeSchedule(database, now) {
  const today = toDeadline(now);
  const dueNoteCount = await countDueNotes(database, today);
  if (!(await getBadgeSetting(database))) {
    return {dueNoteCount, badgeCount: 0, badgeUpdates: []};
  }
  const deadlines = await listUpcomingDeadlines(
    database,
    today,
    MAX_PENDING_REQUESTS,
  );
  let runningCount = dueNoteCount;
  const badgeUpdates = deadlines.map(({deadline, noteCount}) => {
    runningCount += noteCount;
    return {date: deadline, badgeCount: runningCount};
  });
  return {dueNoteCount, badgeCount: dueNoteCount, badgeUpdates};
}

/**
 * Shows `badgeCount` on the icon. An unchanged count is applied again only with
 * `shouldReapply`, and never where that would repost a notification.
 */
export async function syncBadge(
  {database, reminderScheduler},
  {badgeCount, shouldReapply},
) {
  const hasChanged = badgeCount !== (await getAppliedBadgeCount(database));
  if (hasChanged || (shouldReapply && !reminderScheduler.isBadgeNotification)) {
    await reminderScheduler.setBadge(badgeCount);
  }
  if (hasChanged) {
    await database.executeBatch([buildAppliedBadgeCountUpdate(badgeCount)]);
  }
}

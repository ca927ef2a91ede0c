import {buildSettingUpdate, getSetting} from './settings';

/** Counts the badge notes whose deadline is `date` (YYYY-MM-DD) or earlier. */
export async function countDueNotes(database, date) {
  const [{noteCount}] = await database.executeQuery(
    'SELECT count(*) AS noteCount FROM notes WHERE badgeEnabled = 1 AND deadline <= ?',
    [date],
  );
  return noteCount;
}

/** Returns `{deadline, noteCount}` for the first badge deadlines after `date`. */
export function listUpcomingDeadlines(database, date, limit) {
  return database.executeQuery(
    `SELECT deadline, count(*) AS noteCount FROM notes
     WHERE badgeEnabled = 1 AND deadline > ?
     GROUP BY deadline ORDER BY deadline LIMIT ?`,
    [date, limit],
  );
}

/** Returns the count that was last passed to the scheduler's `setBadge`. */
export function getAppliedBadgeCount(database) {
  return getSetting(database, 'appliedBadgeCount', 0);
}

export function buildAppliedBadgeCountUpdate(badgeCount) {
  return buildSettingUpdate('appliedBadgeCount', badgeCount);
}

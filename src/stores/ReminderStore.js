import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {getBadgeSchedule, syncBadge} from '../sync/badge';
import {syncNotifications} from '../sync/notifications';
import {getNoteLink} from '../utils/deep_links';
import {createSerialRunner} from '../utils/serial_runner';

const PERMISSION_KEY = 'notificationPermission';

// One press can arrive as a foreground, a background and an initial event.
const DUPLICATE_PRESS_INTERVAL_MS = 60 * 1000;

const ReminderStore = types
  .model('ReminderStore', {
    permission: types.optional(
      types.enumeration(['unknown', 'granted', 'denied']),
      'unknown',
    ),
    canShowReminders: true,
    canScheduleExactly: true,
    /** The number of due badge notes, also while the badge is switched off. */
    badgeCount: 0,
    /** Increases whenever a sync changes the stored state of a reminder. */
    revision: 0,
  })
  .actions(self => ({
    setProperties(properties) {
      Object.assign(self, properties);
    },
  }))
  .actions(self => {
    const {database, preferences, reminderScheduler, toast} = getEnv(self);
    const services = {database, reminderScheduler};
    let snapshot = null;
    let deliveredIds = new Set();
    let lastPress = null;

    // Android reports a denial before the first prompt, so only a prompt or an
    // earlier answer turns a missing permission into 'denied'.
    async function updatePermission(canNotify, {hasPrompted}) {
      const stored = (await preferences.getItem(PERMISSION_KEY)) ?? 'unknown';
      const missingPermission =
        hasPrompted || stored !== 'unknown' ? 'denied' : stored;
      const permission = canNotify ? 'granted' : missingPermission;
      self.setProperties({permission});
      if (permission !== stored) {
        // After a failed write the values still differ, so a later sync retries.
        await preferences.setItem(PERMISSION_KEY, permission).catch(() => {});
      }
    }

    async function runSync(triggers) {
      // Only this app's writes precede a commit; the system may have changed
      // requests and permissions before any other trigger.
      const isCommitOnly = triggers.size === 1 && triggers.has('commit');
      const cachedSnapshot = isCommitOnly ? snapshot : null;
      const reportedIds = deliveredIds;
      deliveredIds = new Set();
      snapshot = null;

      const badge = await getBadgeSchedule(database, Date.now());
      self.setProperties({badgeCount: badge.dueNoteCount});
      const result = await syncNotifications(services, {
        badgeUpdates: badge.badgeUpdates,
        cachedSnapshot,
        deliveredIds: reportedIds,
        shouldRecreate: triggers.has('launch'),
      });
      snapshot = result.snapshot;
      if (result.hasUpdatedReminders) {
        self.setProperties({revision: self.revision + 1});
      }
      if (snapshot === null) {
        return;
      }

      const {canNotify, canShowReminders, canScheduleExactly} =
        snapshot.permissions;
      self.setProperties({canShowReminders, canScheduleExactly});
      await syncBadge(services, {
        badgeCount: canNotify ? badge.badgeCount : 0,
        shouldReapply: canNotify && !cachedSnapshot,
      });
      if (!cachedSnapshot) {
        await updatePermission(canNotify, {hasPrompted: false});
      }
    }

    const requestSync = createSerialRunner(runSync);

    function openPressedNote({id, noteId}) {
      const isDuplicate =
        lastPress?.id === id &&
        Math.abs(Date.now() - lastPress.time) < DUPLICATE_PRESS_INTERVAL_MS;
      if (noteId && !isDuplicate) {
        lastPress = {id, time: Date.now()};
        getRoot(self).openLink(getNoteLink(noteId));
      }
    }

    async function handleEvent({type, request}) {
      if (!(await getRoot(self).start())) {
        return;
      }
      if (type === 'pressed') {
        openPressedNote(request);
      }
      if (request) {
        deliveredIds.add(request.id);
      }
      await self.sync('event');
    }

    async function promptForPermission() {
      let {canNotify} = await reminderScheduler.getPermissions();
      if (!canNotify) {
        canNotify = await reminderScheduler.requestPermission();
      }
      await updatePermission(canNotify, {hasPrompted: true});
      return canNotify;
    }

    function reportSettingsFailure() {
      toast.show('Couldn’t open Settings');
    }

    return {
      /** Never rejects: the next run reconciles whatever a failed one left. */
      sync(trigger) {
        return requestSync(trigger).catch(() => {});
      },

      subscribeToEvents() {
        reminderScheduler.subscribe(handleEvent);
      },

      /** Resolves with whether notifications are allowed. */
      requestPermission: flow(function* () {
        const isGranted = yield promptForPermission().catch(() => false);
        yield self.sync('permission');
        return isGranted;
      }),

      openNotificationSettings() {
        return reminderScheduler
          .openNotificationSettings()
          .catch(reportSettingsFailure);
      },

      openAlarmSettings() {
        return reminderScheduler
          .openAlarmSettings()
          .catch(reportSettingsFailure);
      },
    };
  });

export default ReminderStore;

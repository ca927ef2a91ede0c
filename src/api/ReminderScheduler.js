import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import tokens from '../theme/tokens.json';
import {MINUTE_MS} from '../utils/durations';
import {formatCount} from '../utils/pluralize';

const BADGE_NOTIFICATION_ID = 'badge';

const REMINDER_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
  badge: false,
};

const BADGE_CHANNEL = {
  id: 'badge',
  name: 'Icon badge',
  description: 'Shows the number of notes that are due.',
  importance: AndroidImportance.LOW,
  lights: false,
  vibration: false,
};

const ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: tokens.light.accent,
  pressAction: {id: 'default'},
};

const REPEAT_FREQUENCIES = {
  none: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

// TRIGGER_NOTIFICATION_CREATED is left out: each sync would start another.
const EVENT_TYPES = {
  [EventType.DELIVERED]: 'delivered',
  [EventType.PRESS]: 'pressed',
  [EventType.DISMISSED]: 'dismissed',
  [EventType.APP_BLOCKED]: 'permissionChanged',
  [EventType.CHANNEL_BLOCKED]: 'permissionChanged',
};

function escapeHtml(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function createIosContent({kind, title, body, badgeCount, noteId}) {
  if (kind === 'badge') {
    const foregroundPresentationOptions = {
      badge: true,
      alert: false,
      banner: false,
      list: false,
      sound: false,
    };
    return {ios: {badgeCount, foregroundPresentationOptions}};
  }
  return {title, body, ios: {sound: 'default', threadId: noteId ?? kind}};
}

function createAndroidContent({kind, title, body, badgeCount}) {
  if (kind === 'badge') {
    return {
      title: `${formatCount(badgeCount, 'note')} due`,
      android: {
        ...ANDROID_OPTIONS,
        channelId: BADGE_CHANNEL.id,
        badgeCount,
        autoCancel: false,
        importance: BADGE_CHANNEL.importance,
      },
    };
  }
  // Android parses the title and the body as HTML.
  return {
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      ...ANDROID_OPTIONS,
      channelId: REMINDER_CHANNEL.id,
      category: AndroidCategory.REMINDER,
      showTimestamp: true,
      // Android 7 has no channels and reads these two instead.
      importance: REMINDER_CHANNEL.importance,
      sound: REMINDER_CHANNEL.sound,
    },
  };
}

function createAlarmOptions({isExact}) {
  // Without the permission, Notifee silently schedules no exact alarm.
  return {
    type: isExact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  };
}

function parseRequest(notification) {
  const json = notification?.data?.request;
  return json ? JSON.parse(json) : null;
}

function isAuthorized({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/**
 * Local notifications and the icon badge, on Notifee. A request is an object
 * from `planNotifications` with `isExact`; it is stored in its notification's
 * data and comes back unchanged from `listScheduled` and in events.
 */
export default class ReminderScheduler {
  #isAndroid = Platform.OS === 'android';

  /** Milliseconds after its timestamp in which a request may still arrive. */
  maxDeliveryDelay = this.#isAndroid ? 120 * MINUTE_MS : MINUTE_MS;
  repeatIgnoresStartDate = !this.#isAndroid;
  isBadgeNotification = this.#isAndroid;

  async getPermissions() {
    const settings = await notifee.getNotificationSettings();
    const canNotify = isAuthorized(settings);
    return {
      canNotify,
      canShowReminders:
        canNotify && !(await notifee.isChannelBlocked(REMINDER_CHANNEL.id)),
      canScheduleExactly:
        settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  }

  async requestPermission() {
    return isAuthorized(await notifee.requestPermission());
  }

  /** Replaces a pending request that has the same id. */
  async schedule(request) {
    const createContent = this.#isAndroid
      ? createAndroidContent
      : createIosContent;
    await notifee.createChannels([REMINDER_CHANNEL, BADGE_CHANNEL]);
    await notifee.createTriggerNotification(
      {
        id: request.id,
        data: {request: JSON.stringify(request)},
        ...createContent(request),
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: request.timestamp,
        repeatFrequency: REPEAT_FREQUENCIES[request.repeat],
        ...(this.#isAndroid && {alarmManager: createAlarmOptions(request)}),
      },
    );
  }

  /** Leaves a notification that the request has already delivered. */
  cancel(id) {
    return notifee.cancelTriggerNotification(id);
  }

  async listScheduled() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.map(({notification}) => parseRequest(notification));
  }

  setBadge(badgeCount) {
    return this.#isAndroid
      ? this.#replaceBadgeNotification(badgeCount)
      : notifee.setBadgeCount(badgeCount);
  }

  async #replaceBadgeNotification(badgeCount) {
    // A scheduled update is displayed under the id of its own request.
    const displayed = await notifee.getDisplayedNotifications();
    const obsoleteIds = displayed
      .map(({notification}) => parseRequest(notification))
      .filter(request => request?.kind === 'badge')
      .map(request => request.id);
    if (badgeCount === 0) {
      obsoleteIds.push(BADGE_NOTIFICATION_ID);
    } else {
      await notifee.createChannel(BADGE_CHANNEL);
      await notifee.displayNotification({
        id: BADGE_NOTIFICATION_ID,
        ...createAndroidContent({kind: 'badge', badgeCount}),
      });
    }
    await notifee.cancelDisplayedNotifications(obsoleteIds);
  }

  async openNotificationSettings() {
    if (this.#isAndroid) {
      await notifee.openNotificationSettings();
      return;
    }
    // iOS lists an app's notification settings only after its first prompt,
    // which has not happened on a phone that was restored from a backup.
    if (!(await this.requestPermission())) {
      await Linking.openSettings();
    }
  }

  openAlarmSettings() {
    return notifee.openAlarmPermissionSettings();
  }

  /**
   * Calls the asynchronous `listener` with `{type, request}` for each event,
   * including the press that launched the app. `request` is null for
   * 'permissionChanged'. Android's headless task lasts until `listener` settles.
   */
  subscribe(listener) {
    async function handleEvent({type, detail}) {
      const eventType = EVENT_TYPES[type];
      const request = parseRequest(detail.notification);
      if (eventType === 'permissionChanged' || (eventType && request)) {
        await listener({type: eventType, request});
      }
    }

    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
    notifee.getInitialNotification().then(detail => {
      // Without pressAction, Android is replaying the intent of an old press
      // because the app was reopened from the list of recent apps.
      if (detail?.pressAction) {
        return handleEvent({type: EventType.PRESS, detail});
      }
    });
  }
}

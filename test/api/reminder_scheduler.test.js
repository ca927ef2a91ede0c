const REQUEST = {
  id: 'reminder:r1:1',
  kind: 'reminder',
  timestamp: new Date('2100-01-01T09:00').getTime(),
  repeat: 'none',
  noteId: 'note',
  title: 'Buy <b>milk</b> & eggs',
  body: '1 < 2',
  isExact: true,
};
const BADGE_REQUEST = {
  id: 'badge:2100-01-01',
  kind: 'badge',
  timestamp: REQUEST.timestamp,
  repeat: 'none',
  badgeCount: 2,
  isExact: true,
};

function toNotification(request) {
  return {id: request.id, data: {request: JSON.stringify(request)}};
}

/**
 * Loads the adapter on Notifee's real JavaScript layer, so that its validators
 * check each call. Only the native module is a mock.
 */
function loadScheduler(platform) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;
  const native = {ANDROID_API_LEVEL: 34};
  const settings = {authorizationStatus: 1, android: {alarm: 1}};
  const results = {
    addListener: undefined,
    cancelAllNotificationsWithIds: undefined,
    cancelTriggerNotification: undefined,
    createChannel: undefined,
    createChannels: undefined,
    createTriggerNotification: undefined,
    displayNotification: undefined,
    getDisplayedNotifications: [],
    getInitialNotification: null,
    getNotificationSettings: settings,
    getTriggerNotifications: [],
    isChannelBlocked: false,
    openAlarmPermissionSettings: undefined,
    openNotificationSettings: undefined,
    removeListeners: undefined,
    requestPermission: settings,
    setBadgeCount: undefined,
  };
  for (const [methodName, result] of Object.entries(results)) {
    native[methodName] = jest.fn().mockResolvedValue(result);
  }
  NativeModules.NotifeeApiModule = native;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  // Notifee logs that the other platform's options are absent.
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  const ReminderScheduler = require('../../src/api/ReminderScheduler').default;
  const scheduler = new ReminderScheduler();

  return {
    scheduler,
    native,
    Linking,
    async schedule(request) {
      await scheduler.schedule(request);
      const [notification, trigger] =
        native.createTriggerNotification.mock.lastCall;
      return {notification, trigger};
    },
    emitEvent(event) {
      DeviceEventEmitter.emit('app.notifee.notification-event', event);
    },
    runHeadlessTask(event) {
      const [, getTask] = registerHeadlessTask.mock.lastCall;
      return getTask()(event);
    },
  };
}

describe.each(['ios', 'android'])('on %s', platform => {
  test.each([
    ['none', -1],
    ['daily', 1],
    ['weekly', 2],
  ])('repeat %s is repeatFrequency %i', async (repeat, repeatFrequency) => {
    const {trigger} = await loadScheduler(platform).schedule({
      ...REQUEST,
      repeat,
    });

    expect(trigger).toMatchObject({
      timestamp: REQUEST.timestamp,
      repeatFrequency,
    });
  });

  test('a scheduled request is listed unchanged', async () => {
    const {scheduler, native, schedule} = loadScheduler(platform);
    native.getTriggerNotifications.mockResolvedValue([await schedule(REQUEST)]);

    expect(await scheduler.listScheduled()).toEqual([REQUEST]);
  });

  test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])(
    'authorizationStatus %i makes canNotify %s',
    async (authorizationStatus, canNotify) => {
      const {scheduler, native} = loadScheduler(platform);
      native.getNotificationSettings.mockResolvedValue({
        authorizationStatus,
        android: {alarm: 1},
      });

      expect(await scheduler.getPermissions()).toMatchObject({canNotify});
    },
  );

  test('a foreground press is reported with its request', () => {
    const {scheduler, emitEvent} = loadScheduler(platform);
    const listener = jest.fn();
    scheduler.subscribe(listener);

    emitEvent({type: 1, detail: {notification: toNotification(REQUEST)}});

    expect(listener.mock.calls).toEqual([
      [{type: 'pressed', request: REQUEST}],
    ]);
  });

  test('the press that launched the app is reported', async () => {
    const {scheduler, native} = loadScheduler(platform);
    native.getInitialNotification.mockResolvedValue({
      notification: toNotification(REQUEST),
      pressAction: {id: 'default'},
    });

    const event = await new Promise(resolve => scheduler.subscribe(resolve));

    expect(event).toEqual({type: 'pressed', request: REQUEST});
  });

  test('the creation of a trigger is not reported', () => {
    const {scheduler, emitEvent} = loadScheduler(platform);
    const listener = jest.fn();
    scheduler.subscribe(listener);

    emitEvent({type: 7, detail: {notification: toNotification(REQUEST)}});

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('on iOS only', () => {
  test('a reminder has its text unchanged, a sound and a foreground banner', async () => {
    const {notification} = await loadScheduler('ios').schedule(REQUEST);

    expect(notification).toMatchObject({
      title: REQUEST.title,
      body: REQUEST.body,
      ios: {
        sound: 'default',
        foregroundPresentationOptions: {banner: true, sound: true},
      },
    });
  });

  test('a badge update has a count and no text or sound', async () => {
    const {notification} = await loadScheduler('ios').schedule(BADGE_REQUEST);

    expect(notification).toEqual({
      ...toNotification(BADGE_REQUEST),
      ios: {
        badgeCount: 2,
        foregroundPresentationOptions: expect.objectContaining({
          badge: true,
          banner: false,
        }),
      },
    });
  });

  test('cancel removes only the trigger', async () => {
    const {scheduler, native} = loadScheduler('ios');

    await scheduler.cancel('id');

    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('id');
  });

  test('setBadge sets the icon count', async () => {
    const {scheduler, native} = loadScheduler('ios');

    await scheduler.setBadge(3);

    expect(native.setBadgeCount).toHaveBeenCalledWith(3);
  });

  test('the notification settings open through Linking after a denial', async () => {
    const {scheduler, native, Linking} = loadScheduler('ios');
    native.requestPermission.mockResolvedValue({authorizationStatus: 0});

    await scheduler.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('on Android only', () => {
  test('text is escaped for the HTML parser', async () => {
    const {notification} = await loadScheduler('android').schedule(REQUEST);

    expect(notification).toMatchObject({
      title: 'Buy &lt;b&gt;milk&lt;/b&gt; &amp; eggs',
      body: '1 &lt; 2',
    });
  });

  test('a reminder has the small icon and launches the app when pressed', async () => {
    const {notification} = await loadScheduler('android').schedule(REQUEST);

    expect(notification.android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: {id: 'default', launchActivity: 'default'},
    });
  });

  test.each([
    [REQUEST, {id: 'reminders', importance: 4, sound: 'default', badge: false}],
    [
      BADGE_REQUEST,
      {id: 'badge', importance: 2, vibration: false, badge: true},
    ],
  ])(
    'request %# is posted on a channel that exists',
    async (request, channel) => {
      const {native, schedule} = loadScheduler('android');

      const {notification} = await schedule(request);

      const [channels] = native.createChannels.mock.lastCall;
      expect(
        channels.find(({id}) => id === notification.android.channelId),
      ).toMatchObject(channel);
    },
  );

  test.each([
    [true, 3],
    [false, 1],
  ])('isExact %s selects alarm type %i', async (isExact, type) => {
    const {trigger} = await loadScheduler('android').schedule({
      ...REQUEST,
      isExact,
    });

    expect(trigger.alarmManager).toEqual({type});
  });

  test('a denied alarm permission and a blocked channel are reported', async () => {
    const {scheduler, native} = loadScheduler('android');
    native.isChannelBlocked.mockResolvedValue(true);
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      android: {alarm: 0},
    });

    expect(await scheduler.getPermissions()).toEqual({
      canNotify: true,
      canShowReminders: false,
      canScheduleExactly: false,
    });
  });

  test('setBadge posts one notification with the count', async () => {
    const {scheduler, native} = loadScheduler('android');

    await scheduler.setBadge(2);

    expect(native.displayNotification.mock.calls).toMatchObject([
      [
        {
          id: 'badge',
          title: '2 notes due',
          android: {channelId: 'badge', badgeCount: 2},
        },
      ],
    ]);
  });

  test.each([
    [3, [BADGE_REQUEST.id]],
    [0, [BADGE_REQUEST.id, 'badge']],
  ])(
    'setBadge(%i) removes obsolete badge notifications only',
    async (badgeCount, expectedIds) => {
      const {scheduler, native} = loadScheduler('android');
      native.getDisplayedNotifications.mockResolvedValue([
        {notification: {id: 'badge'}},
        {notification: toNotification(BADGE_REQUEST)},
        {notification: toNotification(REQUEST)},
      ]);

      await scheduler.setBadge(badgeCount);

      const [cancelledIds] = native.cancelAllNotificationsWithIds.mock.lastCall;
      expect(cancelledIds).toEqual(expectedIds);
    },
  );

  test('the headless task waits for the listener', async () => {
    const {scheduler, runHeadlessTask} = loadScheduler('android');
    const handledEvents = [];
    scheduler.subscribe(async event => {
      await new Promise(setImmediate);
      handledEvents.push(event);
    });

    await runHeadlessTask({
      type: 3,
      detail: {notification: toNotification(REQUEST)},
    });

    expect(handledEvents).toEqual([{type: 'delivered', request: REQUEST}]);
  });

  test('an old press that the list of recent apps replays is not reported', async () => {
    const {scheduler, native} = loadScheduler('android');
    native.getInitialNotification.mockResolvedValue({
      notification: toNotification(REQUEST),
    });
    const listener = jest.fn();

    scheduler.subscribe(listener);
    await new Promise(setImmediate);

    expect(listener).not.toHaveBeenCalled();
  });

  test('the alarm settings open through Notifee', async () => {
    const {scheduler, native} = loadScheduler('android');

    await scheduler.openAlarmSettings();

    expect(native.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});

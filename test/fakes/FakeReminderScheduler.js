const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_PENDING_REQUESTS = 50;
const REPEAT_DAYS = {daily: 1, weekly: 7};

// iOS keeps only the time of day, and the weekday of a weekly repeat.
function getNextCalendarMatch({timestamp, repeat}, now) {
  const pattern = new Date(timestamp);
  const today = new Date(now);
  for (let dayOffset = 0; ; dayOffset += 1) {
    const candidate = new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + dayOffset,
      pattern.getHours(),
      pattern.getMinutes(),
    );
    const isMatchingDay =
      repeat === 'daily' || candidate.getDay() === pattern.getDay();
    if (isMatchingDay && candidate > now) {
      return candidate.getTime();
    }
  }
}

// Android adds a fixed 24 or 168 hours to the first timestamp.
function getNextFixedInterval({timestamp, repeat}, now) {
  const interval = REPEAT_DAYS[repeat] * DAY_MS;
  const elapsedCount = Math.floor((now - timestamp) / interval) + 1;
  return timestamp + Math.max(0, elapsedCount) * interval;
}

/**
 * The `reminderScheduler` service in memory, with the rules of `platform`
 * ('ios' or 'android'). It delivers by `Date.now()` when `deliverDue` is called.
 */
export default class FakeReminderScheduler {
  /** 'granted', 'undetermined', 'denied' or 'throws'. */
  mode = 'granted';
  /** The mode that a prompt leads to from 'undetermined'. */
  promptAnswer = 'granted';
  canScheduleExactly = true;
  isReminderChannelBlocked = false;
  /** Milliseconds by which each delivery is late. */
  deliveryDelay = 0;
  /** While false, deliveries reach the user and the app is not told. */
  shouldReportDeliveries = true;

  badgeCount = 0;
  /** Each notification that the user saw: its request, with `deliveredAt`. */
  delivered = [];
  /** The name of each service method that was called, in order. */
  calls = [];

  /** Maps a request id to `{request, dueAt}`; `dueAt` is null for a lost alarm. */
  alarms = new Map();
  listener = null;

  constructor({platform = 'ios'} = {}) {
    this.isAndroid = platform === 'android';
    this.maxDeliveryDelay = this.isAndroid ? 120 * MINUTE_MS : MINUTE_MS;
    this.repeatIgnoresStartDate = !this.isAndroid;
    this.isBadgeNotification = this.isAndroid;
  }

  async getPermissions() {
    this.recordCall('getPermissions');
    const canNotify = this.mode === 'granted';
    return {
      canNotify,
      canShowReminders: canNotify && !this.isReminderChannelBlocked,
      canScheduleExactly: this.canScheduleExactly,
    };
  }

  async requestPermission() {
    this.recordCall('requestPermission');
    if (this.mode === 'undetermined') {
      this.mode = this.promptAnswer;
    }
    return this.mode === 'granted';
  }

  async schedule(request) {
    this.recordCall('schedule');
    if (request.timestamp <= Date.now()) {
      throw new Error(`timestamp ${request.timestamp} is not in the future.`);
    }
    if (
      this.alarms.size >= MAX_PENDING_REQUESTS &&
      !this.alarms.has(request.id)
    ) {
      throw new Error(`${MAX_PENDING_REQUESTS} requests are already pending.`);
    }
    const isAlarmRefused = request.isExact && !this.canScheduleExactly;
    const dueAt = isAlarmRefused ? null : this.getDueTime(request);
    this.alarms.set(request.id, {request, dueAt});
  }

  async cancel(id) {
    this.recordCall('cancel');
    this.alarms.delete(id);
  }

  async listScheduled() {
    this.recordCall('listScheduled');
    return this.pendingRequests;
  }

  async setBadge(badgeCount) {
    this.recordCall('setBadge');
    this.badgeCount = badgeCount;
  }

  async openNotificationSettings() {
    this.calls.push('openNotificationSettings');
  }

  async openAlarmSettings() {
    this.calls.push('openAlarmSettings');
  }

  subscribe(listener) {
    this.listener = listener;
  }

  /** The pending requests, soonest first. */
  get pendingRequests() {
    return [...this.alarms.values()]
      .map(({request}) => request)
      .sort((first, second) => first.timestamp - second.timestamp);
  }

  /** Returns the time of the next delivery, or Infinity if there is none. */
  getNextDeliveryTime() {
    const dueTimes = [...this.alarms.values()].map(
      ({dueAt}) => dueAt ?? Infinity,
    );
    return Math.min(...dueTimes) + this.deliveryDelay;
  }

  /** Delivers the due requests in order; the app handles each before the next. */
  async deliverDue() {
    while (this.getNextDeliveryTime() <= Date.now()) {
      const dueTime = this.getNextDeliveryTime() - this.deliveryDelay;
      await this.deliver(
        [...this.alarms.values()].find(({dueAt}) => dueAt === dueTime),
      );
    }
  }

  async press(request) {
    await this.listener({type: 'pressed', request});
  }

  /** Like a force stop on Android: requests stay listed and never fire. */
  loseAlarms() {
    for (const alarm of this.alarms.values()) {
      alarm.dueAt = null;
    }
  }

  async deliver(alarm) {
    const {request} = alarm;
    if (request.repeat === 'none') {
      this.alarms.delete(request.id);
    } else {
      alarm.dueAt = this.getDueTime(request);
    }
    if (this.mode === 'denied') {
      return;
    }
    if (request.kind === 'badge') {
      this.badgeCount = request.badgeCount;
    } else {
      this.delivered.push({...request, deliveredAt: Date.now()});
    }
    if (this.shouldReportDeliveries) {
      await this.listener?.({type: 'delivered', request});
    }
  }

  getDueTime(request) {
    if (request.repeat === 'none') {
      return request.timestamp;
    }
    return this.isAndroid
      ? getNextFixedInterval(request, Date.now())
      : getNextCalendarMatch(request, Date.now());
  }

  recordCall(methodName) {
    this.calls.push(methodName);
    if (this.mode === 'throws') {
      throw new Error(`${methodName} failed because mode is 'throws'.`);
    }
  }
}

import FakeReminderScheduler from '../../test/fakes/FakeReminderScheduler';

const STORAGE_KEY = 'reminderScheduler';
const DELIVERY_INTERVAL_MS = 500;
const MAX_DELIVERED_COUNT = 20;

/** The fake scheduler on the real clock. Its state survives a reload. */
export default class BrowserReminderScheduler extends FakeReminderScheduler {
  constructor(toast) {
    super({platform: 'android'});
    this.toast = toast;
    const {alarms, ...state} =
      JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};
    Object.assign(this, state, {alarms: new Map(alarms)});
    setInterval(() => this.deliverDue(), DELIVERY_INTERVAL_MS);
  }

  /** Changes what the phone's settings would: `mode` or `canScheduleExactly`. */
  configure(settings) {
    Object.assign(this, settings);
    this.saveState();
  }

  async schedule(request) {
    await super.schedule(request);
    this.saveState();
  }

  async cancel(id) {
    await super.cancel(id);
    this.saveState();
  }

  async setBadge(badgeCount) {
    await super.setBadge(badgeCount);
    this.saveState();
  }

  async deliver(alarm) {
    const {kind, title} = alarm.request;
    if (kind !== 'badge' && this.mode !== 'denied') {
      this.toast.show(`Notification: ${title}`);
    }
    await super.deliver(alarm);
    this.delivered = this.delivered.slice(-MAX_DELIVERED_COUNT);
    this.saveState();
  }

  async press(notification) {
    this.delivered = this.delivered.filter(other => other !== notification);
    this.saveState();
    await super.press(notification);
  }

  async openNotificationSettings() {
    this.toast.show('On a phone, this opens the notification settings');
  }

  async openAlarmSettings() {
    this.toast.show('On a phone, this opens the alarm settings');
  }

  saveState() {
    const {mode, canScheduleExactly, badgeCount, delivered, alarms} = this;
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({
        mode,
        canScheduleExactly,
        badgeCount,
        delivered,
        alarms: [...alarms],
      }),
    );
  }
}

import {buildReminderDelete} from '../../src/database/reminders';
import {MINUTE_MS} from '../../src/utils/durations';
import {
  advanceTo,
  createReminderHarness,
  getDeliveryTimes,
} from '../support/notifications';
import {setTimeZone} from '../support/time_zone';
import {installFakeClock, setLocalTime} from '../support/timers';

const TOMORROW = {fireAt: '2027-01-11T09:00'};

let harness;
let scheduler;

installFakeClock();

beforeEach(async () => {
  setTimeZone('Europe/London');
  setLocalTime('2027-01-10T12:00');
  harness = await createReminderHarness({platform: 'android'});
  scheduler = harness.scheduler;
});

test.each(['none', 'daily', 'weekly', 'monthly'])(
  'a late request with repeat %s survives a launch and an edit',
  async repeat => {
    scheduler.deliveryDelay = 119 * MINUTE_MS;
    await harness.addReminders({...TOMORROW, repeat});
    await advanceTo(scheduler, '2027-01-11T10:58');

    await harness.launch();
    await harness.commit({sql: "UPDATE notes SET title = 'Renamed'"});
    await advanceTo(scheduler, '2027-01-11T23:00');

    expect(getDeliveryTimes(scheduler)).toEqual(['2027-01-11T10:59']);
  },
);

test('a late repeat survives a launch after unreported deliveries', async () => {
  scheduler.deliveryDelay = 30 * MINUTE_MS;
  scheduler.shouldReportDeliveries = false;
  await harness.addReminders({...TOMORROW, repeat: 'daily'});
  await advanceTo(scheduler, '2027-01-12T09:10');

  await harness.launch();
  await advanceTo(scheduler, '2027-01-13T23:00');

  expect(getDeliveryTimes(scheduler)).toEqual([
    '2027-01-11T09:30',
    '2027-01-12T09:30',
    '2027-01-13T09:30',
  ]);
});

test('a late request is cancelled when its reminder is deleted', async () => {
  await harness.addReminders(TOMORROW);
  setLocalTime('2027-01-11T09:30');

  await harness.commit(buildReminderDelete('r1'));

  expect(scheduler.pendingRequests).toEqual([]);
});

test('a request that is two hours late is cancelled and its reminder fails', async () => {
  await harness.addReminders(TOMORROW);
  scheduler.loseAlarms();
  setLocalTime('2027-01-11T11:00');

  await harness.store.sync('foreground');

  expect(scheduler.pendingRequests).toEqual([]);
  expect(await harness.listStates()).toEqual(['failed']);
});

test('a reminder whose time passes during travel to the east still arrives', async () => {
  await harness.addReminders({fireAt: '2027-01-10T15:00'});
  setTimeZone('Asia/Tokyo');

  await harness.store.sync('foreground');
  await advanceTo(scheduler, '2027-01-12T00:00');

  expect(scheduler.delivered).toHaveLength(1);
});

test('a repeat does not drift at a daylight saving change', async () => {
  await harness.addReminders({fireAt: '2027-03-27T08:00', repeat: 'daily'});

  await advanceTo(scheduler, '2027-03-28T23:00');

  expect(getDeliveryTimes(scheduler)).toEqual([
    '2027-03-27T08:00',
    '2027-03-28T08:00',
  ]);
});

test('a reminder arrives while exact alarms are denied', async () => {
  scheduler.canScheduleExactly = false;

  await harness.addReminders(TOMORROW);
  await advanceTo(scheduler, '2027-01-12T00:00');

  expect(scheduler.delivered).toMatchObject([{isExact: false}]);
});

test('requests become exact once exact alarms are allowed', async () => {
  scheduler.canScheduleExactly = false;
  await harness.addReminders(TOMORROW);
  scheduler.canScheduleExactly = true;

  await harness.store.sync('foreground');

  expect(scheduler.pendingRequests).toMatchObject([{isExact: true}]);
});

test('a blocked reminder channel fails the reminder', async () => {
  scheduler.isReminderChannelBlocked = true;

  await harness.addReminders(TOMORROW);

  expect(await harness.listStates()).toEqual(['failed']);
});

import {buildReminderDelete} from '../../src/database/reminders';
import {formatFireAt} from '../../src/utils/recurrence';
import {
  advanceTo,
  createReminderHarness,
  getDeliveryTimes,
  getPendingTimes,
} from '../support/notifications';
import {setTimeZone} from '../support/time_zone';
import {installFakeClock, setLocalTime} from '../support/timers';

const TOMORROW = {fireAt: '2027-01-11T09:00'};
const RENAME_NOTE = {sql: "UPDATE notes SET title = 'Renamed'"};

installFakeClock();

beforeEach(() => {
  setTimeZone('Europe/London');
  setLocalTime('2027-01-10T12:00');
});

describe.each(['ios', 'android'])('on %s', platform => {
  let harness;
  let scheduler;

  beforeEach(async () => {
    harness = await createReminderHarness({platform});
    scheduler = harness.scheduler;
  });

  test('a notification shows the current title and snippet', async () => {
    await harness.addReminders(TOMORROW);

    await harness.commit(RENAME_NOTE);

    expect(scheduler.pendingRequests).toMatchObject([
      {title: 'Renamed', body: 'Snippet', noteId: 'note'},
    ]);
  });

  test('a commit that changes nothing shown makes no scheduler call', async () => {
    await harness.addReminders(TOMORROW, {...TOMORROW, repeat: 'monthly'});
    await harness.addNotes({
      id: 'a',
      deadline: '2027-01-12',
      badgeEnabled: true,
    });
    scheduler.calls = [];

    await harness.commit({sql: 'UPDATE notes SET characterCount = 500'});

    expect(scheduler.calls).toEqual([]);
  });

  test('reminders at the same minute all appear', async () => {
    await harness.addReminders(TOMORROW, TOMORROW, {
      ...TOMORROW,
      repeat: 'daily',
    });

    await advanceTo(scheduler, '2027-01-11T12:00');

    expect(
      scheduler.delivered.map(({reminderId}) => reminderId).sort(),
    ).toEqual(['r1', 'r2', 'r3']);
  });

  test('a delivered reminder is fired', async () => {
    await harness.addReminders(TOMORROW);

    await advanceTo(scheduler, '2027-01-11T09:00');

    expect(await harness.listStates()).toEqual(['fired']);
  });

  test('an unreported delivery is noticed on foreground', async () => {
    await harness.addReminders(TOMORROW);
    scheduler.shouldReportDeliveries = false;
    await advanceTo(scheduler, '2027-01-11T09:30');

    await harness.store.sync('foreground');

    expect(await harness.listStates()).toEqual(['fired']);
  });

  test('deleting a reminder cancels all its requests', async () => {
    await harness.addReminders({...TOMORROW, repeat: 'monthly'});

    await harness.commit(buildReminderDelete('r1'));

    expect(scheduler.pendingRequests).toEqual([]);
  });

  test('launch restores alarms that the system has lost', async () => {
    await harness.addReminders(TOMORROW);
    scheduler.loseAlarms();

    await harness.launch();
    await advanceTo(scheduler, '2027-01-12T00:00');

    expect(getDeliveryTimes(scheduler)).toEqual(['2027-01-11T09:00']);
  });

  test('deliveries refill the requests beyond the limit', async () => {
    const fireTimes = Array.from({length: 70}, (_, index) =>
      formatFireAt(new Date(2027, 0, 11, index)),
    );
    await harness.addReminders(...fireTimes.map(fireAt => ({fireAt})));

    await advanceTo(scheduler, '2027-02-01T00:00');

    expect(getDeliveryTimes(scheduler)).toEqual(fireTimes);
  });

  test('a commit just after the due time does not cancel the delivery', async () => {
    await harness.addReminders(TOMORROW);
    setLocalTime('2027-01-11T09:00:01');

    await harness.commit(RENAME_NOTE);
    await scheduler.deliverDue();

    expect(scheduler.delivered).toHaveLength(1);
  });

  test('a repeat that becomes due during the sync continues the next day', async () => {
    const schedule = scheduler.schedule.bind(scheduler);
    jest.spyOn(scheduler, 'schedule').mockImplementationOnce(request => {
      setLocalTime('2027-01-10T12:01');
      return schedule(request);
    });

    await harness.addReminders({fireAt: '2027-01-10T12:01', repeat: 'daily'});

    expect(getPendingTimes(scheduler)).toEqual(['2027-01-11T12:01']);
  });

  test('a reminder keeps its wall-clock time in a new time zone', async () => {
    await harness.addReminders(TOMORROW);
    setTimeZone('Asia/Tokyo');

    await harness.store.sync('foreground');

    expect(getPendingTimes(scheduler)).toEqual(['2027-01-11T09:00']);
  });

  test('a scheduler error keeps the reminder as failed', async () => {
    scheduler.mode = 'throws';

    await harness.addReminders(TOMORROW);

    expect(await harness.listStates()).toEqual(['failed']);
  });

  test('one rejected request fails only its own reminder', async () => {
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Full'));

    await harness.addReminders(TOMORROW, {fireAt: '2027-01-12T09:00'});

    expect(await harness.listStates()).toEqual(['failed', 'scheduled']);
  });

  test.each(['denied', 'throws'])(
    'a reminder that failed in mode %s recovers on foreground',
    async mode => {
      scheduler.mode = mode;
      await harness.addReminders(TOMORROW);
      scheduler.mode = 'granted';

      await harness.store.sync('foreground');

      expect(await harness.listStates()).toEqual(['scheduled']);
      expect(getPendingTimes(scheduler)).toEqual(['2027-01-11T09:00']);
    },
  );

  test('a revoked permission is noticed on foreground', async () => {
    await harness.addReminders(TOMORROW);
    scheduler.mode = 'denied';

    await harness.store.sync('foreground');

    expect(await harness.listStates()).toEqual(['failed']);
  });

  test('a reminder that passed without permission stays failed', async () => {
    scheduler.mode = 'denied';
    await harness.addReminders(TOMORROW);
    setLocalTime('2027-01-12T12:00');
    scheduler.mode = 'granted';

    await harness.store.sync('foreground');

    expect(await harness.listStates()).toEqual(['failed']);
  });
});

import {buildBadgeSettingUpdate} from '../../src/database/settings';
import {listQueryPlanSteps} from '../support/database';
import {
  advanceTo,
  createReminderHarness,
  getPendingTimes,
} from '../support/notifications';
import {installFakeClock, setLocalTime} from '../support/timers';

const DUE_TODAY = {id: 'today', deadline: '2027-01-10', badgeEnabled: true};

function createBadgeNotes(...deadlines) {
  return deadlines.map((deadline, index) => ({
    id: `note${index}`,
    deadline,
    badgeEnabled: true,
  }));
}

installFakeClock();

beforeEach(() => {
  setLocalTime('2027-01-10T12:00');
});

test('the badge counts badge notes that are due today or overdue', async () => {
  const {scheduler, addNotes} = await createReminderHarness();

  await addNotes(
    ...createBadgeNotes('2026-12-01', '2027-01-10', '2027-01-11', null),
    {...DUE_TODAY, badgeEnabled: false},
  );

  expect(scheduler.badgeCount).toBe(2);
});

test('one request is scheduled for each midnight at which the count changes', async () => {
  const {scheduler, addNotes} = await createReminderHarness();

  await addNotes(...createBadgeNotes('2027-01-12', '2027-01-12', '2027-02-01'));

  expect(getPendingTimes(scheduler)).toEqual([
    '2027-01-12T00:00',
    '2027-02-01T00:00',
  ]);
});

test('the badge changes at midnight while the app is closed', async () => {
  const {scheduler, addNotes} = await createReminderHarness();
  await addNotes(DUE_TODAY, ...createBadgeNotes('2027-01-11', '2027-01-12'));
  scheduler.shouldReportDeliveries = false;

  await advanceTo(scheduler, '2027-01-11T00:00');

  expect(scheduler.badgeCount).toBe(2);
});

test('switching the badge off clears it and its updates', async () => {
  const {scheduler, addNotes, commit} = await createReminderHarness();
  await addNotes(DUE_TODAY, ...createBadgeNotes('2027-01-11'));

  await commit(buildBadgeSettingUpdate(false));

  expect(scheduler).toMatchObject({badgeCount: 0, pendingRequests: []});
});

test('the store counts due notes while the badge is off', async () => {
  const {store, addNotes, commit} = await createReminderHarness();
  await commit(buildBadgeSettingUpdate(false));

  await addNotes(DUE_TODAY);

  expect(store.badgeCount).toBe(1);
});

test('the badge appears once permission is granted', async () => {
  const {scheduler, store, addNotes} = await createReminderHarness();
  scheduler.mode = 'undetermined';
  await store.sync('foreground');
  await addNotes(DUE_TODAY);

  await store.requestPermission();

  expect(scheduler.badgeCount).toBe(1);
});

test('iOS corrects an icon that differs from the count on foreground', async () => {
  const {scheduler, store, addNotes} = await createReminderHarness();
  await addNotes(DUE_TODAY);
  scheduler.badgeCount = 7;

  await store.sync('foreground');

  expect(scheduler.badgeCount).toBe(1);
});

test('Android does not repost an unchanged count, even after a restart', async () => {
  const {scheduler, addNotes, launch} = await createReminderHarness({
    platform: 'android',
  });
  await addNotes(DUE_TODAY);
  scheduler.calls = [];

  await launch();

  expect(scheduler.calls).not.toContain('setBadge');
});

test('a sync scans no notes', async () => {
  const {database, store} = await createReminderHarness();

  const steps = await listQueryPlanSteps(database, () => store.sync('commit'));

  expect(steps.filter(step => / notes /.test(`${step} `))).toEqual([
    expect.stringMatching(/^SEARCH .* badgeNotes/),
    expect.stringMatching(/^SEARCH .* badgeNotes/),
    expect.stringMatching(/^SEARCH .*\(id=\?\)/),
  ]);
});

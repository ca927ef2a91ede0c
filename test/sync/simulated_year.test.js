import {advanceTo, createReminderHarness} from '../support/notifications';
import {setTimeZone} from '../support/time_zone';
import {installFakeClock, setLocalTime} from '../support/timers';

const TIME_ZONES = [
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
];

function isLastDayOfMonth(day) {
  return (
    new Date(day.getFullYear(), day.getMonth() + 1, 0).getDate() ===
    day.getDate()
  );
}

// `isOnDay` states each rule by the calendar, independently of recurrence.js.
// The early hours are skipped or repeated in the time zones above.
const REMINDERS = [
  {fireAt: '2027-01-01T08:00', repeat: 'daily', isOnDay: () => true},
  {fireAt: '2026-06-01T00:30', repeat: 'daily', isOnDay: () => true},
  {fireAt: '2026-06-01T01:30', repeat: 'daily', isOnDay: () => true},
  {fireAt: '2027-05-20T19:00', repeat: 'daily', isOnDay: () => true},
  {
    fireAt: '2027-01-03T02:15',
    repeat: 'weekly',
    isOnDay: day => day.getDay() === 0,
  },
  {
    fireAt: '2027-08-04T10:00',
    repeat: 'weekly',
    isOnDay: day => day.getDay() === 3,
  },
  {fireAt: '2027-01-31T08:00', repeat: 'monthly', isOnDay: isLastDayOfMonth},
  {
    fireAt: '2024-02-29T08:00',
    repeat: 'yearly',
    isOnDay: day => day.getMonth() === 1 && isLastDayOfMonth(day),
  },
];

function listExpectedTimes({fireAt, isOnDay}) {
  const [hour, minute] = fireAt.slice(-5).split(':').map(Number);
  return Array.from(
    {length: 365},
    (_, dayIndex) => new Date(2027, 0, 1 + dayIndex, hour, minute),
  ).filter(time => time >= new Date(fireAt) && isOnDay(time));
}

/** Returns each reminder's delivery times in 2027, with a launch each month. */
async function simulateYear(timeZone, platform, schedulerOptions) {
  setTimeZone(timeZone);
  setLocalTime('2027-01-01T00:00');
  const {scheduler, addReminders, launch} = await createReminderHarness({
    platform,
  });
  Object.assign(scheduler, schedulerOptions);
  await addReminders(...REMINDERS);
  for (let monthIndex = 0; monthIndex < 12; monthIndex += 1) {
    await advanceTo(scheduler, new Date(2027, monthIndex, 13, 8, 20));
    await launch();
  }
  await advanceTo(scheduler, '2027-12-31T23:59');
  return REMINDERS.map((_, index) =>
    scheduler.delivered
      .filter(({reminderId}) => reminderId === `r${index + 1}`)
      .map(({deliveredAt}) => new Date(deliveredAt - scheduler.deliveryDelay)),
  );
}

installFakeClock();

describe.each(TIME_ZONES)('a year in %s', timeZone => {
  test.each([
    ['iOS', 'ios', {shouldReportDeliveries: false}],
    ['Android', 'android', {}],
    ['Android, 45 minutes late', 'android', {deliveryDelay: 45 * 60 * 1000}],
  ])('delivers each occurrence once on %s', async (_, platform, options) => {
    const deliveryTimes = await simulateYear(timeZone, platform, options);

    expect(deliveryTimes).toEqual(REMINDERS.map(listExpectedTimes));
  });
});

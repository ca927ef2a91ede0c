import {planNotifications} from '../../src/utils/notification_plan';
import {formatFireAt} from '../../src/utils/recurrence';
import {setTimeZone} from '../support/time_zone';

const IOS = {repeatIgnoresStartDate: true};
const ANDROID = {repeatIgnoresStartDate: false};

function planRequests(reminders, {now = '2027-01-10T12:00', ...options} = {}) {
  return planNotifications({
    reminders: reminders.map((reminder, index) => ({
      id: `r${index}`,
      noteId: 'note',
      title: 'Title',
      snippet: 'Snippet',
      repeat: 'none',
      ...reminder,
    })),
    now: new Date(now).getTime(),
    ...IOS,
    ...options,
  });
}

function describeRequests(requests) {
  return requests.map(
    ({timestamp, repeat}) => `${formatFireAt(timestamp)} ${repeat}`,
  );
}

/** Returns reminders at 09:00 on consecutive days, from 1 February. */
function createReminders(reminderCount) {
  return Array.from({length: reminderCount}, (_, index) => ({
    fireAt: formatFireAt(new Date(2027, 1, 1 + index, 9)),
  }));
}

test.each(['daily', 'weekly'])('a %s reminder is one native repeat', repeat => {
  const requests = planRequests([{fireAt: '2027-01-11T09:00', repeat}]);

  expect(describeRequests(requests)).toEqual([`2027-01-11T09:00 ${repeat}`]);
});

test('a repeat that iOS would start early is scheduled as single requests', () => {
  const requests = planRequests([
    {fireAt: '2027-01-11T15:00', repeat: 'daily'},
  ]);

  expect(describeRequests(requests).slice(0, 2)).toEqual([
    '2027-01-11T15:00 none',
    '2027-01-12T15:00 none',
  ]);
});

test('Android repeats natively from a later start date', () => {
  const requests = planRequests(
    [{fireAt: '2027-03-01T15:00', repeat: 'daily'}],
    ANDROID,
  );

  expect(describeRequests(requests)).toEqual(['2027-03-01T15:00 daily']);
});

test('an iOS repeat does not take its time of day from a skipped hour', () => {
  setTimeZone('America/New_York');

  const requests = planRequests(
    [{fireAt: '2027-03-01T02:30', repeat: 'daily'}],
    {
      now: '2027-03-13T12:00',
    },
  );

  expect(describeRequests(requests)).toEqual(['2027-03-15T02:30 daily']);
});

test.each([
  ['monthly', 12],
  ['yearly', 3],
])('a %s reminder is scheduled %i occurrences ahead', (repeat, count) => {
  expect(planRequests([{fireAt: '2027-01-31T09:00', repeat}])).toHaveLength(
    count,
  );
});

test('a distant next occurrence has priority over sooner later ones', () => {
  const monthlyReminder = {fireAt: '2027-01-15T09:00', repeat: 'monthly'};

  const requests = planRequests([
    ...Array(10).fill(monthlyReminder),
    {fireAt: '2035-01-01T09:00'},
  ]);

  expect(requests).toHaveLength(50);
  expect(describeRequests(requests)).toContain('2035-01-01T09:00 none');
});

test('badge updates take only the capacity that next occurrences leave', () => {
  const badgeUpdates = [
    {date: '2027-01-11', badgeCount: 1},
    {date: '2027-01-12', badgeCount: 2},
  ];

  const requests = planRequests(createReminders(49), {badgeUpdates});

  expect(requests.filter(({kind}) => kind === 'badge')).toMatchObject([
    {badgeCount: 1},
  ]);
});

test('exactly 50 next occurrences need no refill request', () => {
  const kinds = planRequests(createReminders(50)).map(({kind}) => kind);

  expect(kinds).toEqual(Array(50).fill('reminder'));
});

test('beyond 50 next occurrences, the soonest 49 are followed by a refill request', () => {
  const requests = planRequests(createReminders(51).reverse());

  expect(requests.slice(48)).toMatchObject([
    {kind: 'reminder', timestamp: new Date('2027-03-21T09:00').getTime()},
    {
      title: 'Open Jotfold to keep reminders coming',
      timestamp: new Date('2027-03-21T09:01').getTime(),
    },
  ]);
});

test.each([1, 49, 50])('%i held requests count toward the limit', heldCount => {
  const heldRequests = Array(heldCount).fill({repeat: 'none'});

  expect(planRequests(createReminders(60), {heldRequests})).toHaveLength(
    50 - heldCount,
  );
});

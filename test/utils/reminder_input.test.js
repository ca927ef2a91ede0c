import {formatFireAt} from '../../src/utils/recurrence';
import {
  getQuickChoices,
  getReminderError,
} from '../../src/utils/reminder_input';

const NOON = new Date('2027-01-10T12:00');

function describeChoices(now, deadline) {
  return getQuickChoices(now, deadline).map(
    ({title, date}) => `${title} ${formatFireAt(date)}`,
  );
}

test('a past time without repeat is rejected', () => {
  expect(
    getReminderError({fireAt: '2027-01-10T11:59', repeat: 'none'}, 0, NOON),
  ).toMatch('That time has passed');
});

test('a past time with a repeat is accepted', () => {
  expect(
    getReminderError({fireAt: '2027-01-10T11:59', repeat: 'daily'}, 0, NOON),
  ).toBeNull();
});

test('the tenth reminder is accepted and the eleventh is refused', () => {
  const reminder = {fireAt: '2027-01-11T09:00', repeat: 'none'};

  expect(getReminderError(reminder, 9, NOON)).toBeNull();
  expect(getReminderError(reminder, 10, NOON)).toMatch('up to 10 reminders');
});

test('the quick choices include the morning of the deadline', () => {
  expect(describeChoices(NOON, '2027-01-15')).toEqual([
    'In an hour 2027-01-10T13:00',
    'This evening 2027-01-10T18:00',
    'Tomorrow 2027-01-11T09:00',
    'Deadline 2027-01-15T09:00',
  ]);
});

test('quick choices that have passed are left out', () => {
  expect(describeChoices(new Date('2027-01-10T23:30'), '2027-01-10')).toEqual([
    'In an hour 2027-01-11T00:30',
    'Tomorrow 2027-01-11T09:00',
  ]);
});

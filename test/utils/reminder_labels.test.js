import {
  formatOccurrence,
  getReminderSummary,
  getStartHint,
} from '../../src/utils/reminder_labels';

const clock = {now: new Date('2027-01-10T12:00'), is24Hour: true};

test.each([
  ['none', 'Tomorrow, 09:00'],
  ['daily', 'Daily, 09:00'],
  ['weekly', 'Weekly, Mon 09:00'],
  ['monthly', 'Monthly, 11 Jan 09:00'],
  ['yearly', 'Yearly, 11 Jan 09:00'],
])('repeat %s is summarized as "%s"', (repeat, expected) => {
  const date = new Date('2027-01-11T09:00');

  expect(getReminderSummary({repeat, date}, clock)).toBe(expected);
});

test('an occurrence shows another year and follows the 12-hour setting', () => {
  expect(
    formatOccurrence(new Date('2028-02-29T18:30'), {...clock, is24Hour: false}),
  ).toBe('Tue 29 Feb 2028, 6:30 PM');
});

test('a repeat with a past time names its first occurrence', () => {
  const reminder = {fireAt: '2027-01-04T09:00', repeat: 'weekly'};

  expect(getStartHint(reminder, clock.now, clock)).toBe(
    'Starts Mon 11 Jan, 09:00',
  );
});

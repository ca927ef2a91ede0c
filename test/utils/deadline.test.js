import {formatDateTime, formatEditedTime} from '../../src/utils/dates';
import {
  getDaysLeft,
  getDeadlineLabel,
  toDeadline,
} from '../../src/utils/deadline';
import {setTimeZone} from '../support/time_zone';

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-11', '1 day left'],
  ['2027-01-13', '3 days left'],
  ['2027-01-09', '1 day overdue'],
  ['2027-01-08', '2 days overdue'],
])('on 10 January the label of %s is "%s"', (deadline, expectedLabel) => {
  const now = new Date(2027, 0, 10, 15);

  expect(getDeadlineLabel(deadline, now)).toBe(expectedLabel);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-11'],
  ['Europe/London', '2027-01-10'],
  ['Pacific/Pago_Pago', '2027-01-09'],
])('in %s, 10:30 UTC on 10 January is %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);

  expect(toDeadline(new Date('2027-01-10T10:30Z'))).toBe(expectedDay);
});

describe.each([
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
])('in %s', timeZone => {
  test.each([0, 23])('each day of a year at hour %i counts once', hour => {
    setTimeZone(timeZone);
    const dayIndexes = Array.from({length: 365}, (_, index) => index);

    const daysLeft = dayIndexes.map(index =>
      getDaysLeft('2028-01-01', new Date(2027, 0, 1 + index, hour, 30)),
    );

    expect(daysLeft).toEqual(dayIndexes.map(index => 365 - index));
  });
});

describe('date formatting', () => {
  const clock = {now: new Date(2027, 0, 10, 15), is24Hour: true};

  test.each([
    [new Date(2027, 0, 10, 9, 12), 'Today, 09:12'],
    [new Date(2027, 0, 9, 23, 59), 'Yesterday, 23:59'],
    [new Date(2027, 0, 8, 16, 40), '8 Jan, 16:40'],
    [new Date(2026, 10, 18, 7, 45), '18 Nov 2026, 07:45'],
  ])('%s reads "%s"', (date, expectedText) => {
    expect(formatDateTime(date, clock)).toBe(expectedText);
  });

  test('a 12-hour clock shows AM or PM', () => {
    const date = new Date(2027, 0, 10, 21, 5);

    expect(formatDateTime(date, {...clock, is24Hour: false})).toBe(
      'Today, 9:05 PM',
    );
  });

  test('the edited time has the relative day in lower case', () => {
    const date = new Date(2027, 0, 10, 9, 12);

    expect(formatEditedTime(date, clock)).toBe('Edited today, 09:12');
  });
});

import fc from 'fast-check';
import {
  formatFireAt,
  getNextOccurrences,
  getOccurrence,
} from '../../src/utils/recurrence';
import {setTimeZone} from '../support/time_zone';

function listLocalTimes(fireAt, repeat, now, occurrenceCount) {
  return getNextOccurrences(
    {fireAt, repeat},
    new Date(now),
    occurrenceCount,
  ).map(formatFireAt);
}

test('a reminder without repeat has one occurrence', () => {
  expect(
    listLocalTimes('2027-01-11T09:00', 'none', '2027-01-10T09:00', 3),
  ).toEqual(['2027-01-11T09:00']);
});

test('an occurrence at the current instant is past', () => {
  expect(
    listLocalTimes('2027-01-11T09:00', 'none', '2027-01-11T09:00', 1),
  ).toEqual([]);
});

test('a repeat with a past start continues at its next occurrence', () => {
  expect(
    listLocalTimes('2020-01-06T09:00', 'weekly', '2027-01-10T12:00', 2),
  ).toEqual(['2027-01-11T09:00', '2027-01-18T09:00']);
});

test('a repeat has no occurrence before its start', () => {
  expect(
    listLocalTimes('2027-06-01T09:00', 'daily', '2027-01-10T12:00', 1),
  ).toEqual(['2027-06-01T09:00']);
});

test('a monthly repeat returns to day 31 after a shorter month', () => {
  expect(
    listLocalTimes('2027-01-31T08:00', 'monthly', '2027-01-01T00:00', 3),
  ).toEqual(['2027-01-31T08:00', '2027-02-28T08:00', '2027-03-31T08:00']);
});

test('a yearly 29 February falls on the 28th in other years', () => {
  expect(
    listLocalTimes('2024-02-29T08:00', 'yearly', '2027-01-01T00:00', 2),
  ).toEqual(['2027-02-28T08:00', '2028-02-29T08:00']);
});

test('the time of day is kept across a daylight saving change', () => {
  setTimeZone('America/New_York');

  expect(
    listLocalTimes('2027-03-13T08:00', 'daily', '2027-03-13T00:00', 2),
  ).toEqual(['2027-03-13T08:00', '2027-03-14T08:00']);
});

test.each([
  [
    'America/New_York',
    '2027-03-14T02:30',
    '2027-03-14T03:30',
    '2027-03-15T02:30',
  ],
  [
    'Australia/Lord_Howe',
    '2027-10-03T02:15',
    '2027-10-03T02:45',
    '2027-10-04T02:15',
  ],
])(
  'a skipped time in %s moves forward by the gap',
  (timeZone, fireAt, ...expected) => {
    setTimeZone(timeZone);

    expect(listLocalTimes(fireAt, 'daily', '2027-01-01T00:00', 2)).toEqual(
      expected,
    );
  },
);

test('a repeated time does not occur again in the repeated hour', () => {
  setTimeZone('America/New_York');
  const startOfRepeatedHour = '2027-11-07T01:00-05:00';

  expect(
    listLocalTimes('2027-11-01T01:30', 'daily', startOfRepeatedHour, 1),
  ).toEqual(['2027-11-08T01:30']);
});

test('the next occurrence equals the one found by counting from the start', () => {
  setTimeZone('Europe/London');
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2032-01-01'),
    noInvalidDate: true,
  });
  const repeats = fc.constantFrom('daily', 'weekly', 'monthly', 'yearly');

  fc.assert(
    fc.property(dates, repeats, dates, (start, repeat, now) => {
      const reminder = {fireAt: formatFireAt(start), repeat};
      let index = 0;
      while (getOccurrence(reminder, index) <= now) {
        index += 1;
      }
      expect(getNextOccurrences(reminder, now, 1)).toEqual([
        getOccurrence(reminder, index),
      ]);
    }),
  );
});

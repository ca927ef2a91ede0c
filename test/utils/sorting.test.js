import fc from 'fast-check';
import {getTitleSortKey} from '../../src/utils/sorting';

// SQLite's BINARY collation compares UTF-8 bytes.
function compareTitles(left, right) {
  return Buffer.compare(
    Buffer.from(getTitleSortKey(left)),
    Buffer.from(getTitleSortKey(right)),
  );
}

test('case and accents do not affect the order', () => {
  const titles = ['Zebra', 'éclair', 'apple', 'Øl', 'Banana'];

  expect(titles.sort(compareTitles)).toEqual([
    'apple',
    'Banana',
    'éclair',
    'Øl',
    'Zebra',
  ]);
});

test('"Week 2" precedes "Week 10"', () => {
  expect(compareTitles('Week 2', 'Week 10')).toBe(-1);
});

test('leading zeros do not affect the order', () => {
  expect(compareTitles('Week 007', 'Week 7')).toBe(0);
});

test('numbers of up to 50 digits compare by value', () => {
  const number = fc.bigInt({min: 0n, max: 10n ** 50n});
  fc.assert(
    fc.property(number, number, (left, right) => {
      expect(compareTitles(`No. ${left} a`, `No. ${right} a`)).toBe(
        Math.sign(Number(left - right)),
      );
    }),
  );
});

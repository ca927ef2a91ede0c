import {normalizeSearchText} from './search';

const DIGIT_COUNT_WIDTH = 3;

function encodeNumber(digits) {
  const significantDigits = digits.replace(/^0+/, '');
  const digitCount = String(significantDigits.length);
  return digitCount.padStart(DIGIT_COUNT_WIDTH, '0') + significantDigits;
}

/**
 * Returns a key whose bytewise order ignores case and diacritics and compares
 * numbers by value: "Week 2" precedes "week 10". The key is stored, so a change
 * to this function needs a migration.
 */
export function getTitleSortKey(title) {
  return normalizeSearchText(title).replace(/\d+/g, encodeNumber);
}

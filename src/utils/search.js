import {graphemeSegments} from 'unicode-segmenter/grapheme';

const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;

// Other marks stay: in Japanese, Hindi and Thai they distinguish words.
const IGNORED_MARK = [
  '[\u0300-\u036F]', // Latin, Greek and Cyrillic diacritics
  '[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7]', // Hebrew points
  '[\u064B-\u065F\u0670\u0640]', // Arabic harakat and tatweel
  '[\uFE00-\uFE0F]|\uDB40[\uDD00-\uDDEF]', // Variation selectors
].join('|');
// й, ї and ў after decomposition. They are letters of their own.
const PRESERVED_LETTER = '[иу]\u0306|і\u0308';
const PRESERVED_LETTER_OR_IGNORED_MARK = new RegExp(
  `(${PRESERVED_LETTER})|${IGNORED_MARK}`,
  'g',
);

// Characters that have no Unicode decomposition to their plain form.
const REPLACEMENTS = {
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};
const REPLACED_CHARACTER = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Returns `text` without case and diacritics. Line breaks are preserved. The
 * result is stored, so a change to this function needs a migration.
 */
export function normalizeSearchText(text) {
  // normalize() crosses JNI on Android, and does not change ASCII.
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(PRESERVED_LETTER_OR_IGNORED_MARK, '$1')
    .replace(REPLACED_CHARACTER, character => REPLACEMENTS[character])
    .normalize('NFC');
}

/** Returns the first index of `values` that satisfies a monotonic `predicate`. */
function findFirstIndex(values, predicate) {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(values[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Maps the range `start`..`end` of the normalized form of `text` to the whole
 * grapheme clusters of `text` that produce it.
 */
function mapRangeToSource(text, start, end) {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return {start, end};
  }
  const boundaries = Array.from(graphemeSegments(text), ({index}) => index);
  boundaries.push(text.length);

  // Prefixes are measured, because adjacent clusters can compose into one.
  function getNormalizedOffset(boundary) {
    return normalizeSearchText(text.slice(0, boundary)).length;
  }
  function findIndexAfter(offset) {
    return findFirstIndex(
      boundaries,
      boundary => getNormalizedOffset(boundary) > offset,
    );
  }

  // The match can end inside a cluster's normalized form: "s" in "ß".
  const clusterEnd = getNormalizedOffset(boundaries[findIndexAfter(end - 1)]);
  return {
    start: boundaries[findIndexAfter(start) - 1],
    end: boundaries[findIndexAfter(clusterEnd) - 1],
  };
}

function countLineBreaks(text) {
  return text.split('\n').length - 1;
}

/** Returns the offset of line `lineIndex`, or the length after the last line. */
function getLineStart(text, lineIndex) {
  let start = 0;
  for (let index = 0; index < lineIndex; index += 1) {
    const lineBreak = text.indexOf('\n', start);
    start = lineBreak === -1 ? text.length : lineBreak + 1;
  }
  return start;
}

/**
 * Returns `{start, end}` of the first match of `query`, in UTF-16 units of
 * `text` and on grapheme cluster boundaries, or null if there is none.
 */
export function findMatchRange(text, query) {
  const normalizedQuery = normalizeSearchText(query);
  const normalizedText = normalizeSearchText(text);
  const matchStart = normalizedText.indexOf(normalizedQuery);
  if (normalizedQuery === '' || matchStart === -1) {
    return null;
  }
  // Both forms have the same lines, so only the matched lines are mapped.
  const firstLineIndex = countLineBreaks(normalizedText.slice(0, matchStart));
  const lastLineIndex = firstLineIndex + countLineBreaks(normalizedQuery);
  const lineStart = getLineStart(text, firstLineIndex);
  const column = matchStart - getLineStart(normalizedText, firstLineIndex);
  const {start, end} = mapRangeToSource(
    text.slice(lineStart, getLineStart(text, lastLineIndex + 1)),
    column,
    column + normalizedQuery.length,
  );
  return {start: lineStart + start, end: lineStart + end};
}

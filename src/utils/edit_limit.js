import {countCharacters, exceedsCharacterLimit} from './text';

// Blocks are compared natively; only the last one is compared unit by unit.
const COMPARISON_STEPS = [256, 1];

// An edit also splits the clusters at its ends, and can re-pair a run of flags.
const MAXIMUM_SPLIT_COUNT = 8;

/** Returns how many units, up to `maximum`, satisfy `isEqual(start, end)`. */
function getEqualLength(maximum, isEqual) {
  let length = 0;
  for (const step of COMPARISON_STEPS) {
    while (length + step <= maximum && isEqual(length, length + step)) {
      length += step;
    }
  }
  return length;
}

/** Returns the length of `text` without the prefix and suffix it shares with `original`. */
function getChangedLength(original, text) {
  const maximum = Math.min(original.length, text.length);
  const prefixLength = getEqualLength(maximum, (start, end) =>
    text.startsWith(original.slice(start, end), start),
  );
  const suffixLength = getEqualLength(maximum - prefixLength, (start, end) =>
    text.endsWith(
      original.slice(original.length - end, original.length - start),
      text.length - start,
    ),
  );
  return text.length - prefixLength - suffixLength;
}

/**
 * Returns `exceedsLimit(text)`, which equals `exceedsCharacterLimit(text, limit)`.
 * For successive edits of one text, it counts again only when the change since
 * its last count is long enough to reach `limit`.
 */
export function createEditLimitCheck(limit) {
  let countedText = '';
  let characterCount = 0;

  function getMaximumCount(text) {
    const changedLength = getChangedLength(countedText, text);
    return characterCount + changedLength + MAXIMUM_SPLIT_COUNT;
  }

  return function exceedsLimit(text) {
    if (text.length <= limit || getMaximumCount(text) <= limit) {
      return false;
    }
    if (exceedsCharacterLimit(text, limit)) {
      return true;
    }
    countedText = text;
    characterCount = countCharacters(text);
    return false;
  };
}

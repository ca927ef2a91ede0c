import {countGraphemes, graphemeSegments} from 'unicode-segmenter/grapheme';

// Every limit counts grapheme clusters.
export const BODY_CHARACTER_LIMIT = 100000;
const TITLE_CHARACTER_LIMIT = 60;
export const FOLDER_NAME_CHARACTER_LIMIT = 50;
const SNIPPET_CHARACTER_LIMIT = 160;

// The longest emoji has 15 UTF-16 units; only stacked marks exceed this bound.
const MAXIMUM_CLUSTER_LENGTH = 16;

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const SURROGATE_PAIR_OR_LONE_SURROGATE =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the number of grapheme clusters in `text`, line breaks included. */
export function countCharacters(text) {
  return countGraphemes(text);
}

/** Returns whether `text` has more than `limit` grapheme clusters. */
export function exceedsCharacterLimit(text, limit) {
  if (text.length <= limit) {
    return false;
  }
  // A prefix decides an oversized paste. It counts one cluster too many when
  // it ends inside a surrogate pair.
  for (let end = 2 * limit + 2; end < text.length; end *= 2) {
    if (countCharacters(text.slice(0, end)) > limit + 1) {
      return true;
    }
  }
  return countCharacters(text) > limit;
}

/** Returns the first `limit` grapheme clusters of `text`. */
export function truncateText(text, limit) {
  if (text.length <= limit) {
    return text;
  }
  let clusterCount = 0;
  for (const {index} of graphemeSegments(text)) {
    if (clusterCount === limit) {
      return text.slice(0, index);
    }
    clusterCount += 1;
  }
  return text;
}

/** Like `truncateText`, and appends an ellipsis when `text` is cut. */
export function ellipsizeText(text, limit) {
  const prefix = truncateText(text, limit);
  return prefix === text ? text : `${prefix.trimEnd()}…`;
}

/** Returns false when `text` is only whitespace and invisible characters. */
export function hasVisibleText(text) {
  return VISIBLE_CHARACTER.test(text);
}

/**
 * Returns `text` in the form that SQLite stores and returns unchanged: without
 * U+0000 or lone surrogates, and with LF line breaks.
 */
export function sanitizeText(text) {
  return text
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .replace(SURROGATE_PAIR_OR_LONE_SURROGATE, match =>
      match.length === 2 ? match : '\uFFFD',
    );
}

/** Replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

/** Returns a prefix of `text` that is long enough for `limit` clusters. */
function getBoundedPrefix(text, limit) {
  const maximumLength = limit * MAXIMUM_CLUSTER_LENGTH;
  return text.length <= maximumLength
    ? text
    : text.slice(0, maximumLength).replace(TRAILING_HIGH_SURROGATE, '');
}

function removeLeadingInvisibles(text) {
  const start = text.search(VISIBLE_CHARACTER);
  return start === -1 ? '' : text.slice(start);
}

/**
 * Returns the range of the title in `body`, in UTF-16 units: the first line
 * with visible text, cut to the title limit. Returns null without such a line.
 */
export function findTitleRange(body) {
  const start = body.search(VISIBLE_CHARACTER);
  if (start === -1) {
    return null;
  }
  const prefix = getBoundedPrefix(body.slice(start), TITLE_CHARACTER_LIMIT);
  const [line] = prefix.split(/[\n\r\u2028\u2029]/, 1);
  const title = truncateText(line, TITLE_CHARACTER_LIMIT).trimEnd();
  return {start, end: start + title.length};
}

export function getNoteTitle({body, hasHandwriting, photoCount}) {
  const range = findTitleRange(body);
  if (range) {
    return body.slice(range.start, range.end);
  }
  if (hasHandwriting) {
    return 'Handwritten note';
  }
  return photoCount > 0 ? 'Photo note' : 'Empty note';
}

/** Returns the start of `text` on one line, cut to the snippet limit. */
export function getSnippetText(text) {
  const prefix = getBoundedPrefix(text, SNIPPET_CHARACTER_LIMIT);
  const line = collapseWhitespace(prefix);
  return truncateText(line, SNIPPET_CHARACTER_LIMIT).trimEnd();
}

/** Returns the start of the text that follows the title, on one line. */
export function getNoteSnippet(body) {
  const range = findTitleRange(body);
  return range
    ? getSnippetText(removeLeadingInvisibles(body.slice(range.end)))
    : '';
}

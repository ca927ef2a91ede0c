import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {findMatchRange} from './search';
import {collapseWhitespace, findTitleRange, getSnippetText} from './text';

// In Latin characters: a little under one line of a two-line snippet.
const LEADING_CONTEXT_WIDTH = 28;
const LEADING_CONTEXT_MAXIMUM_LENGTH = 160;
// Hangul, CJK and emoji, which are about twice as wide, start here.
const FIRST_WIDE_CHARACTER = '\u1100';

/** Returns the end of `text` on one line, with an ellipsis if it was cut. */
function getLeadingContext(text) {
  const suffix = text.slice(-LEADING_CONTEXT_MAXIMUM_LENGTH);
  const isSuffixWhole = suffix.length === text.length;
  const clusters = collectGraphemes(collapseWhitespace(suffix).trimStart());
  // A cut suffix can start inside its first cluster.
  const minimumIndex = isSuffixWhole ? 0 : 1;
  let index = clusters.length;
  let width = 0;
  while (index > minimumIndex && width < LEADING_CONTEXT_WIDTH) {
    index -= 1;
    width += clusters[index] < FIRST_WIDE_CHARACTER ? 1 : 2;
  }
  const context = clusters.slice(index).join('');
  if (isSuffixWhole && index === 0) {
    return context;
  }
  const startsInsideWord = clusters[index - 1] !== ' ';
  return `…${startsInsideWord ? context.replace(/^\S{0,12} /, '') : context}`;
}

/**
 * Locates the first match of `query` in `body` for display. Returns
 * `{field, before, match, after}`, where `field` is the part of the row that the
 * three texts replace, 'title' or 'snippet'. Returns null without a match.
 */
export function getMatchExcerpt(body, query) {
  const range = findMatchRange(body, query);
  const title = findTitleRange(body);
  if (!range || !title) {
    return null;
  }
  const match = body.slice(range.start, range.end);
  if (range.start >= title.start && range.end <= title.end) {
    return {
      field: 'title',
      before: body.slice(title.start, range.start),
      match,
      after: body.slice(range.end, title.end),
    };
  }
  // The context repeats the title only when the match is on the title's line.
  const isOnTitleLine = !body.slice(title.end, range.start).includes('\n');
  const contextStart = isOnTitleLine ? title.start : title.end;
  return {
    field: 'snippet',
    before: getLeadingContext(body.slice(contextStart, range.start)),
    match,
    after: getSnippetText(body.slice(range.end)),
  };
}

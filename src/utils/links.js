// Endings that make a bare domain a link. File extensions (md, py, sh, zip) are
// absent on purpose.
const COMMON_ENDINGS = new Set(
  `com org net edu gov info biz io co dev xyz tv fm eu uk de fr es nl ch se dk fi
  pt cz ie ru ua ca au nz jp cn kr tw br mx za`.split(/\s+/),
);
// Endings that are also words or file extensions: links only before a path.
const AMBIGUOUS_ENDINGS = new Set(
  'ai app at be gg gl in is it ly me no pl so to us'.split(' '),
);
const TRAILING_PUNCTUATION = new Set(".,:;!?'*~");

// Detection is linear because no two alternatives of a repetition match the
// same character, and because WORD consumes whatever failed to be a link.
const SCHEME = '[Hh][Tt][Tt][Pp][Ss]?://';

// Thai, Lao, Myanmar, Khmer, Japanese, Chinese and Korean text follows a link
// without a space. A change from ASCII to one of these scripts ends the link.
const UNSPACED_SCRIPT =
  '[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u9FFF\uAC00-\uD7A3]';
const NO_SCRIPT_CHANGE = `(?!(?<=[A-Za-z0-9])${UNSPACED_SCRIPT})`;
const ANY_ALPHANUMERIC = '\\p{L}\\p{M}\\p{N}';

const PATH_CHARACTER =
  `(?:${NO_SCRIPT_CHANGE}(?![,;]${SCHEME})` +
  `[${ANY_ALPHANUMERIC}._~:/?#@!$&'*+,;=%|-])`;
const addBracketLevel = content =>
  `(?:${PATH_CHARACTER}|\\(${content}*\\)|\\[${content}*\\])`;
const PATH = `[/?#]${addBracketLevel(addBracketLevel(PATH_CHARACTER))}*`;
const PORT_AND_PATH = `(?::\\d{1,5})?(?:${PATH})?`;

const URL_LABEL = `(?:${NO_SCRIPT_CHANGE}[${ANY_ALPHANUMERIC}_-])+`;
const URL_HOST = `(?:${URL_LABEL}(?:\\.${URL_LABEL})*|\\[[0-9A-Fa-f:]{2,39}\\])`;
const FULL_URL = `${SCHEME}(?:[\\w.%:-]{1,64}@)?${URL_HOST}${PORT_AND_PATH}`;

// Without a scheme, only Latin, Greek and Cyrillic letters form a name.
const NAME_CHARACTER = `(?:(?!${SCHEME})[A-Za-z0-9À-ÖØ-öø-\u052F])`;
const LABEL = `${NAME_CHARACTER}+(?:-+${NAME_CHARACTER}+)*`;
const WORD_CONNECTOR = '(?:[.@]|[_%+-]+)';
const WORD = `${NAME_CHARACTER}+(?:${WORD_CONNECTOR}${NAME_CHARACTER}+)*`;
const WORD_END = `(?!${WORD_CONNECTOR}?${NAME_CHARACTER})`;
const DOMAIN = `(?:${LABEL}\\.)+(?:(?!${SCHEME})[A-Za-z]){2,24}${WORD_END}`;
// The lookahead rejects image names such as icon@2x.png.
const EMAIL_ADDRESS = `[A-Za-z0-9][\\w.+'-]{0,63}@(?!\\dx\\.)${DOMAIN}`;
// The lookbehind rejects the parts of a file path, a handle or another scheme.
const BARE_URL = `(?<![/\\\\@])(${DOMAIN})(${PORT_AND_PATH})`;

// Skips ordinary prose in one match instead of one match per word.
const PLAIN_WORDS = '(?:[A-Za-z0-9]+\\s+)+';

const LINK_OR_WORD = new RegExp(
  `${PLAIN_WORDS}|(${FULL_URL})|(${EMAIL_ADDRESS})|${BARE_URL}|${WORD}`,
  'gu',
);

function removeTrailingPunctuation(text) {
  let end = text.length;
  while (TRAILING_PUNCTUATION.has(text[end - 1])) {
    end -= 1;
  }
  return text.slice(0, end);
}

function isLinkedDomain(domain, portAndPath) {
  const labels = domain.split('.');
  if (labels[0].toLowerCase() === 'www') {
    return labels.length > 2;
  }
  // A capitalized ending starts a sentence: "See you at 5.Net prices follow".
  const isUpperCase = domain === domain.toUpperCase();
  const ending = isUpperCase ? labels.at(-1).toLowerCase() : labels.at(-1);
  return (
    COMMON_ENDINGS.has(ending) ||
    (AMBIGUOUS_ENDINGS.has(ending) && portAndPath.includes('/'))
  );
}

/** Returns the URL that a match of LINK_OR_WORD opens, or null for a word. */
function getMatchUrl([text, fullUrl, emailAddress, domain, portAndPath]) {
  if (fullUrl) {
    return text.replace(/^https?/i, scheme => scheme.toLowerCase());
  }
  if (emailAddress) {
    return `mailto:${text}`;
  }
  return domain && isLinkedDomain(domain, portAndPath)
    ? `https://${text}`
    : null;
}

/**
 * Returns `{start, end, url}` for each link in `text`, in order. The range is
 * in UTF-16 units, and the scheme of `url` is http, https or mailto.
 */
export function detectLinks(text) {
  const links = [];
  for (const match of text.matchAll(LINK_OR_WORD)) {
    const url = getMatchUrl(match);
    if (url) {
      links.push({
        start: match.index,
        end: match.index + removeTrailingPunctuation(match[0]).length,
        url: removeTrailingPunctuation(url),
      });
    }
  }
  return links;
}

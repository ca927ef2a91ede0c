import fc from 'fast-check';
import {
  BODY_CHARACTER_LIMIT,
  countCharacters,
  ellipsizeText,
  exceedsCharacterLimit,
  getNoteSnippet,
  getNoteTitle,
  hasVisibleText,
  sanitizeText,
  truncateText,
} from '../../src/utils/text';

const FAMILY = '👨‍👩‍👧‍👦';
const randomText = fc.string({
  unit: fc.constantFrom('a', '\u0301', '\n', '👋', '🏽', '🇵', '\u200D', '한'),
  maxLength: 40,
  size: 'max',
});

describe('countCharacters', () => {
  test.each([
    ['empty text', '', 0],
    ['an emoji and a line break', 'Hi 👋\nok', 7],
    ['a joined emoji', FAMILY, 1],
    ['two flags', '🇵🇹🇯🇵', 2],
    ['a combining accent', 'e\u0301', 1],
    ['a Hindi conjunct', 'क्षि', 1],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });
});

describe('exceedsCharacterLimit', () => {
  test('accepts emoji up to the limit', () => {
    const text = '👋'.repeat(BODY_CHARACTER_LIMIT);

    expect(exceedsCharacterLimit(text, BODY_CHARACTER_LIMIT)).toBe(false);
  });

  test('refuses a 1 MB paste', () => {
    const text = 'a'.repeat(1024 * 1024);

    expect(exceedsCharacterLimit(text, BODY_CHARACTER_LIMIT)).toBe(true);
  });

  test('agrees with a full count', () => {
    fc.assert(
      fc.property(randomText, fc.nat(20), (text, limit) => {
        expect(exceedsCharacterLimit(text, limit)).toBe(
          countCharacters(text) > limit,
        );
      }),
      {numRuns: 1000},
    );
  });
});

describe('truncateText', () => {
  test('keeps the first clusters whole', () => {
    const segmenter = new Intl.Segmenter();
    fc.assert(
      fc.property(randomText, fc.nat(20), (text, limit) => {
        const clusters = [...segmenter.segment(text)].map(
          ({segment}) => segment,
        );
        expect(truncateText(text, limit)).toBe(
          clusters.slice(0, limit).join(''),
        );
      }),
    );
  });
});

describe('ellipsizeText', () => {
  test.each([
    ['Trip', 'Trip'],
    ['Trip to Lisbon', 'Trip…'],
  ])('shortens %j to %j', (text, expectedText) => {
    expect(ellipsizeText(text, 5)).toBe(expectedText);
  });
});

describe('hasVisibleText', () => {
  test.each(['', ' \n\t\u00A0\u3000', '\u200B\u200D\uFEFF\u200F', '\u3164'])(
    'is false for %j',
    text => {
      expect(hasVisibleText(text)).toBe(false);
    },
  );

  test.each([' a ', '.', '👋', '\u200Fא'])('is true for %j', text => {
    expect(hasVisibleText(text)).toBe(true);
  });
});

describe('sanitizeText', () => {
  test('removes U+0000', () => {
    expect(sanitizeText('a\0b')).toBe('ab');
  });

  test('turns CRLF and CR into LF', () => {
    expect(sanitizeText('a\r\nb\rc\n')).toBe('a\nb\nc\n');
  });

  test('replaces lone surrogates and keeps pairs', () => {
    expect(sanitizeText('\uD83D👋\uDC4B')).toBe('\uFFFD👋\uFFFD');
  });
});

describe('getNoteTitle', () => {
  test('is the first line with visible text, trimmed', () => {
    expect(getNoteTitle({body: ' \n\u200B\n  Shopping \nMilk'})).toBe(
      'Shopping',
    );
  });

  test('is cut to 60 whole clusters', () => {
    expect(getNoteTitle({body: FAMILY.repeat(61)})).toBe(FAMILY.repeat(60));
  });

  test('is bounded when one cluster has thousands of marks', () => {
    const title = getNoteTitle({body: `a${'\u0301'.repeat(50000)}`});

    expect(title.length).toBeLessThan(1000);
  });

  test.each([
    ['Handwritten note', true, 2],
    ['Photo note', false, 2],
    ['Empty note', false, 0],
  ])('falls back to "%s"', (expectedTitle, hasHandwriting, photoCount) => {
    expect(getNoteTitle({body: ' \n', hasHandwriting, photoCount})).toBe(
      expectedTitle,
    );
  });
});

describe('getNoteSnippet', () => {
  test('is the text after the title on one line', () => {
    expect(getNoteSnippet('Shopping\n\nMilk\n\tEggs \n')).toBe('Milk Eggs');
  });

  test.each(['', 'Shopping', 'Shopping\n \u200B'])('is empty for %j', body => {
    expect(getNoteSnippet(body)).toBe('');
  });

  test('continues a first line that is longer than the title', () => {
    expect(getNoteSnippet(`${'a'.repeat(60)}bc\nd`)).toBe('bc d');
  });

  test('is cut to 160 whole clusters', () => {
    expect(getNoteSnippet(`Title\n${FAMILY.repeat(200)}`)).toBe(
      FAMILY.repeat(160),
    );
  });

  test('is bounded when one cluster has thousands of marks', () => {
    const snippet = getNoteSnippet(`Title\na${'\u0301'.repeat(50000)}`);

    expect(snippet.length).toBeLessThan(3000);
  });
});

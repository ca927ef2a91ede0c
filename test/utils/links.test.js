import fc from 'fast-check';
import {detectLinks} from '../../src/utils/links';

function listLinkTexts(text) {
  return detectLinks(text).map(({start, end}) => text.slice(start, end));
}

test.each([
  ['http://example.com', 'http://example.com'],
  ['https://example.com/a?b=c#d', 'https://example.com/a?b=c#d'],
  ['HTTPS://Example.com/Path', 'https://Example.com/Path'],
  ['http://localhost:8080/', 'http://localhost:8080/'],
  ['http://[::1]:8080/a', 'http://[::1]:8080/a'],
  ['https://user:key@example.com', 'https://user:key@example.com'],
  ['https://пример.рф/путь', 'https://пример.рф/путь'],
  ['www.example.museum', 'https://www.example.museum'],
  ['example.com', 'https://example.com'],
  ['EXAMPLE.COM', 'https://EXAMPLE.COM'],
  ['shop.example.co.uk/a', 'https://shop.example.co.uk/a'],
  ['bücher-example.de', 'https://bücher-example.de'],
  ['example.me/a', 'https://example.me/a'],
  ['first.last+tag@example.org', 'mailto:first.last+tag@example.org'],
  ["o'name@example.org", "mailto:o'name@example.org"],
])('%s opens %s', (text, url) => {
  expect(detectLinks(text)).toEqual([{start: 0, end: text.length, url}]);
});

test.each([
  ['See example.com.', 'example.com'],
  ['Is it https://example.com/a?!', 'https://example.com/a'],
  ['"https://example.com/a",', 'https://example.com/a'],
  ["'https://example.com/a'", 'https://example.com/a'],
  ['<https://example.com/a>', 'https://example.com/a'],
  ['**example.com/a**', 'example.com/a'],
  ['Write to info@example.com; thanks', 'info@example.com'],
  ["example.com's page", 'example.com'],
  ['example.com...and more', 'example.com'],
])('the punctuation around the link in %s is dropped', (text, expected) => {
  expect(listLinkTexts(text)).toEqual([expected]);
});

test.each([
  ['https://example.com/Mars_(planet)', 'https://example.com/Mars_(planet)'],
  ['(https://example.com/Mars_(planet))', 'https://example.com/Mars_(planet)'],
  ['https://example.com/a_(b_(c))', 'https://example.com/a_(b_(c))'],
  ['https://example.com/?a[]=1', 'https://example.com/?a[]=1'],
  ['(see https://example.com/a).', 'https://example.com/a'],
  ['[title](https://example.com/a)', 'https://example.com/a'],
  ['https://example.com/a(see below)', 'https://example.com/a'],
])('only balanced brackets belong to the link in %s', (text, expected) => {
  expect(listLinkTexts(text)).toEqual([expected]);
});

test.each([
  ['请看https://example.com/a。然后回复', ['https://example.com/a']],
  ['詳細はexample.comを見て', ['example.com']],
  ['https://example.com/a를 보세요', ['https://example.com/a']],
  ['（https://example.com/wiki/東京）です', ['https://example.com/wiki/東京']],
  ['連絡はinfo@example.comまで', ['info@example.com']],
  ['seehttps://example.com', ['https://example.com']],
  ['Link.https://example.com', ['https://example.com']],
  ['example.com,example.org', ['example.com', 'example.org']],
  ['http://a.com/1,http://b.com/2', ['http://a.com/1', 'http://b.com/2']],
  ['example.com/a👍', ['example.com/a']],
])('links are found without spaces in %s', (text, expected) => {
  expect(listLinkTexts(text)).toEqual(expected);
});

test.each([
  '10.01.2027',
  '1.Jan.2027',
  '€12.50',
  '3.99/kg',
  'v1.2.3',
  'e.g. this',
  'readme.md',
  'main.py',
  'archive.tar.gz',
  'photos.zip',
  'logo.ai',
  'example.com.pdf',
  'my_file.net',
  'icon@2x.png',
  'package@1.2.3',
  '@name.dev',
  'src/notes.org',
  'It is done.It works',
  'Prices rose.Net profit fell',
  'https://',
  'www.',
])('%s is not a link', text => {
  expect(detectLinks(text)).toEqual([]);
});

test.each([
  'ftp://example.com',
  'file:///etc/example.com',
  'tel:+15550100',
  'jotfold://new',
  'data:text/html,hello',
])('%s has a scheme that is not opened', text => {
  expect(detectLinks(text)).toEqual([]);
});

test('ranges are in UTF-16 units', () => {
  expect(detectLinks('👋\nexample.com')).toMatchObject([{start: 3, end: 14}]);
});

describe('on random input', () => {
  const fragments = [
    ...['http://', 'https://', 'www.', 'mailto:', '.com', '.me', 'a', '1'],
    ...[...".@/-_:?,'()[] \n", 'é', '東', '👋', '\uD83D', '\0'],
  ];
  const randomText = fc.string({
    unit: fc.constantFrom(...fragments),
    maxLength: 60,
    size: 'max',
  });

  test('ranges are ordered, not empty and do not overlap', () => {
    fc.assert(
      fc.property(randomText, text => {
        let previousEnd = 0;
        for (const {start, end} of detectLinks(text)) {
          expect(start).toBeGreaterThanOrEqual(previousEnd);
          expect(end).toBeGreaterThan(start);
          previousEnd = end;
        }
      }),
      {numRuns: 1000},
    );
  });

  test('every URL is http, https or mailto', () => {
    fc.assert(
      fc.property(randomText, text =>
        detectLinks(text).every(({url}) => /^(https?:\/\/|mailto:)/.test(url)),
      ),
      {numRuns: 1000},
    );
  });

  // Quadratic detection would exceed the test timeout at this length.
  test('a link is found after 200,000 units of a repeated pattern', () => {
    const pattern = fc.string({
      unit: fc.constantFrom(...fragments),
      minLength: 1,
      maxLength: 5,
    });
    fc.assert(
      fc.property(pattern, unit => {
        const text = `${''.padEnd(200000, unit)} example.org`;
        expect(detectLinks(text).at(-1).url).toBe('https://example.org');
      }),
      {numRuns: 40},
    );
  });
});

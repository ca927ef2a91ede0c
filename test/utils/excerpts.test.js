import {getMatchExcerpt} from '../../src/utils/excerpts';

test('a match in the title splits the title', () => {
  expect(getMatchExcerpt('\nIced Café de olla\nCinnamon', 'cafe')).toEqual({
    field: 'title',
    before: 'Iced ',
    match: 'Café',
    after: ' de olla',
  });
});

test('a match below the title has the surrounding lines as context', () => {
  expect(getMatchExcerpt('Shopping\nMilk\nCafé\nRice\n', 'cafe')).toEqual({
    field: 'snippet',
    before: 'Milk ',
    match: 'Café',
    after: ' Rice',
  });
});

test('long leading context starts at a word, after an ellipsis', () => {
  const body = 'Lisbon\nOn the first morning get custard tarts at the Café';

  expect(getMatchExcerpt(body, 'cafe').before).toBe(
    '…get custard tarts at the ',
  );
});

test('leading context has half as many wide characters', () => {
  const body = `予定\n${'あ'.repeat(100)}会議`;

  expect(getMatchExcerpt(body, '会議').before).toBe(`…${'あ'.repeat(14)}`);
});

test('leading context splits no grapheme cluster', () => {
  const body = `Family\n${'👨‍👩‍👧‍👦'.repeat(50)} photo`;

  expect(getMatchExcerpt(body, 'photo').before).toMatch(/^…(👨‍👩‍👧‍👦)+ $/u);
});

test('a match across the end of a cut title is shown whole in the snippet', () => {
  const body = `${'word '.repeat(11)}cafeteria`;

  expect(getMatchExcerpt(body, 'cafeteria')).toMatchObject({
    field: 'snippet',
    match: 'cafeteria',
  });
});

test('there is no excerpt without a match', () => {
  expect(getMatchExcerpt('Tea', 'cafe')).toBeNull();
});

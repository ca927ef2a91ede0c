import fc from 'fast-check';
import {createEditLimitCheck} from '../../src/utils/edit_limit';
import * as textRules from '../../src/utils/text';

const {countCharacters} = textRules;

test('agrees with a full count after any edit of a text near the limit', () => {
  const unit = fc.constantFrom(...'a\u0301\n👋🏽🇵\u200Dक्\uD83D');
  const edit = fc.record({
    original: fc.string({unit, minLength: 100, maxLength: 600, size: 'max'}),
    start: fc.nat(600),
    deletedLength: fc.nat(30),
    insertedText: fc.string({unit, maxLength: 30, size: 'max'}),
    remainingCount: fc.nat(20),
  });
  fc.assert(
    fc.property(
      edit,
      ({original, start, deletedLength, insertedText, remainingCount}) => {
        const limit = countCharacters(original) + remainingCount;
        const exceedsLimit = createEditLimitCheck(limit);
        exceedsLimit(original);

        const text =
          original.slice(0, start) +
          insertedText +
          original.slice(start + deletedLength);

        expect(exceedsLimit(text)).toBe(countCharacters(text) > limit);
      },
    ),
    {numRuns: 500},
  );
});

test('refuses a replacement that adds characters but no UTF-16 units', () => {
  const exceedsLimit = createEditLimitCheck(1000);
  exceedsLimit('👋'.repeat(900));

  expect(exceedsLimit('a'.repeat(1800))).toBe(true);
});

test('does not count again after a keystroke far from the limit', () => {
  const exceedsLimit = createEditLimitCheck(1000);
  const half = '👋'.repeat(450);
  exceedsLimit(half + half);
  const fullCheck = jest.spyOn(textRules, 'exceedsCharacterLimit');

  exceedsLimit(`${half}a${half}`);

  expect(fullCheck).not.toHaveBeenCalled();
});

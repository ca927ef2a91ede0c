import {detectLinks} from '../../src/utils/links';
import {groupLines, splitLinkedLines} from '../../src/utils/text_lines';

test('lines carry their end offset and their links', () => {
  const text = 'See example.com now\n\nBye';

  expect(splitLinkedLines(text, detectLinks(text))).toEqual([
    {
      end: 19,
      spans: [
        {text: 'See '},
        {text: 'example.com', url: 'https://example.com'},
        {text: ' now'},
      ],
    },
    {end: 20, spans: []},
    {end: 24, spans: [{text: 'Bye'}]},
  ]);
});

test.each([
  [3, [[1], [2], [3]]],
  [2, [[1, 2], [3]]],
])('three lines with a limit of %i groups', (groupLimit, expectedGroups) => {
  expect(groupLines([1, 2, 3], groupLimit)).toEqual(expectedGroups);
});

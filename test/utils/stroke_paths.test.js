import {mergeStrokes, splitAtLastBlock} from '../../src/utils/stroke_paths';

function createStroke(position, properties) {
  return {
    id: `stroke-${position}`,
    position,
    color: '#E5484D',
    width: 3,
    points: `${position},0,${position},9`,
    ...properties,
  };
}

function createStrokes(strokeCount) {
  return Array.from({length: strokeCount}, (_, index) => createStroke(index));
}

describe('mergeStrokes', () => {
  test('joins consecutive strokes of one pen as subpaths', () => {
    const paths = mergeStrokes(createStrokes(2));

    expect(paths.map(path => path.pathData)).toEqual(['M0,0,0,9M1,0,1,9']);
  });

  test.each([{color: '#2F7CF6'}, {width: 6}])(
    'keeps a stroke with %j between its neighbours',
    properties => {
      const strokes = [
        createStroke(0),
        createStroke(1, properties),
        createStroke(2),
      ];

      expect(mergeStrokes(strokes).map(path => path.id)).toEqual([
        'stroke-0',
        'stroke-1',
        'stroke-2',
      ]);
    },
  );

  test('draws 500 strokes of one pen with 20 paths', () => {
    expect(mergeStrokes(createStrokes(500))).toHaveLength(20);
  });

  test('leaves later paths unchanged when the first stroke is erased', () => {
    const strokes = createStrokes(100);

    expect(mergeStrokes(strokes.slice(1)).slice(1)).toEqual(
      mergeStrokes(strokes).slice(1),
    );
  });
});

describe('splitAtLastBlock', () => {
  test.each([0, 1, 25, 26, 60])('keeps all of %d strokes in order', count => {
    const strokes = createStrokes(count);

    const {earlierStrokes, recentStrokes} = splitAtLastBlock(strokes);

    expect([...earlierStrokes, ...recentStrokes]).toEqual(strokes);
  });

  test('keeps the earlier strokes unchanged while a block fills', () => {
    expect(splitAtLastBlock(createStrokes(75)).earlierStrokes).toEqual(
      splitAtLastBlock(createStrokes(51)).earlierStrokes,
    );
  });
});

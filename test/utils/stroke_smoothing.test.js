import fc from 'fast-check';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  parsePoints,
} from '../../src/utils/stroke_paths';
import {
  extendTrace,
  getPagePoint,
  getTracePoints,
  startTrace,
} from '../../src/utils/stroke_smoothing';

const pagePoint = fc.record({
  x: fc.integer({min: 0, max: PAGE_WIDTH}),
  y: fc.integer({min: 0, max: PAGE_HEIGHT}),
});
const sampleList = fc.array(pagePoint, {minLength: 1, maxLength: 12});

function traceSamples([firstSample, ...laterSamples]) {
  const trace = laterSamples.reduce(extendTrace, startTrace(firstSample));
  return parsePoints(getTracePoints(trace));
}

/** Returns the largest change of direction along `coordinates`, in degrees. */
function getLargestTurn(coordinates) {
  const directions = [];
  for (let index = 2; index < coordinates.length; index += 2) {
    const dx = coordinates[index] - coordinates[index - 2];
    const dy = coordinates[index + 1] - coordinates[index - 1];
    directions.push((Math.atan2(dy, dx) * 180) / Math.PI);
  }
  const turns = directions
    .slice(1)
    .map((direction, index) => Math.abs(direction - directions[index]));
  return Math.max(...turns);
}

describe('getPagePoint', () => {
  test.each([300, 750])('maps the centre of a page %d points wide', width => {
    const touch = {x: width / 2, y: (width * 2) / 3};

    expect(getPagePoint(touch, width)).toEqual({x: 3750, y: 5000});
  });

  test('moves a touch outside the page to its edge', () => {
    expect(getPagePoint({x: -30, y: 900}, 300)).toEqual({x: 0, y: 10000});
  });
});

describe('a trace', () => {
  test('starts exactly at its first sample', () => {
    fc.assert(
      fc.property(sampleList, samples => {
        const [x, y] = traceSamples(samples);

        expect({x, y}).toEqual({...samples[0]});
      }),
    );
  });

  test('ends at its last sample', () => {
    const coordinates = traceSamples([
      {x: 0, y: 0},
      {x: 900, y: 100},
      {x: 1200, y: 700},
    ]);

    expect(coordinates.slice(-2)).toEqual([1200, 700]);
  });

  test('consists of integer coordinates on the page', () => {
    const isOnPage = (value, index) =>
      Number.isInteger(value) &&
      value >= 0 &&
      value <= (index % 2 === 0 ? PAGE_WIDTH : PAGE_HEIGHT);

    fc.assert(
      fc.property(sampleList, samples => {
        expect(traceSamples(samples).every(isOnPage)).toBe(true);
      }),
    );
  });

  test('of one sample is a zero-length line', () => {
    expect(traceSamples([{x: 40, y: 70}])).toEqual([40, 70, 40, 70]);
  });

  test('ignores the jitter of a resting finger', () => {
    const samples = [
      {x: 40, y: 70},
      {x: 45, y: 66},
      {x: 38, y: 74},
    ];

    expect(traceSamples(samples)).toEqual([40, 70, 40, 70]);
  });

  test('rounds a right angle between distant samples', () => {
    const coordinates = traceSamples([
      {x: 0, y: 0},
      {x: 2000, y: 0},
      {x: 2000, y: 2000},
    ]);

    expect(getLargestTurn(coordinates)).toBeLessThan(10);
  });
});

import fc from 'fast-check';
import {
  ERASER_RADIUS,
  fitPage,
  getPreviewArea,
  isStrokeHit,
} from '../../src/utils/stroke_geometry';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../src/utils/stroke_paths';

const createStroke = (points, width = 1) => ({points, width});

function isHitByTap(stroke, point) {
  return isStrokeHit(stroke, point, point);
}

describe('isStrokeHit', () => {
  const line = createStroke('3000,1000,3000,9000');

  test('a tap between the points of a stroke hits it', () => {
    expect(isHitByTap(line, {x: 3100, y: 5000})).toBe(true);
  });

  test('a swipe hits a stroke that lies between two samples', () => {
    expect(isStrokeHit(line, {x: 0, y: 5000}, {x: 7000, y: 5000})).toBe(true);
  });

  test('a swipe hits a dot beside its path', () => {
    const dot = createStroke('3000,5100,3000,5100');

    expect(isStrokeHit(dot, {x: 0, y: 5000}, {x: 7000, y: 5000})).toBe(true);
  });

  test('a swipe that stops before a stroke misses it', () => {
    expect(isStrokeHit(line, {x: 0, y: 5000}, {x: 2500, y: 5000})).toBe(false);
  });

  test('a tap inside an outline misses it', () => {
    const square = createStroke('0,0,4000,0,4000,4000,0,4000,0,0');

    expect(isHitByTap(square, {x: 2000, y: 2000})).toBe(false);
  });

  test.each([
    [1, false],
    [6, true],
  ])('the edge of a stroke of width %d counts', (width, expected) => {
    const point = {x: 3000 + ERASER_RADIUS + 50, y: 5000};

    expect(isHitByTap(createStroke(line.points, width), point)).toBe(expected);
  });
});

describe('getPreviewArea', () => {
  const pagePoint = fc.tuple(
    fc.integer({min: 0, max: PAGE_WIDTH}),
    fc.integer({min: 0, max: PAGE_HEIGHT}),
  );

  test('contains every point', () => {
    const pointList = fc.array(pagePoint, {minLength: 2, maxLength: 5});
    fc.assert(
      fc.property(fc.array(pointList, {minLength: 1}), pointLists => {
        const area = getPreviewArea(
          pointLists.map(points => createStroke(points.join(','))),
        );
        const isInside = ([x, y]) =>
          x >= area.x &&
          x <= area.x + area.width &&
          y >= area.y &&
          y <= area.y + area.height;

        expect(pointLists.flat().every(isInside)).toBe(true);
      }),
    );
  });

  test('is a strip of the page for one line of writing', () => {
    const area = getPreviewArea([createStroke('500,4800,7000,5200')]);

    expect(area).toEqual({x: 0, y: 3750, width: 7500, height: 2500});
  });

  test('is wider than tall for a full page', () => {
    const area = getPreviewArea([createStroke('0,0,7500,10000')]);

    expect(area.width).toBeGreaterThan(area.height);
  });
});

describe('fitPage', () => {
  test.each([
    [
      {width: 358, height: 600},
      {width: 357, height: 476},
    ],
    [
      {width: 700, height: 281},
      {width: 210, height: 280},
    ],
  ])('fits a 3:4 page into %j', (area, expected) => {
    expect(fitPage(area)).toEqual(expected);
  });
});

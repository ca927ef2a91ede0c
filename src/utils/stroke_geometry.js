// Coordinates and distances are in page units unless stated otherwise.
import {getLineWidth, PAGE_WIDTH, parsePoints} from './stroke_paths';

export const ERASER_RADIUS = 220;

const PREVIEW_MARGIN = 800;
const PREVIEW_MINIMUM_HEIGHT = 2500;
const PREVIEW_MINIMUM_ASPECT_RATIO = 1.25;

const boundsByStroke = new WeakMap();

function computeBounds(coordinates) {
  let [left, top] = coordinates;
  let [right, bottom] = coordinates;
  for (let index = 2; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    // Comparisons, because Math.min and Math.max are calls in an interpreter.
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
  }
  return {left, top, right, bottom};
}

function getStrokeBounds(stroke) {
  if (!boundsByStroke.has(stroke)) {
    boundsByStroke.set(stroke, computeBounds(parsePoints(stroke.points)));
  }
  return boundsByStroke.get(stroke);
}

function getDistanceToSegment(point, start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const t =
    squaredLength === 0
      ? 0
      : Math.min(Math.max(projection / squaredLength, 0), 1);
  return Math.hypot(start.x + t * dx - point.x, start.y + t * dy - point.y);
}

/** The sign of the result tells on which side of the line `point` lies. */
function getCrossProduct(point, start, end) {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

/** Returns the shortest distance between the segments `a`–`b` and `c`–`d`. */
function getSegmentDistance(a, b, c, d) {
  const isCrossing =
    getCrossProduct(a, c, d) * getCrossProduct(b, c, d) < 0 &&
    getCrossProduct(c, a, b) * getCrossProduct(d, a, b) < 0;
  return isCrossing
    ? 0
    : Math.min(
        getDistanceToSegment(a, c, d),
        getDistanceToSegment(b, c, d),
        getDistanceToSegment(c, a, b),
        getDistanceToSegment(d, a, b),
      );
}

/** Returns whether the eraser touches `stroke` on its way from `start` to `end`. */
export function isStrokeHit(stroke, start, end) {
  const hitDistance = ERASER_RADIUS + getLineWidth(stroke.width) / 2;
  const {left, top, right, bottom} = getStrokeBounds(stroke);
  if (
    Math.max(start.x, end.x) < left - hitDistance ||
    Math.min(start.x, end.x) > right + hitDistance ||
    Math.max(start.y, end.y) < top - hitDistance ||
    Math.min(start.y, end.y) > bottom + hitDistance
  ) {
    return false;
  }
  const coordinates = parsePoints(stroke.points);
  for (let index = 2; index < coordinates.length; index += 2) {
    const from = {x: coordinates[index - 2], y: coordinates[index - 1]};
    const to = {x: coordinates[index], y: coordinates[index + 1]};
    if (getSegmentDistance(start, end, from, to) <= hitDistance) {
      return true;
    }
  }
  return false;
}

/**
 * Returns `{x, y, width, height}`, the area that a preview of the non-empty
 * `strokes` shows: the page without its blank top and bottom, widened if
 * necessary to keep a landscape shape.
 */
export function getPreviewArea(strokes) {
  const allBounds = strokes.map(getStrokeBounds);
  const top = Math.min(...allBounds.map(bounds => bounds.top));
  const bottom = Math.max(...allBounds.map(bounds => bounds.bottom));
  const height = Math.max(
    bottom - top + 2 * PREVIEW_MARGIN,
    PREVIEW_MINIMUM_HEIGHT,
  );
  const width = Math.max(PAGE_WIDTH, height * PREVIEW_MINIMUM_ASPECT_RATIO);
  return {
    x: (PAGE_WIDTH - width) / 2,
    y: (top + bottom - height) / 2,
    width,
    height,
  };
}

/** Returns the size, in points, of the largest page that fits in `area`. */
export function fitPage(area) {
  // Whole multiples of 3 and 4 keep the ratio exact after pixel rounding.
  const unit = Math.floor(Math.min(area.width / 3, area.height / 4));
  return {width: 3 * unit, height: 4 * unit};
}

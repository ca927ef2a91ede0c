// A stroke's `points` is a polyline in page units, "x,y,x,y,…". Those integers
// are both SVG path data (after "M") and the contents of a JSON array.

export const PAGE_WIDTH = 7500;
export const PAGE_HEIGHT = 10000;

export const STROKE_WIDTHS = {thin: 1, medium: 3, thick: 6};

// In page units: about 1.5, 3.5 and 6.5 points on a phone.
const LINE_WIDTHS = {1: 32, 3: 72, 6: 136};

const STROKES_PER_BLOCK = 25;

/** Converts a stroke's `width` (1, 3 or 6) to page units. */
export function getLineWidth(width) {
  return LINE_WIDTHS[width];
}

export function getPathData(points) {
  'worklet';
  return `M${points}`;
}

/** Returns the points of a zero-length line, which a round cap draws as a dot. */
export function getDotPoints({x, y}) {
  'worklet';
  return `${x},${y},${x},${y}`;
}

/** Returns `points` as a flat array of numbers. */
export function parsePoints(points) {
  return JSON.parse(`[${points}]`);
}

// Blocks follow `position`, so erasing a stroke leaves other blocks unchanged.
function getBlockIndex(stroke) {
  return Math.floor(stroke.position / STROKES_PER_BLOCK);
}

/** Splits `strokes` into those of the last block and all earlier ones. */
export function splitAtLastBlock(strokes) {
  const isRecent = stroke =>
    getBlockIndex(stroke) === getBlockIndex(strokes.at(-1));
  return {
    earlierStrokes: strokes.filter(stroke => !isRecent(stroke)),
    recentStrokes: strokes.filter(isRecent),
  };
}

function canShareOnePath(first, second) {
  return (
    first.color === second.color &&
    first.width === second.width &&
    getBlockIndex(first) === getBlockIndex(second)
  );
}

/**
 * Returns `[{id, color, width, pathData}]` in drawing order. Each SVG path is a
 * native view, so consecutive strokes of one pen and block share a path.
 */
export function mergeStrokes(strokes) {
  const paths = [];
  strokes.forEach((stroke, index) => {
    const {id, color, width, points} = stroke;
    if (index > 0 && canShareOnePath(strokes[index - 1], stroke)) {
      paths.at(-1).pathData += getPathData(points);
    } else {
      paths.push({id, color, width, pathData: getPathData(points)});
    }
  });
  return paths;
}

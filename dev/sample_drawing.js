import {buildStrokeInsert} from '../src/database/strokes';
import {DEFAULT_INK, INKS} from '../src/theme/ink';
import {createId} from '../src/utils/ids';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  STROKE_WIDTHS,
} from '../src/utils/stroke_paths';
import {
  extendTrace,
  getTracePoints,
  startTrace,
} from '../src/utils/stroke_smoothing';

const getInk = name => INKS.find(ink => ink.name === name).color;

// Touch samples, as percentages of the page's width and height.
// prettier-ignore
const SAMPLES_BY_COLOR = {
  [DEFAULT_INK]: [
    [11,15, 12,15, 22,14.6, 32,15, 33,15, 33,16, 33.6,28, 33,40, 33,41, 32,41, 22,41.6, 11,41, 10,41, 10,40, 9.8,28, 10.6,15],
    [15,21, 21,20.6, 29,21],
    [15,25, 20,24.6, 24,25],
    [60,15, 61,15, 72,14.6, 82,15, 83,15, 83,16, 83.4,28, 83,40, 83,41, 82,41, 72,41.6, 61,41, 60,41, 60,40, 59.4,28, 60,15],
    [65,28, 69.4,31.4, 70,32, 70.6,31.2, 78,23],
    [28,59, 29,59, 40,58.4, 50,59, 51,59, 51,60, 51.8,72, 51,85, 51,86, 50,86, 40,86.6, 29,86, 28,86, 28,85, 27.2,72, 28,59],
  ],
  [getInk('Blue')]: [
    [37,29, 42,26, 49,25.6, 56,28],
    [52,24.4, 55.6,27.6, 56.2,28, 55.4,28.2, 51,29.4],
    [71,45, 72,54, 67,62, 58,66],
    [60,61.6, 58.2,65.4, 57.8,66, 58.8,66, 64,66.2],
  ],
  [getInk('Orange')]: [
    [
      40,66.6, 41.7,69.8, 43,70.5, 47.6,70.8, 47.8,71.3, 44.3,73.5, 43.8,74.7, 44.9,78,
      44.3,78.3, 40.4,76.5, 38.8,76.5, 34.9,78.3, 34.3,78, 35.4,74.7, 34.9,73.5, 31.4,71.3,
      31.6,70.8, 36.2,70.5, 37.5,69.8, 39.2,66.6, 40,66.6, 41.7,69.8,
    ],
  ],
};

function getStrokePoints(percentages) {
  const [firstPoint, ...laterPoints] = Array.from(
    {length: percentages.length / 2},
    (_, index) => ({
      x: Math.round((percentages[2 * index] * PAGE_WIDTH) / 100),
      y: Math.round((percentages[2 * index + 1] * PAGE_HEIGHT) / 100),
    }),
  );
  return getTracePoints(
    laterPoints.reduce(extendTrace, startTrace(firstPoint)),
  );
}

/** Returns the statements that give note `noteId` a sketch of three screens. */
export function buildSampleDrawing(noteId) {
  return Object.entries(SAMPLES_BY_COLOR)
    .flatMap(([color, samples]) =>
      samples.map(sample => ({color, points: getStrokePoints(sample)})),
    )
    .map((stroke, position) =>
      buildStrokeInsert(noteId, {
        ...stroke,
        id: createId(),
        position,
        width: STROKE_WIDTHS.medium,
      }),
    );
}

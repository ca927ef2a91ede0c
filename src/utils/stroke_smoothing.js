// Builds a stroke from touch samples on the UI thread. A worklet captures the
// functions that it calls where it is defined, so callees come first.
import {PAGE_HEIGHT, PAGE_WIDTH} from './stroke_paths';

// In page units. Samples closer than this are sensor noise.
const MINIMUM_SAMPLE_DISTANCE = 20;
// In page units: how far the polyline may deviate from the curve.
const FLATNESS_TOLERANCE = 2;

/** Converts `touch`, in points on a page `pageWidth` points wide, to page units. */
export function getPagePoint(touch, pageWidth) {
  'worklet';
  const scale = PAGE_WIDTH / pageWidth;
  return {
    x: Math.min(Math.max(Math.round(touch.x * scale), 0), PAGE_WIDTH),
    y: Math.min(Math.max(Math.round(touch.y * scale), 0), PAGE_HEIGHT),
  };
}

/** Returns the points after `start` of a polyline along a quadratic Bézier curve. */
function flattenCurve(start, control, end) {
  'worklet';
  const chordDeviation =
    Math.hypot(
      start.x - 2 * control.x + end.x,
      start.y - 2 * control.y + end.y,
    ) / 4;
  const segmentCount = Math.max(
    Math.ceil(Math.sqrt(chordDeviation / FLATNESS_TOLERANCE)),
    1,
  );
  const coordinates = [];
  for (let index = 1; index <= segmentCount; index += 1) {
    const t = index / segmentCount;
    const u = 1 - t;
    coordinates.push(
      Math.round(u * u * start.x + 2 * u * t * control.x + t * t * end.x),
      Math.round(u * u * start.y + 2 * u * t * control.y + t * t * end.y),
    );
  }
  return coordinates.join(',');
}

/**
 * Returns a stroke in progress. `curvePoints` is its smoothed part, which ends
 * at `curveEnd`; a straight line continues from there to `tip`, the last sample.
 */
export function startTrace(point) {
  'worklet';
  return {curvePoints: `${point.x},${point.y}`, curveEnd: point, tip: point};
}

/** Returns `trace` curved around its tip, up to halfway to the new tip `point`. */
export function extendTrace(trace, point) {
  'worklet';
  const {curvePoints, curveEnd, tip} = trace;
  if (Math.hypot(point.x - tip.x, point.y - tip.y) < MINIMUM_SAMPLE_DISTANCE) {
    return trace;
  }
  const midpoint = {x: (tip.x + point.x) / 2, y: (tip.y + point.y) / 2};
  return {
    curvePoints: `${curvePoints},${flattenCurve(curveEnd, tip, midpoint)}`,
    curveEnd: midpoint,
    tip: point,
  };
}

/** Returns the `points` of the stroke that `trace` has drawn so far. */
export function getTracePoints({curvePoints, tip}) {
  'worklet';
  return `${curvePoints},${tip.x},${tip.y}`;
}

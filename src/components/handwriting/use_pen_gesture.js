import {useEffect, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  extendTrace,
  getPagePoint,
  getTracePoints,
  startTrace,
} from '../../utils/stroke_smoothing';

/**
 * Turns touches on a page `pageWidth` points wide into changes to `drawing`.
 *
 * Returns the gesture and two shared values: `trace`, the stroke in progress or
 * null, and `pendingStrokes`, the finished strokes that React has yet to render.
 */
export function usePenGesture({drawing, pen, pageWidth}) {
  const activeTouchId = useSharedValue(null);
  const trace = useSharedValue(null);
  const pendingStrokes = useSharedValue([]);
  const finishedCount = useSharedValue(0);
  const [renderedCount, setRenderedCount] = useState(0);

  // A stroke leaves the live layer only after its render, so it never flickers.
  useEffect(() => {
    pendingStrokes.modify(strokes => {
      'worklet';
      return strokes.filter(({index}) => index >= renderedCount);
    });
  }, [pendingStrokes, renderedCount]);

  const gesture = useMemo(() => {
    const {isEraser, color, width} = pen;

    // These run on the JS thread: worklets cannot capture `drawing`.
    const eraseSegment = (start, end) => drawing.eraseSegment(start, end);
    const finishErasing = () => drawing.finishErasing();
    const addStroke = ({index, points}) => {
      drawing.addStroke({points, color, width});
      setRenderedCount(index + 1);
    };

    const findActiveTouch = event => {
      'worklet';
      return event.changedTouches.find(({id}) => id === activeTouchId.value);
    };

    const handleTouchesDown = event => {
      'worklet';
      if (activeTouchId.value !== null) {
        return;
      }
      const touch = event.changedTouches[0];
      const point = getPagePoint(touch, pageWidth);
      activeTouchId.value = touch.id;
      trace.value = startTrace(point);
      if (isEraser) {
        scheduleOnRN(eraseSegment, point, point);
      }
    };

    const handleTouchesMove = event => {
      'worklet';
      const touch = findActiveTouch(event);
      if (!touch) {
        return;
      }
      const point = getPagePoint(touch, pageWidth);
      if (isEraser) {
        scheduleOnRN(eraseSegment, trace.value.tip, point);
        trace.value = startTrace(point);
      } else {
        trace.value = extendTrace(trace.value, point);
      }
    };

    const finishTrace = () => {
      'worklet';
      if (activeTouchId.value === null) {
        return;
      }
      if (isEraser) {
        scheduleOnRN(finishErasing);
      } else {
        const points = getTracePoints(trace.value);
        const stroke = {index: finishedCount.value, points};
        finishedCount.value += 1;
        pendingStrokes.value = [...pendingStrokes.value, stroke];
        scheduleOnRN(addStroke, stroke);
      }
      activeTouchId.value = null;
      trace.value = null;
    };

    const handleTouchesUp = event => {
      'worklet';
      if (findActiveTouch(event)) {
        handleTouchesMove(event);
        finishTrace();
      }
    };

    // Touch callbacks report each finger separately, from its first contact.
    // The pan's own callbacks start late and average all fingers.
    return Gesture.Pan()
      .withTestId('pen')
      .onTouchesDown(handleTouchesDown)
      .onTouchesMove(handleTouchesMove)
      .onTouchesUp(handleTouchesUp)
      .onTouchesCancelled(finishTrace);
  }, [
    drawing,
    pen,
    pageWidth,
    activeTouchId,
    trace,
    pendingStrokes,
    finishedCount,
  ]);

  return {gesture, trace, pendingStrokes};
}

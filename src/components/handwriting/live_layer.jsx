import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {getInkColor} from '../../theme/ink';
import {ERASER_RADIUS} from '../../utils/stroke_geometry';
import {getLineWidth, getPathData} from '../../utils/stroke_paths';
import {getTracePoints} from '../../utils/stroke_smoothing';
import {PageSvg, ROUND_LINE_PROPS} from './ink_layer';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// iOS sets the view's frame to the path's bounds, which an empty path lacks.
const BLANK_PATH_DATA = 'M0,0';

function getLineProps({isEraser, color, width}, theme) {
  return isEraser
    ? {
        stroke: theme.colors.secondaryText,
        strokeOpacity: 0.3,
        strokeWidth: 2 * ERASER_RADIUS,
      }
    : {
        stroke: getInkColor(color, theme),
        strokeOpacity: 1,
        strokeWidth: getLineWidth(width),
      };
}

/**
 * Draws the shared values of `usePenGesture` on the UI thread. The eraser's
 * trace is a single dot, which serves as its cursor.
 */
export default function LiveLayer({pen, trace, pendingStrokes}) {
  const theme = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const paths = pendingStrokes.value.map(({points}) => getPathData(points));
    if (trace.value) {
      paths.push(getPathData(getTracePoints(trace.value)));
    }
    return {d: paths.join('') || BLANK_PATH_DATA};
  });

  return (
    <PageSvg>
      <AnimatedPath
        {...ROUND_LINE_PROPS}
        {...getLineProps(pen, theme)}
        testID="live-ink"
        animatedProps={animatedProps}
      />
    </PageSvg>
  );
}

import Signature from 'lucide-react-native/icons/signature';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createStyles, radius} from '../../theme';
import {formatCount} from '../../utils/pluralize';
import {splitAtLastBlock} from '../../utils/stroke_paths';
import Icon from '../icon';
import Text from '../text';
import DotGrid from './dot_grid';
import InkLayer from './ink_layer';
import LiveLayer from './live_layer';
import {usePenGesture} from './use_pen_gesture';

function EmptyHint({trace, pendingStrokes}) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: trace.value || pendingStrokes.value.length > 0 ? 0 : 1,
  }));
  return (
    <Animated.View style={[styles.hint, animatedStyle]}>
      <View style={styles.hintContent}>
        <Icon icon={Signature} color="secondaryText" size={32} />
        <Text variant="subhead" color="secondaryText" style={styles.hintText}>
          Write or draw here
        </Text>
      </View>
    </Animated.View>
  );
}

/** The page on which `pen` draws. `size` is its `{width, height}` in points. */
function DrawingPage({drawing, pen, size}) {
  const styles = useStyles();
  const {gesture, trace, pendingStrokes} = usePenGesture({
    drawing,
    pen,
    pageWidth: size.width,
  });
  // An Svg repaints all of its paths when one changes. With two of them, a new
  // stroke repaints only the recent strokes.
  const {earlierStrokes, recentStrokes} = splitAtLastBlock(drawing.strokes);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Page, ${formatCount(drawing.strokes.length, 'stroke')}`}
        style={[styles.page, size]}>
        <DotGrid />
        {!drawing.hasStrokes && (
          <EmptyHint trace={trace} pendingStrokes={pendingStrokes} />
        )}
        <InkLayer strokes={earlierStrokes} />
        <InkLayer strokes={recentStrokes} />
        <LiveLayer pen={pen} trace={trace} pendingStrokes={pendingStrokes} />
      </View>
    </GestureDetector>
  );
}

export default observer(DrawingPage);

const useStyles = createStyles(({colors}) => ({
  page: {
    overflow: 'hidden',
    borderRadius: radius.swatch,
    backgroundColor: colors.surface,
  },
  hint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hintContent: {
    alignItems: 'center',
    gap: 8,
    padding: 10,
    backgroundColor: colors.surface,
  },
  hintText: {textAlign: 'center'},
}));

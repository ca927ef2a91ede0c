import {View} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {createStyles} from '../theme';

/** Draws a switch. Its row is the control, so the whole row is the touch target. */
export default function Toggle({isOn}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        layout={LinearTransition.duration(150)}
        style={styles.thumb}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    width: 51,
    height: 31,
    padding: 2,
    alignItems: 'flex-start',
    borderRadius: 16,
    backgroundColor: colors.fill,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.onSolid,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

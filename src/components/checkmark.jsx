import Check from 'lucide-react-native/icons/check';
import Animated, {FadeIn, ZoomIn} from 'react-native-reanimated';
import {createStyles} from '../theme';
import Icon from './icon';

/** The selection circle of a row or tile. */
export default function Checkmark({isChecked, style}) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={[styles.ring, style]}>
      {isChecked && (
        <Animated.View entering={ZoomIn.duration(120)} style={styles.disc}>
          <Icon icon={Check} color="onAccent" size={15} strokeWidth={3} />
        </Animated.View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  ring: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  disc: {
    width: 25,
    height: 25,
    margin: -2.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: colors.accent,
  },
}));

import {View} from 'react-native';
import {BAR_MAX_FONT_SCALE, createStyles, minimumTouchTarget} from '../theme';
import Text from './text';
import Touchable from './touchable';

/** Chooses one of `options`, each `{value, title}`. */
export default function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="subhead"
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                style={styles.title}>
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  control: {flexDirection: 'row', paddingHorizontal: 2},
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: 11,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: minimumTouchTarget,
    paddingVertical: 5,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 9,
  },
  selectedThumb: {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  title: {fontSize: 14, textAlign: 'center'},
}));

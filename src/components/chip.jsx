import {StyleSheet, View} from 'react-native';
import {minimumTouchTarget, radius, useTheme} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

const TONE_COLORS = {
  neutral: {background: 'translucentFill', foreground: 'text'},
  accent: {background: 'accentTint', foreground: 'accentText'},
  danger: {background: 'dangerTint', foreground: 'danger'},
};

/** A small label; with `onPress`, a button whose touch area is taller than the chip. */
export default function Chip({
  icon,
  title,
  tone = 'neutral',
  label,
  onPress,
  allowFontScaling,
}) {
  const {colors} = useTheme();
  const {background, foreground} = TONE_COLORS[tone];
  const chip = (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        allowFontScaling={allowFontScaling}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: minimumTouchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  title: {flexShrink: 1},
});

import {StyleSheet} from 'react-native';
import {GUTTER, useTheme} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

const VARIANT_COLORS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'fill', foreground: 'text'},
  danger: {background: 'danger', foreground: 'onDanger'},
};

export default function Button({
  title,
  icon,
  variant = 'primary',
  style,
  ...props
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  return (
    <Touchable
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...props}>
      {icon && <Icon icon={icon} color={foreground} size={20} />}
      <Text variant="headline" color={foreground} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER + 8,
    paddingVertical: 8,
    borderRadius: 14,
  },
  title: {flexShrink: 1, textAlign: 'center'},
});

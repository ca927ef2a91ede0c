import {Text as NativeText, StyleSheet} from 'react-native';
import {fontSize, useTheme} from '../theme';

/** `variant` names a key of `textStyles`, and `color` a key of the theme's colours. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        textStyles[variant],
        weight && weightStyles[weight],
        {color: colors[color]},
        style,
      ]}
    />
  );
}

const textStyles = StyleSheet.create({
  largeTitle: {
    fontSize: fontSize.largeTitle,
    lineHeight: 40,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {fontSize: fontSize.title, lineHeight: 26, fontWeight: '700'},
  headline: {fontSize: fontSize.headline, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: fontSize.body, lineHeight: 22},
  subhead: {fontSize: fontSize.subhead, lineHeight: 20},
  caption: {fontSize: fontSize.caption, lineHeight: 18},
});

const weightStyles = StyleSheet.create({
  medium: {fontWeight: '500'},
  semibold: {fontWeight: '600'},
});

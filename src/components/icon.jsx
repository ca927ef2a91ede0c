import {useTheme} from '../theme';

/** Draws the Lucide component `icon` in the theme colour named `color`. */
export default function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  ...props
}) {
  const {colors} = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} {...props} />;
}

import {touchTarget} from '../theme';
import Icon from './icon';
import Touchable from './touchable';

export default function IconButton({
  icon,
  label,
  color = 'accentText',
  size,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[touchTarget, style]} {...props}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

import {View} from 'react-native';
import {createStyles, radius, touchTarget} from '../../theme';
import Icon from '../icon';
import Touchable from '../touchable';

/** The face of a toolbar button, for a parent that handles the press. */
export function ToolbarIcon({icon, isActive}) {
  const styles = useStyles();
  return (
    <View style={touchTarget}>
      <View style={[styles.face, isActive && styles.activeFace]}>
        <Icon icon={icon} color={isActive ? 'accentText' : 'text'} size={21} />
      </View>
    </View>
  );
}

export default function ToolbarButton({icon, label, isActive, ...props}) {
  return (
    <Touchable aria-label={label} {...props}>
      <ToolbarIcon icon={icon} isActive={isActive} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  face: {
    width: 42,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.swatch,
  },
  activeFace: {backgroundColor: colors.accentTint},
}));

import {View} from 'react-native';
import {createStyles} from '../theme';
import Icon from './icon';

/** A large icon in a tinted circle, which heads a message. */
export default function IconBadge({icon, isDanger}) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isDanger && styles.dangerBadge]}>
      <Icon icon={icon} color={isDanger ? 'danger' : 'accentText'} size={26} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  badge: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.accentTint,
  },
  dangerBadge: {backgroundColor: colors.dangerTint},
}));

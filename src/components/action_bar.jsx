import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  BAR_MAX_FONT_SCALE,
  contentColumn,
  createStyles,
  touchTarget,
} from '../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** The bottom bar of select mode. Each action is `{title, icon, onPress, isDestructive}`. */
export default function ActionBar({actions, disabled}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View style={styles.actions}>
        {actions.map(({title, icon, onPress, isDestructive}) => {
          const color = isDestructive ? 'danger' : 'text';
          return (
            <Touchable
              key={title}
              disabled={disabled}
              onPress={() => onPress()}
              style={styles.action}>
              <Icon icon={icon} color={color} />
              <Text
                variant="caption"
                weight="medium"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                style={styles.title}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: {...contentColumn, flexDirection: 'row', paddingHorizontal: 4},
  action: {...touchTarget, flex: 1, gap: 2, paddingTop: 10, paddingBottom: 6},
  title: {fontSize: 12},
}));

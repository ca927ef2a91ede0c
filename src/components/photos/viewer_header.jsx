import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_MAX_FONT_SCALE} from '../../theme';
import {VIEWER_COLORS} from '../../theme/photos';
import {useAnnouncement} from '../hooks/use_announcement';
import Text from '../text';

// Equal sides centre the title; a wider button moves it aside.
const SIDE_WIDTH = 92;

/**
 * The viewer's top bar. The native navigation bar follows the app's theme and
 * cannot fade with a gesture.
 */
export default function ViewerHeader({title, left, right}) {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        <View style={styles.left}>{left}</View>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
        <View style={styles.right}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: VIEWER_COLORS.bar},
  row: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  left: {minWidth: SIDE_WIDTH, alignItems: 'flex-start'},
  right: {minWidth: SIDE_WIDTH, alignItems: 'flex-end'},
  title: {flex: 1, textAlign: 'center', fontVariant: ['tabular-nums']},
});

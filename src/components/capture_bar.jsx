import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import {useId} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {
  BAR_MAX_FONT_SCALE,
  contentColumn,
  createStyles,
  GUTTER,
  useTheme,
} from '../theme';
import {useStore} from './hooks/use_store';
import IconButton from './icon_button';
import Text from './text';
import Touchable from './touchable';

/** The space that a list leaves below its last row, above the safe area. */
export const CAPTURE_BAR_CLEARANCE = 88;

// Below this width, at the default text size, a title would be truncated.
const FULL_TITLE_MIN_WIDTH = 375;
const SHORT_TITLE = 'Jot it down';

function Scrim() {
  const styles = useStyles();
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.scrim}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.5" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Starts a note in one tap: in `folder`, or without one in the folder last written in. */
export default function CaptureBar({title, folder}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {editor} = useStore();
  const {width, fontScale} = useWindowDimensions();

  function startNote(start) {
    // The second tap of a double tap arrives after the screen lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    const noteId = editor.createDraft({folder}).id;
    navigation.navigate('Editor', {noteId, start});
    if (start === 'drawing') {
      navigation.navigate('Drawing', {noteId});
    }
  }

  return (
    <View
      style={[styles.container, {paddingBottom: Math.max(insets.bottom, 12)}]}>
      <Scrim />
      <View style={styles.column}>
        <View style={styles.bar}>
          <Touchable onPress={() => startNote('text')} style={styles.prompt}>
            <Text
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {width / fontScale < FULL_TITLE_MIN_WIDTH ? SHORT_TITLE : title}
            </Text>
          </Touchable>
          <IconButton
            icon={Signature}
            label="New handwritten note"
            color="text"
            onPress={() => startNote('drawing')}
          />
          <IconButton
            icon={Camera}
            label="New photo note"
            color="text"
            onPress={() => startNote('camera')}
          />
          <IconButton
            icon={Plus}
            label="New note"
            color="onAccent"
            size={24}
            onPress={() => startNote('text')}
            style={styles.addButton}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 24,
    pointerEvents: 'box-none',
  },
  scrim: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  column: {...contentColumn, paddingHorizontal: GUTTER},
  bar: {
    height: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderRadius: 29,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  prompt: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 20,
  },
  addButton: {marginLeft: 4, borderRadius: 22, backgroundColor: colors.accent},
}));

import Calendar from 'lucide-react-native/icons/calendar';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {createStyles, GUTTER, radius, useTheme} from '../../theme';
import Chip from '../chip';
import FolderSwatch from '../folders/folder_swatch';
import Text from '../text';

const NOTE_TITLES = ['Q1 budget', 'Stand-up', 'Reading list'];

/** The widgets are a picture, so their text keeps its size. */
function PictureText(props) {
  return <Text allowFontScaling={false} {...props} />;
}

function Wallpaper() {
  const {isDark, palette} = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="wallpaper" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={palette.orange.solid} />
            <Stop offset="0.5" stopColor={palette.pink.solid} />
            <Stop offset="1" stopColor={palette.indigo.solid} />
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          fill="url(#wallpaper)"
          opacity={isDark ? 0.6 : 0.5}
        />
      </Svg>
    </View>
  );
}

function FolderWidget() {
  const styles = useStyles();
  return (
    <View style={[styles.widget, styles.folder]}>
      <View style={styles.folderHeader}>
        <FolderSwatch color="blue" size={24} />
        <PictureText
          variant="subhead"
          weight="semibold"
          style={styles.folderName}
          numberOfLines={1}>
          Work
        </PictureText>
        <PictureText variant="caption" color="secondaryText">
          12
        </PictureText>
      </View>
      {NOTE_TITLES.map(title => (
        <View key={title} style={styles.row}>
          <PictureText variant="caption" weight="medium" numberOfLines={1}>
            {title}
          </PictureText>
        </View>
      ))}
    </View>
  );
}

function NoteWidget() {
  const styles = useStyles();
  return (
    <View style={[styles.widget, styles.note]}>
      <PictureText variant="subhead" weight="semibold" numberOfLines={1}>
        Groceries
      </PictureText>
      <PictureText variant="caption" color="secondaryText" numberOfLines={3}>
        {'Oat milk, eggs\nTwo lemons\nCoffee beans'}
      </PictureText>
      <View style={styles.chip}>
        <Chip
          icon={Calendar}
          title="Today"
          tone="accent"
          allowFontScaling={false}
        />
      </View>
    </View>
  );
}

export default function SampleWidgets() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="A folder widget and a note widget on a home screen"
      style={styles.homeScreen}>
      <Wallpaper />
      <FolderWidget />
      <NoteWidget />
    </View>
  );
}

const useStyles = createStyles(({colors, palette}) => ({
  homeScreen: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 12,
    marginTop: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 20,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  widget: {width: 150, minHeight: 146, flexShrink: 1, borderRadius: 22},
  folder: {
    paddingHorizontal: 14,
    paddingVertical: 5,
    backgroundColor: colors.surface,
  },
  folderHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
  },
  folderName: {flexShrink: 1},
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  note: {gap: 4, padding: 14, backgroundColor: palette.green.tint},
  chip: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: 'auto'},
}));

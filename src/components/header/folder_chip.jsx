import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {observer} from 'mobx-react-lite';
import {useWindowDimensions, View} from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  createStyles,
  touchTarget,
  useTheme,
} from '../../theme';
import {DEFAULT_FOLDER} from '../../utils/folder_names';
import Icon from '../icon';
import FolderPickerSheet from '../sheets/folder_picker_sheet';
import Text from '../text';
import Touchable from '../touchable';

// The chip is centred, so the wider side's buttons reserve space on both sides.
const HEADER_SIDE_WIDTH = 108;

/** Shows the open note's folder, and opens the picker that changes it. */
function FolderChip({draft, showDraftSheet}) {
  const styles = useStyles();
  const {palette} = useTheme();
  const maxWidth = useWindowDimensions().width - 2 * HEADER_SIDE_WIDTH;
  const {id, name, color} = draft.folder ?? DEFAULT_FOLDER;

  async function pickFolder() {
    const folder = await showDraftSheet(FolderPickerSheet, {
      title: 'Move this note to',
      currentFolderId: id,
    });
    if (folder) {
      await draft.moveToFolder(folder);
    }
  }

  return (
    <Touchable
      aria-label={`Folder: ${name}`}
      onPress={pickFolder}
      style={touchTarget}>
      <View style={[styles.chip, {maxWidth}]}>
        <View style={[styles.dot, {backgroundColor: palette[color].solid}]} />
        <Text
          variant="subhead"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronDown} size={14} />
      </View>
    </Touchable>
  );
}

export default observer(FolderChip);

const useStyles = createStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 16,
    backgroundColor: colors.translucentFill,
  },
  dot: {width: 10, height: 10, borderRadius: 5},
  name: {flexShrink: 1},
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {PREVIEW_TITLE_COUNT} from '../../stores/models/FolderList';
import {formatNumber} from '../../utils/pluralize';
import FolderSwatch from '../folders/folder_swatch';
import {useFolderActions} from '../folders/use_folder_actions';
import {useScreenOpener} from '../hooks/use_screen_opener';
import {useStore} from '../hooks/use_store';
import Icon from '../icon';
import ListRow from '../lists/list_row';
import {createDeleteAction, createPinAction} from '../lists/row_actions';
import Text from '../text';

const BLANK_LINE = '\u00A0';

function getPreviewLines(folder, titles = []) {
  if (folder.noteCount === 0) {
    return ['No notes'];
  }
  // A title that is still loading keeps its line, so the row's height is final.
  return Array.from(
    {length: Math.min(folder.noteCount, PREVIEW_TITLE_COUNT)},
    (_, index) => titles[index] ?? BLANK_LINE,
  );
}

function FolderCell({row: folder, ...rowProps}) {
  const {folders} = useStore();
  const openScreen = useScreenOpener();
  const {editFolder, deleteFolders} = useFolderActions();
  const {list, onDrag} = rowProps;
  const lines = getPreviewLines(folder, list.titlesByFolderId.get(folder.id));

  const actions = [
    createPinAction(folder.pinned, pinned =>
      folders.setPinned([folder.id], pinned),
    ),
    {title: 'Edit', symbol: 'pencil', onPress: () => editFolder(folder)},
    createDeleteAction(() => deleteFolders([folder])),
  ];

  return (
    <ListRow
      {...rowProps}
      row={folder}
      label={[folder.name, formatNumber(folder.noteCount), ...lines].join(', ')}
      actions={actions}
      onOpen={() => openScreen('Notes', {folderId: folder.id})}>
      <FolderSwatch color={folder.color} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="headline" numberOfLines={1} style={styles.name}>
            {folder.name}
          </Text>
          <Text variant="subhead" weight="medium" color="secondaryText">
            {formatNumber(folder.noteCount)}
          </Text>
          {!list.selection.isActive && !onDrag && (
            <Icon icon={ChevronRight} color="secondaryText" size={16} />
          )}
        </View>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="subhead"
            color="secondaryText"
            numberOfLines={1}
            style={styles.noteTitle}>
            {line}
          </Text>
        ))}
      </View>
    </ListRow>
  );
}

export default observer(FolderCell);

const styles = StyleSheet.create({
  content: {flex: 1},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  name: {flex: 1, textAlign: 'left'},
  noteTitle: {textAlign: 'left'},
});

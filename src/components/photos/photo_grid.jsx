import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {THEMES} from '../../theme';
import {VIEWER_COLORS} from '../../theme/photos';
import Checkmark from '../checkmark';
import HeaderButton from '../header/header_button';
import SelectAllButton from '../header/select_all_button';
import {useBackHandler} from '../hooks/use_back_handler';
import PhotoActionBar from './photo_action_bar';
import PhotoTile from './photo_tile';
import ViewerHeader from './viewer_header';

const MIN_COLUMN_COUNT = 3;
const TABLET_TILE_SIZE = 160;
const TILE_GAP = 2;

function useTileSize() {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(width / TABLET_TILE_SIZE),
  );
  // Reduced slightly, so that rounding cannot wrap the last column.
  return (width + TILE_GAP) / columnCount - TILE_GAP - 0.01;
}

/** The viewer's select mode. `onDone` leaves it. */
function PhotoGrid({photos, selection, onDone}) {
  const tileSize = useTileSize();
  const {rows} = photos;
  const allIds = rows.map(photo => photo.id);
  const selectedIds = allIds.filter(id => selection.ids.has(id));
  useBackHandler(true, onDone);

  return (
    <>
      <ViewerHeader
        title={selection.title}
        left={
          <SelectAllButton
            isAllSelected={selectedIds.length === allIds.length}
            onSelectAll={() => selection.setIds(allIds)}
            onDeselectAll={() => selection.setIds([])}
          />
        }
        right={<HeaderButton title="Done" isBold onPress={() => onDone()} />}
      />
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.tiles}>
        {rows.map((photo, index) => {
          const isSelected = selection.ids.has(photo.id);
          return (
            <PhotoTile
              key={photo.id}
              photo={photo}
              role="checkbox"
              aria-checked={isSelected}
              label={`Photo ${index + 1}`}
              onPress={() => selection.toggleId(photo.id)}
              style={{width: tileSize}}>
              <Checkmark isChecked={isSelected} style={styles.checkmark} />
            </PhotoTile>
          );
        })}
      </ScrollView>
      <PhotoActionBar
        photos={photos}
        photoIds={selectedIds}
        onDeleted={onDone}
      />
    </>
  );
}

export default observer(PhotoGrid);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  checkmark: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    borderColor: THEMES.dark.colors.onSolid,
    backgroundColor: VIEWER_COLORS.checkmarkFill,
  },
});

import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';
import {PHOTO_LIMIT_MESSAGE} from '../../stores/models/NotePhotos';
import {CONTENT_MAX_WIDTH, createStyles, radius, useTheme} from '../../theme';
import {useScreenOpener} from '../hooks/use_screen_opener';
import Icon from '../icon';
import Text from '../text';
import ImportProgress from './import_progress';
import PhotoSourceMenu from './photo_source_menu';
import PhotoTile from './photo_tile';
import {useCameraStart} from './use_camera_start';

const TILE_GAP = 8;

function Cell({children}) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= CONTENT_MAX_WIDTH;
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>{children}</View>
  );
}

/** Holds the space of each image that is still to be imported. */
function PendingTiles({tileCount}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return Array.from({length: tileCount}, (_, index) => (
    <Cell key={index}>
      <View style={[styles.tile, styles.pendingTile]}>
        {index === 0 && (
          <ActivityIndicator
            aria-label="Adding photos"
            color={colors.secondaryText}
          />
        )}
      </View>
    </Cell>
  ));
}

/** The note's photos, in rows that wrap. A long press opens select mode. */
function PhotoStrip({draft, shouldOpenCamera}) {
  const styles = useStyles();
  const openScreen = useScreenOpener();
  const {rows, isAdding, importCount, processedCount, remainingCount} =
    draft.photos;
  useCameraStart(draft, shouldOpenCamera);

  if (rows.length === 0 && !isAdding) {
    return null;
  }

  const openViewer = params =>
    openScreen('PhotoViewer', {noteId: draft.id, ...params});
  // The picker can take seconds to deliver its files after it has closed.
  const pendingCount = importCount > 0 ? importCount - processedCount : 1;

  return (
    <View style={styles.strip}>
      <View style={styles.cells}>
        {rows.map((photo, index) => (
          <Cell key={photo.id}>
            <PhotoTile
              photo={photo}
              borderRadius={radius.swatch}
              label={`Photo ${index + 1} of ${rows.length}`}
              onPress={() => openViewer({index})}
              onLongPress={() => openViewer({selectedId: photo.id})}
            />
          </Cell>
        ))}
        {isAdding && <PendingTiles tileCount={pendingCount} />}
        {!isAdding && remainingCount > 0 && (
          <Cell>
            <PhotoSourceMenu draft={draft} label="Add photos">
              <View style={[styles.tile, styles.addTile]}>
                <Icon icon={Plus} color="secondaryText" />
              </View>
            </PhotoSourceMenu>
          </Cell>
        )}
      </View>
      {importCount > 0 && (
        <ImportProgress
          processedCount={processedCount}
          importCount={importCount}
        />
      )}
      {!isAdding && remainingCount <= 0 && (
        <Text variant="caption" color="secondaryText">
          {PHOTO_LIMIT_MESSAGE}. Delete one to add another.
        </Text>
      )}
    </View>
  );
}

export default observer(PhotoStrip);

const useStyles = createStyles(({colors}) => ({
  strip: {gap: 12, marginTop: 12},
  cells: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  // Just under a whole fraction, so that rounding cannot wrap the last column.
  cell: {width: '24.99%', padding: TILE_GAP / 2},
  wideCell: {width: '19.99%'},
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.swatch,
  },
  pendingTile: {backgroundColor: colors.translucentFill},
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
}));

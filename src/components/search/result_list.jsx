import {FlashList} from '@shopify/flash-list';
import Clock from 'lucide-react-native/icons/clock';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '../../theme';
import {formatCount, formatNumber} from '../../utils/pluralize';
import FolderSwatch from '../folders/folder_swatch';
import SectionLabel from '../section_label';
import Text from '../text';
import ResultCell from './result_cell';

// Otherwise an edited note that moves to the top is inserted above the viewport.
const SCROLL_ANCHORING = {disabled: true};

const getItemKey = ({type, note}) => `${type} ${note.id}`;
const getItemType = ({type}) => type;

/** Returns an item for each note and, among matches, one before each folder. */
function getItems({kind, folderId, notes, matchCounts}) {
  if (kind === 'recent') {
    return notes.map(note => ({
      type: 'note',
      note,
      showsFolder: folderId === null,
    }));
  }
  return notes.flatMap((note, index) => {
    const item = {type: 'note', note};
    const matchCount = matchCounts.get(note.folderId);
    return note.folderId === notes[index - 1]?.folderId
      ? [item]
      : [{type: 'folder', note, matchCount}, item];
  });
}

function FolderHeading({name, color, matchCount}) {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${name}, ${formatCount(matchCount, 'note')}`}
      style={styles.heading}>
      <FolderSwatch color={color} size={22} />
      <Text
        variant="subhead"
        weight="semibold"
        numberOfLines={1}
        style={styles.folderName}>
        {name}
      </Text>
      <Text variant="subhead" weight="medium" color="secondaryText">
        {formatNumber(matchCount)}
      </Text>
    </View>
  );
}

function renderItem({item: {type, note, matchCount, showsFolder}}) {
  return type === 'folder' ? (
    <FolderHeading
      name={note.folderName}
      color={note.folderColor}
      matchCount={matchCount}
    />
  ) : (
    <ResultCell note={note} showsFolder={showsFolder} />
  );
}

export default function ResultList({result, onEndReached}) {
  const insets = useSafeAreaInsets();
  const items = useMemo(() => getItems(result), [result]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={
        result.kind === 'recent' ? (
          <SectionLabel icon={Clock} title="Recently edited" />
        ) : null
      }
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: insets.bottom + GUTTER,
      }}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 8,
  },
  folderName: {flex: 1},
});

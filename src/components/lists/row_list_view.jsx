import {useFocusEffect} from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import {observer} from 'mobx-react-lite';
import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contentColumn, GUTTER} from '../../theme';
import {CAPTURE_BAR_CLEARANCE} from '../capture_bar';
import EmptyState, {FailureState} from '../empty_state';
import SectionLabel from '../section_label';
import DraggableList from './draggable_list';
import RecyclingList from './recycling_list';

const SECTION_LABELS = {
  pinned: {title: 'Pinned', icon: Pin},
  others: {title: 'Others'},
};

const getItemKey = item => item.key;

/**
 * Shows a RowList model in all its states. `Cell` receives `list`, `row` and
 * the props that it passes on to `ListRow`.
 */
function RowListView({list, sort, Cell, header, emptyState, ...listProps}) {
  const insets = useSafeAreaInsets();
  const openRowRef = useRef(null);
  const paddingBottom = insets.bottom + CAPTURE_BAR_CLEARANCE;

  useFocusEffect(useCallback(() => () => openRowRef.current?.close(), []));

  const renderItem = useCallback(
    ({item, drag, isActive}) =>
      item.row ? (
        <Cell
          list={list}
          row={item.row}
          openRowRef={openRowRef}
          onDrag={drag}
          isDragging={isActive}
        />
      ) : (
        <SectionLabel
          {...SECTION_LABELS[item.section]}
          style={styles.section}
        />
      ),
    [list],
  );

  const handleViewableItemsChanged = useCallback(
    ({viewableItems}) => {
      const indexes = viewableItems.flatMap(({item}) => item?.rowIndex ?? []);
      if (indexes.length > 0) {
        list.setVisibleRange({
          firstIndex: Math.min(...indexes),
          lastIndex: Math.max(...indexes),
        });
      }
    },
    [list],
  );

  const headerView = <View style={styles.header}>{header}</View>;

  function renderContent() {
    if (list.loadState === 'loading') {
      return headerView;
    }
    if (list.loadState === 'failed') {
      return (
        <FailureState
          title="Couldn’t load this list"
          onRetry={() => list.load()}
        />
      );
    }
    if (list.rows.length === 0) {
      return (
        <>
          {headerView}
          <EmptyState {...emptyState} style={{paddingBottom}} />
        </>
      );
    }
    const List = sort.key === 'manual' ? DraggableList : RecyclingList;
    return (
      <List
        // A new sort starts at the top.
        key={`${sort.key} ${sort.dir}`}
        list={list}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        ListHeaderComponent={headerView}
        contentContainerStyle={{paddingBottom}}
        onScrollBeginDrag={() => openRowRef.current?.close()}
        onViewableItemsChanged={handleViewableItemsChanged}
        onEndReachedThreshold={2}
        {...listProps}
      />
    );
  }

  return <View style={styles.column}>{renderContent()}</View>;
}

export default observer(RowListView);

const styles = StyleSheet.create({
  column: {...contentColumn, flex: 1},
  header: {paddingHorizontal: GUTTER, paddingBottom: 4},
  section: {marginHorizontal: GUTTER},
});

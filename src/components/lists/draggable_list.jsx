import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {moveRow} from '../../utils/rows';
import {getListItems} from './list_items';
import {useRowAnimation} from './use_row_animation';

// Between drags, the list's pan gesture must lose to scrolling and swiping.
const IDLE_ACTIVATION_DISTANCE = 20;

function DraggableList({list, ...props}) {
  const [clampedDropCount, setClampedDropCount] = useState(0);
  const {rows} = list;
  const items = useMemo(
    () => getListItems(rows, `:${clampedDropCount}`),
    [rows, clampedDropCount],
  );
  const animation = useRowAnimation(list);

  function handleDragEnd({from, to}) {
    if (from === to || !items[from]?.row) {
      return;
    }
    const passedItems = items.slice(Math.min(from, to), Math.max(from, to) + 1);
    if (passedItems.some(item => item.section)) {
      // The library keeps a displaced cell's offset until its layout changes.
      // A drop past the pinned boundary is clamped, so new keys remount the cells.
      setClampedDropCount(count => count + 1);
    }
    const toIndex = moveRow(items, from, to)
      .filter(item => item.row)
      .indexOf(items[from]);
    list.reorderRow(items[from].rowIndex, toIndex);
  }

  return (
    <DraggableFlatList
      testID="draggable-list"
      data={items}
      onDragEnd={handleDragEnd}
      itemEnteringAnimation={animation?.entering}
      activationDistance={IDLE_ACTIVATION_DISTANCE}
      containerStyle={styles.container}
      style={styles.container}
      {...props}
    />
  );
}

export default observer(DraggableList);

const styles = StyleSheet.create({container: {flex: 1}});

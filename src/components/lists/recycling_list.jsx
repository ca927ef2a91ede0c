import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {createContext, useContext, useMemo, useRef} from 'react';
import Animated from 'react-native-reanimated';
import {getListItems} from './list_items';
import {useRowAnimation} from './use_row_animation';

// Otherwise a row added on top is inserted above the viewport.
const SCROLL_ANCHORING = {disabled: true};

const getItemType = item => (item.row ? 'row' : 'section');

const RowAnimationContext = createContext(null);

function AnimatedCell({children, ...props}) {
  const animation = useContext(RowAnimationContext);
  return (
    <Animated.View {...props} layout={animation?.layout}>
      {/* FlashList sets the cell's own opacity. */}
      <Animated.View entering={animation?.entering}>{children}</Animated.View>
    </Animated.View>
  );
}

function RecyclingList({list, ...props}) {
  const listRef = useRef(null);
  const {rows} = list;
  const items = useMemo(() => getListItems(rows), [rows]);
  const animation = useRowAnimation(list, listRef);

  return (
    <RowAnimationContext value={animation}>
      <FlashList
        CellRendererComponent={AnimatedCell}
        ref={listRef}
        data={items}
        getItemType={getItemType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...props}
      />
    </RowAnimationContext>
  );
}

export default observer(RecyclingList);

import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useMemo, useRef} from 'react';
import {getListItems} from './list_items';
import {useRowAnimation} from './use_row_animation';

// Otherwise a row added on top is inserted above the viewport.
const SCROLL_ANCHORING = {disabled: true};

const getItemType = item => (item.row ? 'row' : 'section');

function RecyclingList({list, ...props}) {
  const listRef = useRef(null);
  const {rows} = list;
  const items = useMemo(() => getListItems(rows), [rows]);
  useRowAnimation(list, listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}

export default observer(RecyclingList);

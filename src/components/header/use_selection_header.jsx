import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useBackHandler} from '../hooks/use_back_handler';
import HeaderButton from './header_button';
import SelectAllButton from './select_all_button';

/**
 * Shows `options` in the navigation bar or, in select mode, the select mode's
 * buttons. The caller is an observer, and memoizes `options`.
 */
export function useSelectionHeader({list, itemCount, options}) {
  const navigation = useNavigation();
  const {selection} = list;
  const {isActive} = selection;
  const isAllSelected = selection.count >= itemCount;
  // The count moves to the bar once the large title has scrolled away.
  const title = isActive && list.isScrolled ? selection.title : '';

  useBackHandler(isActive, selection.stop);

  useLayoutEffect(() => {
    const selectionOptions = {
      headerLeft: () => (
        <SelectAllButton
          isAllSelected={isAllSelected}
          onSelectAll={() => list.selectAll()}
          onDeselectAll={() => selection.setIds([])}
        />
      ),
      headerRight: () => (
        <HeaderButton title="Done" isBold onPress={() => selection.stop()} />
      ),
    };
    navigation.setOptions({...(isActive ? selectionOptions : options), title});
  }, [navigation, list, selection, isActive, isAllSelected, options, title]);
}

import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useBackHandler} from '../hooks/use_back_handler';
import HeaderButton from './header_button';

/**
 * Shows `options` in the navigation bar or, in select mode, the select mode's
 * buttons. The caller is an observer, and memoizes `options`.
 */
export function useSelectionHeader({
  selection,
  itemCount,
  onSelectAll,
  options,
}) {
  const navigation = useNavigation();
  const {isActive} = selection;
  const isAllSelected = selection.count >= itemCount;

  useBackHandler(isActive, selection.stop);

  useLayoutEffect(() => {
    const selectionOptions = {
      headerLeft: () =>
        isAllSelected ? (
          <HeaderButton
            title="Deselect all"
            onPress={() => selection.setIds([])}
          />
        ) : (
          <HeaderButton title="Select all" onPress={() => onSelectAll()} />
        ),
      headerRight: () => (
        <HeaderButton title="Done" isBold onPress={() => selection.stop()} />
      ),
    };
    navigation.setOptions(isActive ? selectionOptions : options);
  }, [navigation, selection, isActive, isAllSelected, onSelectAll, options]);
}

import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns `openScreen(name, params)`, which ignores a tap that follows another. */
export function useScreenOpener() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      if (navigation.isFocused()) {
        navigation.navigate(name, params);
      }
    },
    [navigation],
  );
}

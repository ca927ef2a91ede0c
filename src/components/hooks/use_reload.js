import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useStore} from './use_store';

/**
 * Calls `reload` on mount and after each commit. While the screen is covered,
 * the call waits until the screen starts to show again.
 */
export function useReload(reload) {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    let isVisible = navigation.isFocused();
    let loadedRevision = null;

    function reloadIfStale() {
      if (isVisible && loadedRevision !== store.revision) {
        loadedRevision = store.revision;
        reload();
      }
    }

    function setVisible(value) {
      isVisible = value;
      reloadIfStale();
    }

    reloadIfStale();
    const subscriptions = [
      reaction(() => store.revision, reloadIfStale),
      navigation.addListener('focus', () => setVisible(true)),
      navigation.addListener('blur', () => setVisible(false)),
      // A back swipe uncovers the screen before it gains focus.
      navigation.addListener('transitionStart', event =>
        setVisible(!event.data.closing),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, store, reload]);
}

import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useServices} from './use_store';

/**
 * Calls `reload` on mount and after each commit. While the screen is covered,
 * the call waits until the screen starts to show again.
 */
export function useReload(reload) {
  const navigation = useNavigation();
  const {writer} = useServices();

  useEffect(() => {
    let isVisible = navigation.isFocused();
    let loadedRevision = null;

    function reloadIfStale() {
      if (isVisible && loadedRevision !== writer.revision) {
        loadedRevision = writer.revision;
        reload();
      }
    }

    function setVisible(value) {
      isVisible = value;
      reloadIfStale();
    }

    reloadIfStale();
    const subscriptions = [
      reaction(() => writer.revision, reloadIfStale),
      navigation.addListener('focus', () => setVisible(true)),
      navigation.addListener('blur', () => setVisible(false)),
      // A back swipe uncovers the screen before it gains focus.
      navigation.addListener('transitionStart', event =>
        setVisible(!event.data.closing),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, writer, reload]);
}

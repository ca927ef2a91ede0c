import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import {usePhotoPicker} from './use_photo_picker';

/** If `isEnabled`, opens the camera once, and leaves the editor if the note stays empty. */
export function useCameraStart(draft, isEnabled) {
  const navigation = useNavigation();
  const addPhotos = usePhotoPicker(draft);
  const hasOpened = useRef(false);

  useEffect(() => {
    async function openCamera() {
      if (!isEnabled || hasOpened.current || !navigation.isFocused()) {
        return;
      }
      hasOpened.current = true;
      await addPhotos('camera');
      if (!draft.hasContent && navigation.isFocused()) {
        navigation.goBack();
      }
    }

    // UIKit can drop a presentation that starts during a push transition.
    if (Platform.OS === 'ios') {
      return navigation.addListener('transitionEnd', openCamera);
    }
    openCamera();
    return undefined;
  }, [addPhotos, draft, isEnabled, navigation]);
}

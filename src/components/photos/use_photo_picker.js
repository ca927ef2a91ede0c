import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useCallback} from 'react';
import {useServices} from '../hooks/use_store';
import ConfirmSheet from '../sheets/confirm_sheet';
import {useSheets} from '../sheets/sheet_host';

const DENIAL_MESSAGES = {
  camera: {
    icon: CameraOff,
    title: 'Camera access is off',
    text: 'To take photos for your notes, allow Jotfold to use the camera in Settings.',
  },
  library: {
    icon: ImageOff,
    title: 'Photo access is off',
    text: 'To add photos to your notes, allow Jotfold to use your library in Settings.',
  },
};

/** Returns `addPhotos(source)`, which also explains a denied permission. */
export function usePhotoPicker(draft) {
  const {deviceSettings} = useServices();
  const {showSheet} = useSheets();

  return useCallback(
    async source => {
      if ((await draft.photos.addPhotos(source)) !== 'denied') {
        return;
      }
      const shouldOpenSettings = await showSheet(ConfirmSheet, {
        ...DENIAL_MESSAGES[source],
        confirmTitle: 'Open Settings',
        cancelTitle: 'Not now',
      });
      if (shouldOpenSettings) {
        await deviceSettings.openAppSettings();
      }
    },
    [deviceSettings, draft, showSheet],
  );
}

import {NativeModules, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

const {JotfoldModule} = NativeModules;

const STATUS_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
};

function parseResponse({assets, didCancel, errorCode, errorMessage}) {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (STATUS_BY_ERROR_CODE[errorCode]) {
    return {status: STATUS_BY_ERROR_CODE[errorCode]};
  }
  if (errorCode) {
    throw new Error(`Picker errorCode "${errorCode}": ${errorMessage}`);
  }
  return {status: 'picked', images: assets.map(({uri, type}) => ({uri, type}))};
}

async function requestIosCameraAccess() {
  const status = await JotfoldModule.getCameraAuthorizationStatus();
  return status === 'notDetermined'
    ? JotfoldModule.requestCameraAccess()
    : status === 'authorized';
}

/**
 * Both methods resolve to `{status, images}`. `status` is 'picked', 'cancelled',
 * 'denied' or 'unavailable'. With 'picked', `images` holds `{uri, type}` for
 * each temporary file. Any other failure rejects.
 */
export default class PhotoPicker {
  async pickPhotos(selectionLimit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      assetRepresentationMode: 'compatible',
    });
    return parseResponse(response);
  }

  async takePhoto() {
    // A denied iOS camera shows a black preview and reports no error. Android's
    // camera app needs no permission of ours.
    if (Platform.OS === 'ios' && !(await requestIosCameraAccess())) {
      return {status: 'denied'};
    }
    const response = await launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
    return parseResponse(response);
  }
}

import {NativeModules, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
const getCameraAuthorizationStatus = jest.fn();
const requestCameraAccess = jest.fn();
NativeModules.JotfoldModule = {
  getCameraAuthorizationStatus,
  requestCameraAccess,
};
const PhotoPicker = require('../../src/api/PhotoPicker').default;

const IMAGE = {uri: 'file:///tmp/a.jpg', type: 'image/jpg'};
const picker = new PhotoPicker();

function setResponse(response) {
  launchCamera.mockResolvedValue(response);
  launchImageLibrary.mockResolvedValue(response);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  getCameraAuthorizationStatus.mockResolvedValue('authorized');
  setResponse({assets: [{...IMAGE, fileSize: 100}]});
});

test('the library is asked for compatible photos, up to the limit', async () => {
  await picker.pickPhotos(7);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 7,
    assetRepresentationMode: 'compatible',
  });
});

test('the camera is asked for a photo, full screen', async () => {
  await picker.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
  });
});

describe.each(['pickPhotos', 'takePhoto'])('%s', methodName => {
  test('resolves to the picked images', async () => {
    expect(await picker[methodName](1)).toEqual({
      status: 'picked',
      images: [IMAGE],
    });
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
  ])('maps %j to the status "%s"', async (response, status) => {
    setResponse(response);

    expect(await picker[methodName](1)).toEqual({status});
  });

  test('rejects any other error code', async () => {
    setResponse({errorCode: 'others', errorMessage: 'Activity error'});

    await expect(picker[methodName](1)).rejects.toThrow('Activity error');
  });
});

test.each(['denied', 'restricted'])(
  'a %s iOS camera does not open',
  async status => {
    getCameraAuthorizationStatus.mockResolvedValue(status);

    expect(await picker.takePhoto()).toEqual({status: 'denied'});
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test.each([
  [true, 'picked'],
  [false, 'denied'],
])(
  'answering the iOS prompt with %s leads to "%s"',
  async (isGranted, status) => {
    getCameraAuthorizationStatus.mockResolvedValue('notDetermined');
    requestCameraAccess.mockResolvedValue(isGranted);

    expect(await picker.takePhoto()).toMatchObject({status});
  },
);

test('Android, which has no authorization methods, calls none', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await picker.takePhoto();

  expect(getCameraAuthorizationStatus).not.toHaveBeenCalled();
});

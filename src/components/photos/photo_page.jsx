import ImageOff from 'lucide-react-native/icons/image-off';
import {
  Image,
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {fitContainer} from 'react-native-zoom-toolkit';
import Message from '../message';
import {usePhotoSource} from './use_photo_source';

/** One photo, fitted to the screen. */
export default function PhotoPage({photo}) {
  const screenSize = useWindowDimensions();
  const {imageProps, isMissing} = usePhotoSource(photo);

  if (isMissing) {
    return (
      <View style={[styles.message, {width: screenSize.width}]}>
        <Message
          icon={ImageOff}
          title="This photo is missing"
          text="Its file is no longer on this device. You can delete it from the note."
        />
      </View>
    );
  }

  const fittedSize = fitContainer(photo.width / photo.height, screenSize);
  // An image is decoded at its layout size. It is laid out at its pixel size
  // and then scaled to fit, so that zooming reveals its detail.
  const width = photo.width / PixelRatio.get();
  const height = photo.height / PixelRatio.get();
  const transform = [{scale: fittedSize.width / width}];
  return (
    <View style={[styles.page, fittedSize]}>
      <Image
        {...imageProps}
        fadeDuration={0}
        style={{width, height, transform}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {alignItems: 'center', justifyContent: 'center'},
  message: {paddingHorizontal: 32},
});

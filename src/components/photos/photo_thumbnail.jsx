import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, StyleSheet, View} from 'react-native';
import {createStyles} from '../../theme';
import Icon from '../icon';
import {usePhotoSource} from './use_photo_source';

/**
 * A square thumbnail as wide as its parent. Both platforms decode a local file
 * at the size of its view, so it holds no full-size bitmap.
 */
export default function PhotoThumbnail({photo, style}) {
  const styles = useStyles();
  const {imageProps, isMissing} = usePhotoSource(photo);
  return (
    <View style={[styles.thumbnail, style]}>
      {isMissing ? (
        <View accessible role="img" aria-label="Missing photo">
          <Icon icon={ImageOff} color="secondaryText" />
        </View>
      ) : (
        <Image
          {...imageProps}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  thumbnail: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.translucentFill,
  },
}));

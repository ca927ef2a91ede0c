import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, StyleSheet, View} from 'react-native';
import {createStyles} from '../../theme';
import Icon from '../icon';
import Touchable from '../touchable';
import {usePhotoSource} from './use_photo_source';

/**
 * A pressable square thumbnail, with `children` on top. Both platforms decode a
 * local file at the size of its view, so it holds no full-size bitmap.
 */
export default function PhotoTile({
  photo,
  label,
  borderRadius,
  children,
  ...props
}) {
  const styles = useStyles();
  const {imageProps, isMissing} = usePhotoSource(photo);
  return (
    <Touchable aria-label={isMissing ? `${label}, missing` : label} {...props}>
      <View style={[styles.thumbnail, {borderRadius}]}>
        {isMissing ? (
          <Icon icon={ImageOff} color="secondaryText" />
        ) : (
          <Image
            {...imageProps}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </Touchable>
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

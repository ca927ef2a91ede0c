import {useEffect, useRef} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createStyles, GUTTER, radius} from '../../theme';
import {VIEWER_COLORS} from '../../theme/photos';
import PhotoTile from './photo_tile';

const FRAME_SIZE = 52;

/** Thumbnails of `rows` that jump to a photo, with the one at `index` kept in view. */
export default function Filmstrip({rows, index, onSelect}) {
  const styles = useStyles();
  const scrollView = useRef(null);
  const hasLayout = useRef(false);
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const x = Math.max(0, GUTTER + (index + 0.5) * FRAME_SIZE - width / 2);

  useEffect(() => {
    if (hasLayout.current) {
      scrollView.current.scrollTo({x, animated: !isMotionReduced});
    }
  }, [x, isMotionReduced]);

  function handleContentSizeChange() {
    hasLayout.current = true;
    scrollView.current?.scrollTo({x, animated: false});
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={handleContentSizeChange}
      style={styles.filmstrip}
      contentContainerStyle={styles.frames}>
      {rows.map((photo, photoIndex) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          borderRadius={radius.chip}
          label={`Show photo ${photoIndex + 1}`}
          onPress={() => onSelect(photoIndex)}
          style={[styles.frame, photoIndex === index && styles.currentFrame]}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  filmstrip: {backgroundColor: VIEWER_COLORS.bar},
  frames: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  frame: {
    width: FRAME_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.swatch,
  },
  currentFrame: {borderColor: colors.accent},
}));

import {observer} from 'mobx-react-lite';
import {useCallback, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Gallery} from 'react-native-zoom-toolkit';
import BackButton from '../header/back_button';
import HeaderButton from '../header/header_button';
import Filmstrip from './filmstrip';
import PhotoActionBar from './photo_action_bar';
import PhotoPage from './photo_page';
import ViewerHeader from './viewer_header';

// The current photo and its two neighbours are the only full-size bitmaps.
const MOUNTED_PAGE_COUNT = 3;
const PAGE_GAP = 20;
const MAX_ZOOM_SCALE = 3;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

const getPhotoId = photo => photo.id;
const renderPage = photo => <PhotoPage photo={photo} />;

/** Pages through `photos` full screen. A tap hides the bars; a swipe down calls `onClose`. */
function PhotoPager({photos, index, onIndexChange, onStartSelecting, onClose}) {
  const {rows} = photos;
  const gallery = useRef(null);
  // The gallery addresses pages by index, so a deletion has to remount it.
  const [deletionCount, setDeletionCount] = useState(0);
  const [areBarsShown, setAreBarsShown] = useState(true);
  const pullDistance = useSharedValue(0);
  const position = `${index + 1} of ${rows.length}`;

  const toggleBars = useCallback(() => setAreBarsShown(value => !value), []);

  const handleVerticalPull = useCallback(
    ({translateY, velocityY, released}) => {
      'worklet';
      pullDistance.set(translateY);
      const isPulledDown =
        translateY > CLOSE_DISTANCE ||
        (translateY > 0 && velocityY > CLOSE_VELOCITY);
      if (released && isPulledDown) {
        scheduleOnRN(onClose);
      }
    },
    [onClose, pullDistance],
  );

  const barsStyle = useAnimatedStyle(() => {
    const isVisible = areBarsShown && pullDistance.get() < CLOSE_DISTANCE / 4;
    return {opacity: withTiming(isVisible ? 1 : 0, {duration: 150})};
  });
  const barStyles = [styles.bar, barsStyle, !areBarsShown && styles.hiddenBar];

  return (
    <>
      <Animated.View style={[barStyles, styles.topBar]}>
        <ViewerHeader
          title={position}
          left={<BackButton />}
          right={<HeaderButton title="Select" onPress={onStartSelecting} />}
        />
      </Animated.View>
      <View
        accessible
        role="img"
        aria-label={`Photo ${position}`}
        style={styles.pages}>
        <Gallery
          key={deletionCount}
          ref={gallery}
          data={rows}
          keyExtractor={getPhotoId}
          renderItem={renderPage}
          initialIndex={index}
          windowSize={MOUNTED_PAGE_COUNT}
          gap={PAGE_GAP}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={onIndexChange}
          onTap={toggleBars}
          onVerticalPull={handleVerticalPull}
        />
      </View>
      <Animated.View style={[barStyles, styles.bottomBar]}>
        {rows.length > 1 && (
          <Filmstrip
            rows={rows}
            index={index}
            onSelect={photoIndex => gallery.current.setIndex(photoIndex)}
          />
        )}
        <PhotoActionBar
          photos={photos}
          photoIds={rows.slice(index, index + 1).map(getPhotoId)}
          onDeleted={() => setDeletionCount(count => count + 1)}
        />
      </Animated.View>
    </>
  );
}

export default observer(PhotoPager);

const styles = StyleSheet.create({
  // The gallery's own z-indexes stay inside this stacking context.
  pages: {flex: 1, zIndex: 0},
  bar: {position: 'absolute', left: 0, right: 0, zIndex: 1},
  topBar: {top: 0},
  bottomBar: {bottom: 0},
  hiddenBar: {pointerEvents: 'none'},
});

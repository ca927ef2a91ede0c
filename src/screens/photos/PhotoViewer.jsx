import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDraft} from '../../components/hooks/use_draft';
import PhotoGrid from '../../components/photos/photo_grid';
import PhotoPager from '../../components/photos/photo_pager';
import Selection from '../../stores/models/Selection';
import {ThemeContext, THEMES} from '../../theme';
import {VIEWER_COLORS} from '../../theme/photos';

export const PHOTO_VIEWER_SCREEN_OPTIONS = {
  animation: 'fade',
  animationDuration: 200,
  contentStyle: {backgroundColor: VIEWER_COLORS.background},
  // The back swipe would compete with paging.
  gestureEnabled: false,
  headerShown: false,
  statusBarStyle: 'light',
};

function createSelection(selectedId) {
  const selection = Selection.create();
  if (selectedId) {
    selection.start();
    selection.setIds([selectedId]);
  }
  return selection;
}

/**
 * Shows the photo at `route.params.index` of the open note `noteId`. With
 * `selectedId` it is only select mode, and starts with that photo selected.
 */
function PhotoViewerScreen({navigation, route}) {
  const {noteId, index: initialIndex = 0, selectedId} = route.params;
  const {photos} = useDraft(noteId);
  const [selection] = useState(() => createSelection(selectedId));
  const [index, setIndex] = useState(initialIndex);
  const isEmpty = photos.count === 0;

  const close = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  useEffect(() => {
    if (isEmpty) {
      close();
    }
  }, [isEmpty, close]);

  return (
    <ThemeContext value={THEMES.dark}>
      {!isEmpty && (
        <View
          collapsable={false}
          onAccessibilityEscape={close}
          style={styles.screen}>
          {selection.isActive ? (
            <PhotoGrid
              photos={photos}
              selection={selection}
              onDone={selectedId ? close : selection.stop}
            />
          ) : (
            <PhotoPager
              photos={photos}
              index={Math.min(index, photos.count - 1)}
              onIndexChange={setIndex}
              onStartSelecting={() => selection.start()}
              onClose={close}
            />
          )}
        </View>
      )}
    </ThemeContext>
  );
}

export default observer(PhotoViewerScreen);

const styles = StyleSheet.create({screen: {flex: 1}});

import {useIsFocused} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react-lite';
import {useCallback, useLayoutEffect, useState} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Chip from '../../components/chip';
import {
  HistoryActions,
  PageActions,
} from '../../components/handwriting/drawing_actions';
import DrawingPage from '../../components/handwriting/drawing_page';
import ToolCard, {
  TOOL_CARD_MINIMUM_WIDTH,
} from '../../components/handwriting/tool_card';
import {useBackHandler} from '../../components/hooks/use_back_handler';
import {useDraft} from '../../components/hooks/use_draft';
import {GUTTER} from '../../theme';
import {DEFAULT_INK} from '../../theme/ink';
import {fitPage} from '../../utils/stroke_geometry';
import {STROKE_WIDTHS} from '../../utils/stroke_paths';

export const DRAWING_SCREEN_OPTIONS = {gestureEnabled: false};

const DEFAULT_PEN = {
  isEraser: false,
  color: DEFAULT_INK,
  width: STROKE_WIDTHS.medium,
};

// `gestureEnabled` applies to iOS only. On Android the page stays clear of the
// screen's edges, where the system's back gesture starts.
const PAGE_MARGIN = Platform.OS === 'android' ? 2 * GUTTER : GUTTER;

const TOOL_CARD_MAXIMUM_WIDTH = 380;

function getToolCardWidth(availableWidth) {
  return Math.min(
    Math.max(availableWidth - 2 * GUTTER, TOOL_CARD_MINIMUM_WIDTH),
    TOOL_CARD_MAXIMUM_WIDTH,
  );
}

function DrawingScreen({navigation, route}) {
  const draft = useDraft(route.params.noteId);
  const {drawing} = draft;
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isLandscape = windowSize.width > windowSize.height;
  const [pen, setPen] = useState(DEFAULT_PEN);
  const [pageSize, setPageSize] = useState(null);

  const closeCanvas = useCallback(() => {
    if (!navigation.isFocused()) {
      return;
    }
    // A note that began on the canvas and stayed empty has no editor to show.
    const editorRoute = navigation.getState().routes.at(-2);
    const shouldCloseEditor =
      editorRoute.params.start === 'drawing' && !draft.hasContent;
    navigation.pop(shouldCloseEditor ? 2 : 1);
  }, [navigation, draft]);

  useBackHandler(useIsFocused(), closeCanvas);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <HistoryActions drawing={drawing} />,
      headerRight: () => <PageActions drawing={drawing} onDone={closeCanvas} />,
    });
  }, [navigation, drawing, closeCanvas]);

  const paddingBottom = Math.max(insets.bottom, 12);
  const toolCardWidth = getToolCardWidth(
    isLandscape ? windowSize.width / 2 : windowSize.width,
  );

  return (
    <View
      style={[styles.screen, isLandscape && styles.landscape, {paddingBottom}]}>
      <View
        testID="page-area"
        onLayout={event => setPageSize(fitPage(event.nativeEvent.layout))}
        style={styles.pageArea}>
        {pageSize && (
          <View style={styles.pageFrame}>
            <DrawingPage drawing={drawing} pen={pen} size={pageSize} />
            {draft.hasSaveFailed && (
              <View accessible role="alert" style={styles.saveFailure}>
                <Chip icon={CircleAlert} tone="danger" title="Not saved" />
              </View>
            )}
          </View>
        )}
      </View>
      <ToolCard
        pen={pen}
        onChange={setPen}
        style={[
          styles.toolCard,
          isLandscape && styles.landscapeToolCard,
          {width: toolCardWidth},
        ]}
      />
    </View>
  );
}

export default observer(DrawingScreen);

const styles = StyleSheet.create({
  screen: {flex: 1, rowGap: 12, paddingTop: 4},
  landscape: {flexDirection: 'row'},
  pageArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: PAGE_MARGIN,
  },
  // Out of the flow, so that the page's size never feeds back into its area's.
  pageFrame: {position: 'absolute'},
  saveFailure: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  toolCard: {alignSelf: 'center'},
  landscapeToolCard: {marginRight: GUTTER},
});

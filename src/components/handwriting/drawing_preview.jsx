import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {createStyles, GUTTER, radius} from '../../theme';
import {getPreviewArea} from '../../utils/stroke_geometry';
import {useScreenOpener} from '../hooks/use_screen_opener';
import Touchable from '../touchable';
import InkLayer from './ink_layer';

function PreviewCard({strokes, onPress}) {
  const styles = useStyles();
  const area = useMemo(() => getPreviewArea(strokes), [strokes]);
  return (
    <Touchable
      aria-label="Edit handwriting"
      onPress={onPress}
      style={[styles.card, {aspectRatio: area.width / area.height}]}>
      <InkLayer strokes={strokes} area={area} />
    </Touchable>
  );
}

/** Shows the drawing of `draft`, if it has one, and opens the canvas on a tap. */
function DrawingPreview({draft}) {
  const openScreen = useScreenOpener();
  const isFocused = useIsFocused();
  const [strokes, setStrokes] = useState(() => draft.drawing.strokes);

  // The editor stays mounted beneath the canvas, where following each new
  // stroke would repaint the whole drawing unseen.
  if (isFocused && strokes !== draft.drawing.strokes) {
    setStrokes(draft.drawing.strokes);
  }

  function openCanvas() {
    Keyboard.dismiss();
    openScreen('Drawing', {noteId: draft.id});
  }

  return strokes.length > 0 ? (
    <PreviewCard strokes={strokes} onPress={openCanvas} />
  ) : null;
}

export default observer(DrawingPreview);

const useStyles = createStyles(({colors}) => ({
  card: {
    width: '100%',
    marginTop: GUTTER,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {observer} from 'mobx-react-lite';
import HeaderActions from '../header/header_actions';
import HeaderButton from '../header/header_button';
import IconButton from '../icon_button';

export const HistoryActions = observer(function HistoryActions({drawing}) {
  return (
    <HeaderActions>
      <IconButton
        icon={Undo}
        label="Undo"
        disabled={!drawing.canUndo}
        onPress={() => drawing.undo()}
      />
      <IconButton
        icon={Redo}
        label="Redo"
        disabled={!drawing.canRedo}
        onPress={() => drawing.redo()}
      />
    </HeaderActions>
  );
});

export const PageActions = observer(function PageActions({drawing, onDone}) {
  return (
    <HeaderActions>
      <HeaderButton
        title="Clear"
        disabled={!drawing.hasStrokes}
        onPress={() => drawing.clear()}
      />
      <HeaderButton title="Done" isBold onPress={onDone} />
    </HeaderActions>
  );
});

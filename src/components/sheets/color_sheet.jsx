import Ban from 'lucide-react-native/icons/ban';
import {observer} from 'mobx-react-lite';
import Card from '../card';
import OptionCell from '../cells/option_cell';
import ColorGrid from '../color_grid';
import Icon from '../icon';
import Sheet from './sheet';

function ColorSheet({draft, close}) {
  function setColor(color) {
    draft.setProperties({color});
    close();
  }

  return (
    <Sheet title="Note colour">
      <ColorGrid value={draft.color} onChange={setColor} />
      <Card>
        <OptionCell
          leading={<Icon icon={Ban} color="secondaryText" />}
          title="No colour"
          isChecked={draft.color === null}
          onPress={() => setColor(null)}
        />
      </Card>
    </Sheet>
  );
}

export default observer(ColorSheet);

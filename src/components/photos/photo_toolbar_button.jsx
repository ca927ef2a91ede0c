import ImageIcon from 'lucide-react-native/icons/image';
import {observer} from 'mobx-react-lite';
import {ToolbarIcon} from '../keyboard/toolbar_button';
import PhotoSourceMenu from './photo_source_menu';

function PhotoToolbarButton({draft}) {
  return (
    <PhotoSourceMenu draft={draft} label="Photos">
      <ToolbarIcon icon={ImageIcon} isActive={draft.photos.count > 0} />
    </PhotoSourceMenu>
  );
}

export default observer(PhotoToolbarButton);

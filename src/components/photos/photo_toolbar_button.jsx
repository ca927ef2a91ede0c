import ImageIcon from 'lucide-react-native/icons/image';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator, View} from 'react-native';
import {touchTarget, useTheme} from '../../theme';
import {ToolbarIcon} from '../keyboard/toolbar_button';
import PhotoSourceMenu from './photo_source_menu';

function PhotoToolbarButton({draft}) {
  const {colors} = useTheme();
  // In a long note, the strip's own progress is out of view.
  if (draft.photos.isAdding) {
    return (
      <View style={touchTarget}>
        <ActivityIndicator
          aria-label="Adding photos"
          color={colors.accentText}
        />
      </View>
    );
  }
  return (
    <PhotoSourceMenu draft={draft} label="Photos">
      <ToolbarIcon icon={ImageIcon} isActive={draft.photos.count > 0} />
    </PhotoSourceMenu>
  );
}

export default observer(PhotoToolbarButton);

import Folder from 'lucide-react-native/icons/folder';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme';
import Icon from '../icon';

export default function FolderSwatch({color, size = 40}) {
  const {colors, palette} = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: palette[color].solid,
  };
  return (
    <View testID={`swatch-${color}`} style={[styles.swatch, shape]}>
      <Icon
        icon={Folder}
        color="onSolid"
        fill={colors.onSolid}
        size={size / 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {alignItems: 'center', justifyContent: 'center'},
});

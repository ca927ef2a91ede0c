import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet} from 'react-native';
import {BAR_MAX_FONT_SCALE, touchTarget} from '../../theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from '../touchable';

export default function BackButton({title}) {
  const navigation = useNavigation();

  function handlePress() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Touchable
      aria-label={title ? `Back to ${title}` : 'Back'}
      onPress={handlePress}
      style={styles.button}>
      <Icon icon={ChevronLeft} color="accentText" size={28} />
      {title && (
        <Text
          color="accentText"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {...touchTarget, flexDirection: 'row'},
  title: {paddingRight: 10},
});

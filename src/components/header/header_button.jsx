import {StyleSheet} from 'react-native';
import {BAR_MAX_FONT_SCALE, touchTarget} from '../../theme';
import Text from '../text';
import Touchable from '../touchable';

export default function HeaderButton({title, isBold, ...props}) {
  return (
    <Touchable style={styles.button} {...props}>
      <Text
        color="accentText"
        weight={isBold && 'semibold'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {...touchTarget, paddingHorizontal: 10},
});

import {StyleSheet} from 'react-native';
import {touchTarget} from '../../theme';
import Text from '../text';
import Touchable from '../touchable';

/** The navigation bar has a fixed height, so its text scales less than other text. */
export const HEADER_MAX_FONT_SCALE = 1.3;

export default function HeaderButton({title, isBold, ...props}) {
  return (
    <Touchable style={styles.button} {...props}>
      <Text
        color="accentText"
        weight={isBold && 'semibold'}
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {...touchTarget, paddingHorizontal: 10},
});

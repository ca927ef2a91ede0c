import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme';
import Text from '../text';

/** Focusable, so that a hardware keyboard can scroll through the steps. */
export default function HelpStep({number, title, text, Illustration}) {
  return (
    <View accessible tabIndex={0} style={styles.step}>
      <Illustration />
      <View style={styles.text}>
        <Text variant="headline">
          {number}. {title}
        </Text>
        <Text variant="subhead" color="secondaryText">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  text: {flex: 1, gap: 2},
});

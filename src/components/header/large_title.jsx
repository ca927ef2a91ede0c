import {StyleSheet, View} from 'react-native';
import Text from '../text';

export default function LargeTitle({title, leading, detail}) {
  return (
    <View style={styles.row}>
      {leading}
      <Text
        role="heading"
        variant="largeTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}>
        {title}
      </Text>
      {detail && (
        <Text variant="subhead" color="secondaryText" style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: 8},
  title: {flexShrink: 1},
  detail: {flexShrink: 0, marginLeft: 'auto'},
});

import {StyleSheet, View} from 'react-native';
import IconBadge from './icon_badge';
import Text from './text';

/** A centred picture or `icon`, a title and an explanation. */
export default function Message({illustration, icon, isDanger, title, text}) {
  return (
    <View style={styles.message}>
      <View style={styles.picture}>
        {illustration ?? <IconBadge icon={icon} isDanger={isDanger} />}
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="subhead" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {width: '100%', maxWidth: 340, alignSelf: 'center', gap: 6},
  picture: {alignItems: 'center', marginBottom: 8},
  text: {textAlign: 'center'},
});

import {StyleSheet, View} from 'react-native';
import Icon from './icon';
import Text from './text';

export default function SectionLabel({icon, title, style}) {
  return (
    <View style={[styles.label, style]}>
      {icon && <Icon icon={icon} color="secondaryText" size={13} />}
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color="secondaryText">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingTop: 10,
    paddingBottom: 9,
  },
});

import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';
import {GUTTER} from '../../theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from '../touchable';

/** A row in a card: a title, with optional `leading` and `trailing` elements and a tick. */
export default function OptionCell({
  leading,
  title,
  titleColor,
  trailing,
  isChecked,
  ...props
}) {
  const choiceProps =
    isChecked === undefined ? {} : {role: 'radio', 'aria-checked': isChecked};
  return (
    <Touchable style={styles.cell} {...choiceProps} {...props}>
      {leading}
      <Text color={titleColor} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {isChecked && <Icon icon={Check} color="accentText" size={20} />}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: {flex: 1, textAlign: 'left'},
});

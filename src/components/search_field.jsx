import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';
import {createStyles, minimumTouchTarget, radius} from '../theme';
import Icon from './icon';
import IconButton from './icon_button';
import Text from './text';
import TextField from './text_field';
import Touchable from './touchable';

export default function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="secondaryText" size={18} />
      <TextField
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear text"
          color="secondaryText"
          size={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

/** A button that looks like the search field. */
export function SearchButton({style, ...props}) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.field, style]} {...props}>
      <Icon icon={Search} color="secondaryText" size={18} />
      <Text color="secondaryText">Search</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {
    minHeight: minimumTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: radius.swatch,
    backgroundColor: colors.fill,
  },
  input: {flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0},
}));

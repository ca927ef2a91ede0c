import {TextInput} from 'react-native';
import {fontSize, useTheme} from '../theme';

/** A text input in the theme's colours. */
export default function TextField({style, ...props}) {
  const {colors, scheme} = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondaryText}
      underlineColorAndroid="transparent"
      {...props}
      style={[{color: colors.text, fontSize: fontSize.body}, style]}
    />
  );
}

import {ScrollView} from 'react-native';

/** A row that scrolls sideways where it does not fit, and keeps the keyboard open. */
export default function ScrollRow(props) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      {...props}
    />
  );
}

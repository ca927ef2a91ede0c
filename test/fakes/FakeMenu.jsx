import {View} from 'react-native';

/** Screen tests press an item through the `sections` prop. */
export default function FakeMenu({sections, label, children}) {
  return (
    <View aria-label={label} sections={sections}>
      {children}
    </View>
  );
}

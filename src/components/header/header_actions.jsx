import {StyleSheet, View} from 'react-native';

export default function HeaderActions({children}) {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center'},
});

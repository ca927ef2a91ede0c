import {StyleSheet} from 'react-native';
import {useAnnouncement} from './hooks/use_announcement';
import Text from './text';

/** Shows a form's `error` or, without one, its `hint`. */
export default function FormMessage({error, hint}) {
  const message = error || hint;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text
      role="alert"
      variant="caption"
      color={error ? 'danger' : 'secondaryText'}
      style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({message: {paddingHorizontal: 4}});

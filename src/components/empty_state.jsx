import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, StyleSheet} from 'react-native';
import Button from './button';
import Message from './message';

/** Fills its parent with a message (see `Message`) and an optional `action` button. */
export default function EmptyState({action, style, ...messageProps}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, style]}>
      <Message {...messageProps} />
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

export function FailureState({
  title,
  text = 'Nothing has been changed.\nTry again in a moment.',
  onRetry,
}) {
  return (
    <EmptyState
      icon={TriangleAlert}
      isDanger
      title={title}
      text={text}
      action={{title: 'Retry', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: 32,
    paddingVertical: 24,
  },
  action: {minWidth: 160},
});

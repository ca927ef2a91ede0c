import {StyleSheet, View} from 'react-native';
import Button from '../button';
import Message from '../message';
import Sheet from './sheet';

/** Asks before an action. Closes with true when confirmed. */
export default function ConfirmSheet({
  icon,
  title,
  text,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  close,
}) {
  return (
    <Sheet
      label={title}
      footer={
        <>
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => close(true)}
          />
          <Button
            title={cancelTitle}
            variant="secondary"
            onPress={() => close(false)}
          />
        </>
      }>
      <View style={styles.message}>
        <Message
          icon={icon}
          isDanger={isDestructive}
          title={title}
          text={text}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({message: {paddingBottom: 8}});

import {AppState} from 'react-native';
import SimpleToast from 'react-native-simple-toast';

const SHORT_MESSAGE_LENGTH = 30;

export default class Toast {
  show(message) {
    if (AppState.currentState === 'active') {
      const isShort = message.length <= SHORT_MESSAGE_LENGTH;
      SimpleToast.show(message, isShort ? SimpleToast.SHORT : SimpleToast.LONG);
      return;
    }
    // On iOS the toast's window attaches only to an active scene.
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      this.show(message);
    });
  }
}

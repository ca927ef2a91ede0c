import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';

// `symbol` is the SF Symbol of the iOS menu item.

export function createPinAction(isPinned, setPinned) {
  return {
    title: isPinned ? 'Unpin' : 'Pin',
    icon: isPinned ? PinOff : Pin,
    symbol: isPinned ? 'pin.slash' : 'pin',
    onPress: () => setPinned(!isPinned),
  };
}

export function createDeleteAction(onPress) {
  return {
    title: 'Delete',
    icon: Trash,
    symbol: 'trash',
    isDestructive: true,
    onPress,
  };
}

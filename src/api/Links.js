import {Linking} from 'react-native';

export default class Links {
  /** Calls `listener` with the link that launched the app, and with each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  }

  openUrl(url) {
    return Linking.openURL(url);
  }
}

import {Appearance, Linking, NativeModules, Platform} from 'react-native';

const {JotfoldModule} = NativeModules;

export default class DeviceSettings {
  is24HourClock() {
    return JotfoldModule.is24HourClock();
  }

  /** Applies `theme` ('system', 'light' or 'dark') to the app and its native views. */
  setTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    if (Platform.OS === 'android') {
      JotfoldModule.setLaunchTheme(theme);
    }
  }

  openAppSettings() {
    return Linking.openSettings();
  }
}

export default class BrowserDeviceSettings {
  constructor(toast) {
    this.toast = toast;
  }

  async is24HourClock() {
    const format = new Intl.DateTimeFormat(undefined, {hour: 'numeric'});
    return !format.resolvedOptions().hour12;
  }

  setTheme(theme) {
    document.documentElement.style.colorScheme =
      theme === 'system' ? 'light dark' : theme;
  }

  async openAppSettings() {
    this.toast.show('On a phone, this opens the system settings');
  }
}

export default class FakeDeviceSettings {
  uses24HourClock = true;
  theme = 'system';
  openedSettingsCount = 0;

  async is24HourClock() {
    return this.uses24HourClock;
  }

  setTheme(theme) {
    this.theme = theme;
  }

  async openAppSettings() {
    this.openedSettingsCount += 1;
  }
}

import BrowserClipboard from './stand_ins/BrowserClipboard';
import BrowserDatabase from './stand_ins/BrowserDatabase';
import BrowserDatePicker from './stand_ins/BrowserDatePicker';
import BrowserDeviceSettings from './stand_ins/BrowserDeviceSettings';
import BrowserFileStorage from './stand_ins/BrowserFileStorage';
import BrowserImageResizer from './stand_ins/BrowserImageResizer';
import BrowserLinks from './stand_ins/BrowserLinks';
import BrowserMenu from './stand_ins/BrowserMenu';
import BrowserPhotoPicker from './stand_ins/BrowserPhotoPicker';
import BrowserReminderScheduler from './stand_ins/BrowserReminderScheduler';
import BrowserShareSheet from './stand_ins/BrowserShareSheet';
import BrowserToast from './stand_ins/BrowserToast';
import BrowserWidgetBridge from './stand_ins/BrowserWidgetBridge';

export async function createServices() {
  const toast = new BrowserToast();
  return {
    clipboard: new BrowserClipboard(),
    database: await BrowserDatabase.open(),
    deviceSettings: new BrowserDeviceSettings(toast),
    fileStorage: await BrowserFileStorage.open(),
    imageResizer: new BrowserImageResizer(),
    links: new BrowserLinks(),
    photoPicker: new BrowserPhotoPicker(),
    preferences: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    reminderScheduler: new BrowserReminderScheduler(toast),
    shareSheet: new BrowserShareSheet(),
    toast,
    widgetBridge: new BrowserWidgetBridge(),
    DatePicker: BrowserDatePicker,
    Menu: BrowserMenu,
  };
}

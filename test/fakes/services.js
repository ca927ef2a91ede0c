import FakeClipboard from './FakeClipboard';
import FakeDatabase from './FakeDatabase';
import FakeDeviceSettings from './FakeDeviceSettings';
import FakeFileStorage from './FakeFileStorage';
import FakeImageResizer from './FakeImageResizer';
import FakePhotoPicker from './FakePhotoPicker';
import FakeReminderScheduler from './FakeReminderScheduler';
import FakeShareSheet from './FakeShareSheet';
import FakeWidgetBridge from './FakeWidgetBridge';

function createFakePreferences() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
  };
}

function createFakeToast() {
  const messages = [];
  return {messages, show: message => messages.push(message)};
}

function createFakeLinks() {
  const openedUrls = [];
  return {
    openedUrls,
    subscribe: () => () => {},
    openUrl: async url => {
      openedUrls.push(url);
    },
  };
}

/** Returns the services that stores need, in memory. Nothing here imports React. */
export async function createFakeServices(overrides = {}) {
  const fileStorage = overrides.fileStorage ?? new FakeFileStorage();
  return {
    clipboard: new FakeClipboard(),
    database: overrides.database ?? (await FakeDatabase.open()),
    deviceSettings: new FakeDeviceSettings(),
    fileStorage,
    imageResizer: new FakeImageResizer(fileStorage),
    links: createFakeLinks(),
    photoPicker: new FakePhotoPicker(fileStorage),
    preferences: createFakePreferences(),
    reminderScheduler: new FakeReminderScheduler(),
    shareSheet: new FakeShareSheet(),
    toast: createFakeToast(),
    widgetBridge: new FakeWidgetBridge(),
    ...overrides,
  };
}

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import Clipboard from './api/Clipboard';
import Database from './api/Database';
import DatePicker from './api/DatePicker';
import DeviceSettings from './api/DeviceSettings';
import FileStorage from './api/FileStorage';
import ImageResizer from './api/ImageResizer';
import Links from './api/Links';
import Menu from './api/Menu';
import PhotoPicker from './api/PhotoPicker';
import ReminderScheduler from './api/ReminderScheduler';
import ShareSheet from './api/ShareSheet';
import Toast from './api/Toast';
import WidgetBridge from './api/WidgetBridge';
import App from './screens/App';
import {createRootStore} from './stores/RootStore';

// Created outside React: Android delivers notification events without a screen.
const store = createRootStore({
  clipboard: new Clipboard(),
  database: new Database(),
  deviceSettings: new DeviceSettings(),
  fileStorage: new FileStorage(),
  imageResizer: new ImageResizer(),
  links: new Links(),
  photoPicker: new PhotoPicker(),
  preferences: createAsyncStorage('preferences'),
  reminderScheduler: new ReminderScheduler(),
  shareSheet: new ShareSheet(),
  toast: new Toast(),
  widgetBridge: new WidgetBridge(),
  DatePicker,
  Menu,
});

AppRegistry.registerComponent(appName, () => () => createElement(App, {store}));

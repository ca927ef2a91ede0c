import {Appearance, NativeModules, Platform} from 'react-native';

NativeModules.JotfoldModule = {setLaunchTheme: jest.fn()};
const DeviceSettings = require('../../src/api/DeviceSettings').default;

afterEach(() => {
  jest.restoreAllMocks();
  NativeModules.JotfoldModule.setLaunchTheme.mockClear();
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the %s theme sets the color scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  new DeviceSettings().setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('Android receives the theme for the next launch screen', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  new DeviceSettings().setTheme('dark');

  expect(NativeModules.JotfoldModule.setLaunchTheme).toHaveBeenCalledWith(
    'dark',
  );
});

test('iOS, which has no setLaunchTheme method, does not call it', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  new DeviceSettings().setTheme('dark');

  expect(NativeModules.JotfoldModule.setLaunchTheme).not.toHaveBeenCalled();
});

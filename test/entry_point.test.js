// Runs once per platform, with the real libraries above faked native modules.
import {fireEvent, render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import {NitroModules} from 'react-native-nitro-modules';
import FakeDatabase from './fakes/FakeDatabase';
import {createNativeModules, createNitroSqlite} from './fakes/native_modules';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: jest.fn()},
}));

const WAIT_OPTIONS = {timeout: 30000};

let database;
let getRootComponent;

beforeAll(async () => {
  database = await FakeDatabase.open();
  NitroModules.createHybridObject.mockReturnValue(createNitroSqlite(database));
  Object.assign(NativeModules, createNativeModules());
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  [, getRootComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Jotfold',
  );
}, 300000);

test(`the ${Platform.OS} entry point boots and stores a note`, async () => {
  render(createElement(getRootComponent()));

  fireEvent.press(
    await screen.findByText('Jot something down', {}, WAIT_OPTIONS),
  );
  fireEvent.changeText(screen.getByLabelText('Note'), 'Buy milk');
  await screen.findByText(/^Edited today/, {}, WAIT_OPTIONS);

  expect(await database.executeQuery('SELECT body FROM noteBodies')).toEqual([
    {body: 'Buy milk'},
  ]);
});

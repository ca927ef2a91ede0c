import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Platform} from 'react-native';
import * as dates from '../../src/utils/dates';
import FakeDatabase from '../fakes/FakeDatabase';
import {renderApp} from '../support/render';
import {addFolder, addNote, startStore} from '../support/store';
import {installFakeClock} from '../support/timers';

installFakeClock();

afterEach(() => jest.restoreAllMocks());

const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function createDatabaseWithFolders(...names) {
  const {store, services} = await startStore();
  for (const name of names) {
    await addNote(store, {folderId: await addFolder(store, name)});
  }
  return services.database;
}

async function startTyping(body) {
  fireEvent.press(screen.getByText('Jot something down'));
  await advanceTime(0);
  fireEvent.changeText(screen.getByLabelText('Note'), body);
}

describe('when the database does not open', () => {
  let database;

  beforeEach(async () => {
    database = await createDatabaseWithFolders('Work');
    jest.spyOn(database, 'executeQuery').mockRejectedValue(new Error('I/O'));
    await renderApp({database});
  });

  test('an error screen is shown', () => {
    expect(screen.getByText('Couldn’t open your notes')).toBeOnTheScreen();
  });

  test('Retry shows the stored folders', async () => {
    database.executeQuery.mockRestore();

    fireEvent.press(screen.getByText('Retry'));
    await advanceTime(100);

    expect(screen.getByLabelText(/^Work, 1/)).toBeOnTheScreen();
  });
});

test('a database from a newer version asks for an update', async () => {
  const database = await FakeDatabase.open();
  await database.executeQuery('PRAGMA user_version = 99');

  await renderApp({database});

  expect(screen.getByText('Update Jotfold to continue')).toBeOnTheScreen();
});

test('notes can be read while every write fails', async () => {
  const database = await createDatabaseWithFolders('Work');
  database.shouldFailWrites = true;

  await renderApp({database});

  expect(screen.getByLabelText(/^Work, 1/)).toBeOnTheScreen();
});

describe('after a render error', () => {
  beforeEach(async () => {
    await renderApp();
    await startTyping('Milk');
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(dates, 'formatEditedTime').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await advanceTime(500);
  });

  test('a recovery screen is shown', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('Retry returns to the Folder list, with the typed note', async () => {
    fireEvent.press(screen.getByText('Retry'));
    await advanceTime(100);

    expect(screen.getByLabelText('Notes, 1, Milk')).toBeOnTheScreen();
  });
});

test.each(['inactive', 'background'])(
  'the app state "%s" saves the open note',
  async appState => {
    AppState.addEventListener.mockClear();
    const {services} = await renderApp();
    await startTyping('Milk');
    await advanceTime(100);

    for (const [, listener] of AppState.addEventListener.mock.calls) {
      await act(async () => listener(appState));
    }

    expect(
      await services.database.executeQuery('SELECT body FROM noteBodies'),
    ).toEqual([{body: 'Milk'}]);
  },
);

test('a double tap on the capture bar opens one editor', async () => {
  await renderApp();
  const captureBar = screen.getByText('Jot something down');

  fireEvent.press(captureBar);
  fireEvent.press(captureBar);
  await advanceTime(0);

  expect(
    screen.getAllByLabelText('Note', {includeHiddenElements: true}),
  ).toHaveLength(1);
});

test('the accessibility action "Move down" reorders a folder', async () => {
  const {store} = await renderApp({
    database: await createDatabaseWithFolders('B', 'A'),
  });
  await act(() => store.folders.setSort({key: 'manual', dir: 'asc'}));

  fireEvent(screen.getByLabelText(/^A, 1/), 'accessibilityAction', {
    nativeEvent: {actionName: 'Move down'},
  });
  await advanceTime(0);

  expect(store.folders.list.rows.map(row => row.name)).toEqual(['B', 'A']);
});

test('Android’s back button leaves select mode first', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const {store} = await renderApp({
    database: await createDatabaseWithFolders('Work'),
  });
  fireEvent.press(screen.getByText('Select'));
  const [, handleBack] = addListener.mock.calls.at(-1);

  const isHandled = await act(async () => handleBack());

  expect([isHandled, store.folders.list.selection.isActive]).toEqual([
    true,
    false,
  ]);
});

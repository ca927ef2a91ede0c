// Opens a database that version 1 wrote, through every later migration.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {listMatchGroups} from '../../src/database/search';
import {listWidgetConfigs} from '../../src/database/widgets';
import {createRootStore} from '../../src/stores/RootStore';
import FakeDatabase from '../fakes/FakeDatabase';
import {createFakeServices} from '../fakes/services';
import {listFolders, listNotes, openDraft} from '../support/store';

const FIXTURE_PATH = path.join(__dirname, '../fixtures/schema_1.sqlite');
const WORK_ID = '79b0014c-47fe-426a-82e9-d7aa824ce671';
const TRAVEL_ID = '2f51ae88-b7c2-4cb4-90a5-60bab2163dab';
const TEXT_NOTE_ID = 'def9c1dd-772a-41df-9970-36db16c450dc';
const DRAWING_NOTE_ID = '35f54535-90d2-423b-bdd2-3955c738ffb9';
const PHOTO_NOTE_ID = 'cab14d80-aa11-45cb-a68d-81e01ebc1bf0';
const DELETED_PHOTO_PATH = 'photos/16000c38-e09b-42eb-86bd-28b613aae366.jpg';

let store;
let services;

beforeEach(async () => {
  const database = await FakeDatabase.open(
    new Uint8Array(readFileSync(FIXTURE_PATH)),
  );
  services = await createFakeServices({database});
  services.fileStorage.createFile(DELETED_PHOTO_PATH, {});
  store = createRootStore(services);
  await store.start();
});

const openNote = async noteId => (await openDraft(store, {noteId})).draft;

test('folders keep their names, colours, pins, sorts and counts', async () => {
  expect(await listFolders(store)).toMatchObject([
    {
      name: 'Work',
      color: 'blue',
      pinned: true,
      noteCount: 2,
      noteSort: {key: 'title', dir: 'asc'},
    },
    {name: '旅行 ✈️', color: 'teal', pinned: false, noteCount: 2},
    {name: 'Empty', color: 'gray', noteCount: 0},
  ]);
});

test('a note keeps its text and properties', async () => {
  expect(await openNote(TEXT_NOTE_ID)).toMatchObject({
    body: "Budget\nCafé: 50% 'off' 👨‍👩‍👧",
    characterCount: 24,
    color: 'yellow',
    pinned: true,
    priority: 3,
    deadline: '2027-01-31',
    badgeEnabled: true,
    updatedAt: '2027-01-10T09:43:00.000Z',
  });
});

test('a note that was still open is kept', async () => {
  expect(await listNotes(store, TRAVEL_ID)).toMatchObject([
    {title: 'قائمة', snippet: 'Unfinished'},
    {title: 'Photo note'},
  ]);
});

test('a drawing keeps its strokes', async () => {
  const {drawing} = await openNote(DRAWING_NOTE_ID);

  expect(drawing.strokes).toMatchObject([
    {points: '100,200,3000,4000', color: '#1B212B', width: 1},
    {points: '7500,10000,0,0', color: '#2F7CF6', width: 6},
  ]);
});

test('photos keep their files and sizes', async () => {
  const {photos} = await openNote(PHOTO_NOTE_ID);

  expect(photos.rows).toMatchObject([
    {
      fileUri: 'photos/7592c0c7-3e9b-48e8-941d-0b96ca113829.jpg',
      width: 2048,
      height: 1536,
    },
    {
      fileUri: 'photos/15178734-c065-46dc-a9a6-4a97d12eda42.png',
      width: 600,
      height: 800,
    },
  ]);
});

test('the file of a deleted photo is removed', async () => {
  await store.sync('commit');

  expect(await services.fileStorage.hasFile(DELETED_PHOTO_PATH)).toBe(false);
});

test('reminders keep their times and repeats', async () => {
  const {reminders} = await openNote(TEXT_NOTE_ID);

  expect(reminders.rows).toMatchObject([
    {fireAt: '2027-01-10T10:00', repeat: 'none', state: 'fired'},
    ...['daily', 'weekly', 'monthly', 'yearly'].map(repeat => ({
      fireAt: '2027-01-31T09:00',
      repeat,
      state: 'scheduled',
    })),
  ]);
});

test('stored text is searchable', async () => {
  const query = {normalizedQuery: 'cafe', folderId: null};

  expect(await listMatchGroups(services.database, query)).toMatchObject([
    {folderId: WORK_ID},
  ]);
});

test('settings are kept', () => {
  expect(store.settings.badgeEnabled).toBe(false);
  expect(store.folders.list.captureFolder.id).toBe(TRAVEL_ID);
});

test('widget configurations are kept', async () => {
  expect(await listWidgetConfigs(services.database)).toEqual([
    {widgetId: '1', kind: 'folder', targetId: WORK_ID},
    {widgetId: '2', kind: 'note', targetId: TEXT_NOTE_ID},
  ]);
});

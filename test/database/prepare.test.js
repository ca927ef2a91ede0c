import {MIGRATIONS} from '../../src/database/migrations';
import {NewerSchemaError, prepareDatabase} from '../../src/database/prepare';
import FakeDatabase from '../fakes/FakeDatabase';

const PARENT_CHILD_SCHEMA = [
  'CREATE TABLE parents (id TEXT PRIMARY KEY)',
  'CREATE TABLE children (parentId TEXT REFERENCES parents ON DELETE CASCADE)',
  "INSERT INTO parents VALUES ('a')",
  "INSERT INTO children VALUES ('a')",
];

let database;

beforeEach(async () => {
  database = await FakeDatabase.open();
});

async function getSchemaVersion() {
  const [row] = await database.executeQuery('PRAGMA user_version');
  return row.user_version;
}

test('a new database reaches the latest schema version', async () => {
  await prepareDatabase(database);

  expect(await getSchemaVersion()).toBe(MIGRATIONS.length);
});

test('foreign keys are enforced after preparation', async () => {
  await prepareDatabase(database);

  await expect(
    database.executeQuery("INSERT INTO noteBodies VALUES ('unknown', '')"),
  ).rejects.toThrow('FOREIGN KEY');
});

test('a failed migration is rolled back whole', async () => {
  const migrations = [PARENT_CHILD_SCHEMA, ['DELETE FROM children', 'INVALID']];

  await expect(prepareDatabase(database, migrations)).rejects.toThrow('syntax');

  expect(await getSchemaVersion()).toBe(1);
  expect(await database.executeQuery('SELECT * FROM children')).toHaveLength(1);
});

test('a migration that orphans a row is rolled back', async () => {
  const migrations = [PARENT_CHILD_SCHEMA, ['DELETE FROM parents']];

  await expect(prepareDatabase(database, migrations)).rejects.toThrow('CHECK');

  expect(await database.executeQuery('SELECT * FROM parents')).toHaveLength(1);
});

test('a migration that rebuilds a parent table keeps its children', async () => {
  await prepareDatabase(database, [PARENT_CHILD_SCHEMA]);

  await prepareDatabase(database, [
    PARENT_CHILD_SCHEMA,
    [
      'CREATE TABLE rebuilt (id TEXT PRIMARY KEY)',
      'INSERT INTO rebuilt SELECT id FROM parents',
      'DROP TABLE parents',
      'ALTER TABLE rebuilt RENAME TO parents',
    ],
  ]);

  expect(await database.executeQuery('SELECT * FROM children')).toHaveLength(1);
});

test('a database from a newer version is refused and left unchanged', async () => {
  await database.executeQuery('PRAGMA user_version = 99');
  const originalBytes = database.exportFile();

  await expect(prepareDatabase(database)).rejects.toThrow(NewerSchemaError);

  expect(database.exportFile()).toEqual(originalBytes);
});

import {MIGRATIONS} from './migrations';

export class NewerSchemaError extends Error {}

// Fails the surrounding batch, and so rolls the migration back, when a row has
// lost its parent.
const FOREIGN_KEY_CHECK = [
  `CREATE TEMP TABLE foreignKeyCheck (
    violationCount INTEGER CHECK (violationCount = 0))`,
  'INSERT INTO foreignKeyCheck SELECT count(*) FROM pragma_foreign_key_check',
  'DROP TABLE foreignKeyCheck',
];

/** Configures the connection and applies each pending migration atomically. */
export async function prepareDatabase(database, migrations = MIGRATIONS) {
  const [{user_version: storedVersion}] = await database.executeQuery(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `Schema version ${storedVersion} is newer than supported version ${migrations.length}.`,
    );
  }
  await database.executeQuery('PRAGMA journal_mode = WAL');
  // WAL lowers synchronous to NORMAL, which can lose a commit on power loss.
  await database.executeQuery('PRAGMA synchronous = FULL');
  // With foreign keys on, a migration that rebuilds a table cascades deletes.
  await database.executeQuery('PRAGMA foreign_keys = OFF');
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await database.executeBatch(
      [
        ...migrations[index],
        ...FOREIGN_KEY_CHECK,
        `PRAGMA user_version = ${index + 1}`,
      ].map(sql => ({sql})),
    );
  }
  await database.executeQuery('PRAGMA foreign_keys = ON');
}

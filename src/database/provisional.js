import {ID_LIST} from './sql';

// A new note is provisional until its editor closes, and so is a folder created
// only to hold it. The flag is stored, so that a launch after a killed process
// can finalize them.

const EMPTY_PROVISIONAL_NOTE = `isProvisional = 1
  AND NOT hasText AND NOT hasHandwriting AND photoCount = 0`;

export async function listProvisionalNoteIds(database) {
  const rows = await database.executeQuery(
    'SELECT id FROM notes WHERE isProvisional = 1',
  );
  return rows.map(row => row.id);
}

/** Counts the reminders that `buildNoteFinalization(noteIds)` deletes. */
export async function countEmptyNoteReminders(database, noteIds) {
  const [{reminderCount}] = await database.executeQuery(
    `SELECT count(*) AS reminderCount FROM notes JOIN reminders ON noteId = notes.id
    WHERE notes.id IN ${ID_LIST} AND ${EMPTY_PROVISIONAL_NOTE}`,
    [JSON.stringify(noteIds)],
  );
  return reminderCount;
}

/** Deletes the provisional folder if it is empty; keeps it once it holds a kept note. */
export function buildFolderFinalization() {
  return [
    {sql: 'DELETE FROM folders WHERE isProvisional = 1 AND noteCount = 0'},
    {
      sql: `UPDATE folders SET isProvisional = 0
        WHERE isProvisional = 1 AND EXISTS (
          SELECT 1 FROM notes WHERE folderId = folders.id AND isProvisional = 0
        )`,
    },
  ];
}

/** Deletes the provisional notes of `noteIds` without content and keeps the rest. */
export function buildNoteFinalization(noteIds) {
  const parameters = [JSON.stringify(noteIds)];
  return [
    {
      sql: `DELETE FROM notes WHERE id IN ${ID_LIST} AND ${EMPTY_PROVISIONAL_NOTE}`,
      parameters,
    },
    {
      sql: `UPDATE notes SET isProvisional = 0 WHERE id IN ${ID_LIST}`,
      parameters,
    },
    ...buildFolderFinalization(),
  ];
}

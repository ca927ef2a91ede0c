import {buildDelete, buildInsert, buildUpdate} from './sql';

export function listNoteReminders(database, noteId) {
  return database.executeQuery(
    'SELECT id, fireAt, repeat, state FROM reminders WHERE noteId = ? ORDER BY rowid',
    [noteId],
  );
}

/** Returns the reminders that have not fired, with their notes' text. */
export function listActiveReminders(database) {
  // CROSS JOIN keeps reminders as the outer loop, so notes are never scanned.
  return database.executeQuery(
    `SELECT reminders.id, noteId, fireAt, repeat, osNotificationId, state,
       title, snippet
     FROM reminders CROSS JOIN notes ON notes.id = reminders.noteId
     WHERE state <> 'fired'
     ORDER BY fireAt`,
  );
}

export function buildReminderInsert({id, noteId, fireAt, repeat}) {
  return buildInsert('reminders', {
    id,
    noteId,
    fireAt,
    repeat,
    state: 'scheduled',
  });
}

export function buildReminderStateUpdate({id, state, osNotificationId}) {
  return buildUpdate('reminders', [id], {state, osNotificationId});
}

export function buildReminderDelete(reminderId) {
  return buildDelete('reminders', [reminderId]);
}

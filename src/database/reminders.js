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
  return {
    sql: `INSERT INTO reminders (id, noteId, fireAt, repeat, state)
          VALUES (?, ?, ?, ?, 'scheduled')`,
    parameters: [id, noteId, fireAt, repeat],
  };
}

export function buildReminderStateUpdate({id, state, osNotificationId}) {
  return {
    sql: 'UPDATE reminders SET state = ?, osNotificationId = ? WHERE id = ?',
    parameters: [state, osNotificationId, id],
  };
}

export function buildReminderDelete(reminderId) {
  return {sql: 'DELETE FROM reminders WHERE id = ?', parameters: [reminderId]};
}

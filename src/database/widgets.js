import {listFolders, selectFolders} from './folders';
import {buildInsert} from './sql';

/** Returns those of `noteIds` that exist, in that order, with what a widget shows. */
export function listWidgetNotes(database, noteIds) {
  // The title is the body's first visible text, so instr() finds where it ends.
  // 1,200 code points cover an excerpt without loading a long body into JavaScript.
  return database.executeQuery(
    `SELECT notes.id, notes.title, notes.color, notes.deadline, notes.updatedAt,
      folders.name AS folderName,
      CASE WHEN notes.hasText
        THEN substr(body, instr(body, notes.title) + length(notes.title), 1200)
        ELSE '' END AS textAfterTitle
    FROM json_each(?) AS ids
    JOIN notes ON notes.id = ids.value
    JOIN folders ON folders.id = notes.folderId
    JOIN noteBodies ON noteBodies.noteId = notes.id
    ORDER BY ids.key`,
    [JSON.stringify(noteIds)],
  );
}

export function listWidgetConfigs(database) {
  return database.executeQuery(
    'SELECT widgetId, kind, targetId FROM widgetConfigs ORDER BY rowid',
  );
}

export function buildWidgetConfigsReplacement(configs) {
  return [
    {sql: 'DELETE FROM widgetConfigs'},
    ...configs.map(config => buildInsert('widgetConfigs', config)),
  ];
}

export function listConfiguredFolders(database) {
  return selectFolders(
    database,
    `WHERE id IN (SELECT targetId FROM widgetConfigs WHERE kind = 'folder')
    ORDER BY id`,
  );
}

export function listCatalogFolders(database) {
  return listFolders(database, {key: 'name', dir: 'asc'});
}

/**
 * Returns the ids of the `pinnedLimit` most recently edited pinned notes, then
 * of the others among the `recentLimit` most recently edited notes.
 */
export async function listCatalogNoteIds(database, {pinnedLimit, recentLimit}) {
  const rows = await database.executeQuery(
    `SELECT id FROM notes
    WHERE sequence IN (
      SELECT * FROM (
        SELECT sequence FROM notes WHERE pinned = 1
        ORDER BY updatedAt DESC LIMIT ?
      )
      UNION ALL
      SELECT * FROM (
        SELECT sequence FROM notes ORDER BY updatedAt DESC LIMIT ?
      )
    )
    ORDER BY pinned DESC, updatedAt DESC, sequence DESC`,
    [pinnedLimit, recentLimit],
  );
  return rows.map(row => row.id);
}

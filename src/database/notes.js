import {normalizeSearchText} from '../utils/search';
import {getTitleSortKey} from '../utils/sorting';
import {
  countCharacters,
  getNoteSnippet,
  getNoteTitle,
  hasVisibleText,
} from '../utils/text';
import {getNoteScope, getTopEdge} from './manual_order';
import {buildDelete, buildInsert, buildUpdate, ID_LIST} from './sql';

export async function getNoteFolderId(database, noteId) {
  const [row] = await database.executeQuery(
    'SELECT folderId FROM notes WHERE id = ?',
    [noteId],
  );
  return row?.folderId ?? null;
}

export async function getNote(database, noteId) {
  const [row] = await database.executeQuery(
    `SELECT folderId, body, characterCount, color, pinned, priority, deadline,
      badgeEnabled, updatedAt
    FROM notes JOIN noteBodies ON noteId = id WHERE id = ?`,
    [noteId],
  );
  if (!row) {
    return null;
  }
  return {
    ...row,
    pinned: Boolean(row.pinned),
    badgeEnabled: Boolean(row.badgeEnabled),
  };
}

/** Returns the bodies of those of `noteIds` that have text, in that order. */
export async function listNoteBodies(database, noteIds) {
  const rows = await database.executeQuery(
    `SELECT body FROM json_each(?) AS ids
    JOIN notes ON notes.id = ids.value JOIN noteBodies ON noteId = notes.id
    WHERE hasText ORDER BY ids.key`,
    [JSON.stringify(noteIds)],
  );
  return rows.map(row => row.body);
}

function getTitleColumns(content) {
  const title = getNoteTitle({
    body: '',
    hasHandwriting: false,
    photoCount: 0,
    ...content,
  });
  return {title, titleSortKey: getTitleSortKey(title)};
}

function getBodyColumns(body) {
  return {
    ...getTitleColumns({body}),
    snippet: getNoteSnippet(body),
    characterCount: countCharacters(body),
    hasText: hasVisibleText(body),
  };
}

function buildTextWrites(noteId, body) {
  return [
    {
      sql: 'INSERT OR REPLACE INTO noteBodies (noteId, body) VALUES (?, ?)',
      parameters: [noteId, body],
    },
    {
      sql: `INSERT OR REPLACE INTO noteSearchTexts (noteId, searchText)
        VALUES (?, ?)`,
      parameters: [noteId, normalizeSearchText(body)],
    },
  ];
}

/** `note` holds `body` and the values of any columns not derived from it. */
export function buildNoteInsert({body, ...note}) {
  return [
    buildInsert('notes', {...note, ...getBodyColumns(body)}),
    ...buildTextWrites(note.id, body),
  ];
}

/** Returns the statements that add `note` on top of `folder`'s manual order. */
export async function planNoteInsert(database, note, folder, timestamp) {
  const scope = getNoteScope(folder.id);
  const {edge, step} = await getTopEdge(database, scope, folder.noteSort);
  return buildNoteInsert({
    ...note,
    folderId: folder.id,
    manualOrder: edge + step,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

export function buildBodyUpdate(noteId, body) {
  return [
    buildUpdate('notes', [noteId], getBodyColumns(body)),
    ...buildTextWrites(noteId, body),
  ];
}

/** Titles those of `noteIds` that have no text after their other content. */
export function buildFallbackTitleUpdate(noteIds) {
  const candidates = [{hasHandwriting: true}, {photoCount: 1}, {}].map(
    getTitleColumns,
  );
  const choice = 'iif(hasHandwriting, ?, iif(photoCount > 0, ?, ?))';
  return {
    sql: `UPDATE notes SET title = ${choice}, titleSortKey = ${choice}
      WHERE id IN ${ID_LIST} AND NOT hasText`,
    parameters: [
      ...candidates.map(candidate => candidate.title),
      ...candidates.map(candidate => candidate.titleSortKey),
      JSON.stringify(noteIds),
    ],
  };
}

/** Marks the folders that hold `noteIds` as updated. */
export function buildParentFolderTouch(noteIds, timestamp) {
  return {
    sql: `UPDATE folders SET updatedAt = ?
      WHERE id IN (SELECT folderId FROM notes WHERE id IN ${ID_LIST})`,
    parameters: [timestamp, JSON.stringify(noteIds)],
  };
}

/** Returns the statements that follow a change to body, strokes or photos. */
export function buildContentTouch(noteId, timestamp) {
  return [
    buildUpdate('notes', [noteId], {updatedAt: timestamp}),
    buildFallbackTitleUpdate([noteId]),
    buildParentFolderTouch([noteId], timestamp),
  ];
}

/** `properties` holds any of color, pinned, priority, deadline, badgeEnabled. */
export function buildNotePropertyUpdate(noteId, properties) {
  return buildUpdate('notes', [noteId], properties);
}

export function buildNoteDelete(noteIds, timestamp) {
  return [
    buildParentFolderTouch(noteIds, timestamp),
    buildDelete('notes', noteIds),
  ];
}

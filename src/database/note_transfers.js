import {buildFolderTouch, getFolder} from './folders';
import {getNoteScope, getTopEdge} from './manual_order';
import {buildParentFolderTouch} from './notes';

const COPIED_NOTE_COLUMNS = `title, titleSortKey, snippet, characterCount,
  hasText, color, pinned, priority, deadline, badgeEnabled`;

// One row per element of a JSON array of {sourceId, copyId}.
const ID_PAIRS = `(
  SELECT key AS pairIndex, value ->> 'sourceId' AS sourceId,
    value ->> 'copyId' AS copyId
  FROM json_each(?)
)`;

/**
 * Returns the parameters of `? - ? * index`, the manualOrder values that put
 * `noteCount` notes on top of folder `folderId` in their given order.
 */
async function getOrderParameters(database, folderId, noteCount) {
  const {noteSort} = await getFolder(database, folderId);
  const scope = getNoteScope(folderId);
  const {edge, step} = await getTopEdge(database, scope, noteSort);
  return [edge + step * noteCount, step];
}

export async function planNoteMove(database, noteIds, folderId, timestamp) {
  const order = await getOrderParameters(database, folderId, noteIds.length);
  return [
    buildParentFolderTouch(noteIds, timestamp),
    buildFolderTouch(folderId, timestamp),
    {
      sql: `UPDATE notes SET folderId = ?, manualOrder = ? - ? * ids.key
        FROM json_each(?) AS ids WHERE notes.id = ids.value`,
      parameters: [folderId, ...order, JSON.stringify(noteIds)],
    },
  ];
}

/** Copies each note of `idPairs` with its text and strokes, but no photos. */
export async function planNoteCopy(database, idPairs, folderId, timestamp) {
  const order = await getOrderParameters(database, folderId, idPairs.length);
  const pairs = JSON.stringify(idPairs);
  const childInserts = [
    `INSERT INTO noteBodies (noteId, body)
    SELECT copyId, body FROM ${ID_PAIRS} JOIN noteBodies ON noteId = sourceId`,
    `INSERT INTO noteSearchTexts (noteId, searchText)
    SELECT copyId, searchText
    FROM ${ID_PAIRS} JOIN noteSearchTexts ON noteId = sourceId`,
    `INSERT INTO strokes (id, noteId, position, color, width, points)
    SELECT lower(hex(randomblob(16))), copyId, position, color, width, points
    FROM ${ID_PAIRS} JOIN strokes ON noteId = sourceId`,
  ];
  return [
    {
      // Inserted last to first: the copies share a timestamp, and newest-first
      // sorts break that tie by descending sequence.
      sql: `INSERT INTO notes (id, folderId, manualOrder, createdAt, updatedAt,
          ${COPIED_NOTE_COLUMNS})
        SELECT copyId, ?, ? - ? * pairIndex, ?, ?, ${COPIED_NOTE_COLUMNS}
        FROM ${ID_PAIRS} JOIN notes ON id = sourceId ORDER BY pairIndex DESC`,
      parameters: [folderId, ...order, timestamp, timestamp, pairs],
    },
    ...childInserts.map(sql => ({sql, parameters: [pairs]})),
    buildFolderTouch(folderId, timestamp),
  ];
}

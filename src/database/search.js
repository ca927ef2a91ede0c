const RESULT_COLUMNS = `notes.id, notes.title, notes.snippet, notes.color,
  notes.hasHandwriting, notes.photoCount, notes.updatedAt, notes.folderId,
  folders.name AS folderName, folders.color AS folderColor`;

// CROSS JOIN fixes the join order. All notes: read the search texts in storage
// order. One folder: read only the search texts of its notes.
const ALL_MATCHES = `noteSearchTexts CROSS JOIN notes ON notes.id = noteId
  WHERE instr(searchText, ?) > 0`;
const FOLDER_MATCHES = `notes CROSS JOIN noteSearchTexts ON noteId = notes.id
  WHERE instr(searchText, ?) > 0 AND folderId = ?`;

/**
 * Returns `{folderId, noteSequences}` for each folder with a note that contains
 * `normalizedQuery`: pinned folders first, then by name, with the most recently
 * edited note first. A `folderId` other than null limits the search to it.
 *
 * This is the only scan of a search. Pages are slices of its result.
 */
export async function listMatchGroups(database, {normalizedQuery, folderId}) {
  const rows = await database.executeQuery(
    `SELECT folderId, noteSequences
    FROM (
      SELECT folderId, json_group_array(
        sequence ORDER BY updatedAt DESC, sequence DESC
      ) AS noteSequences
      FROM ${folderId === null ? ALL_MATCHES : FOLDER_MATCHES}
      GROUP BY folderId
    )
    JOIN folders ON folders.id = folderId
    ORDER BY pinned DESC, nameSortKey, sequence`,
    folderId === null ? [normalizedQuery] : [normalizedQuery, folderId],
  );
  return rows.map(row => ({
    folderId: row.folderId,
    noteSequences: JSON.parse(row.noteSequences),
  }));
}

/** Returns the notes of `noteSequences` with their bodies, in that order. */
export function listMatchedNotes(database, noteSequences) {
  return database.executeQuery(
    `SELECT ${RESULT_COLUMNS}, body
    FROM json_each(?) AS requested
    CROSS JOIN notes ON notes.sequence = requested.value
    JOIN noteBodies ON noteId = notes.id
    JOIN folders ON folders.id = notes.folderId
    ORDER BY requested.key`,
    [JSON.stringify(noteSequences)],
  );
}

/** Returns the most recently edited notes, of `folderId` unless it is null. */
export function listRecentNotes(database, {folderId, limit}) {
  // Naming both values of `pinned` lets the folder's index serve the order.
  const filter =
    folderId === null ? '' : 'WHERE folderId = ? AND notes.pinned IN (0, 1)';
  return database.executeQuery(
    `SELECT ${RESULT_COLUMNS}
    FROM notes CROSS JOIN folders ON folders.id = folderId
    ${filter}
    ORDER BY notes.updatedAt DESC, notes.sequence DESC
    LIMIT ?`,
    folderId === null ? [limit] : [folderId, limit],
  );
}

import {getOrdering} from './sql';

const SORT_COLUMNS = {
  manual: 'manualOrder',
  edited: 'updatedAt',
  created: 'createdAt',
  deadline: 'deadline',
  priority: 'priority',
  title: 'titleSortKey',
};

const SUMMARY_COLUMNS = `id, title, snippet, characterCount, color, pinned,
  priority, deadline, hasHandwriting, photoCount, updatedAt,
  EXISTS (
    SELECT 1 FROM reminders WHERE noteId = notes.id AND state <> 'fired'
  ) AS hasReminder`;

const FIRST_CURSOR = {segmentIndex: 0, offset: 0};

/**
 * Returns the queries whose results, concatenated, are a folder's notes in
 * display order. Each reads one index range; a single ORDER BY over all of them
 * would sort the whole folder.
 */
function getSegmentQueries(columns, sort) {
  const ordering = getOrdering(SORT_COLUMNS[sort.key], sort.dir);
  const filters = ['pinned = 1', 'pinned = 0'].flatMap(filter =>
    sort.key === 'deadline'
      ? [`${filter} AND deadline IS NOT NULL`, `${filter} AND deadline IS NULL`]
      : [filter],
  );
  return filters.map(
    filter => `SELECT ${columns} FROM notes WHERE folderId = ? AND ${filter}
      ORDER BY ${ordering} LIMIT ? OFFSET ?`,
  );
}

async function readPage(database, columns, {folderId, sort, cursor, limit}) {
  const queries = getSegmentQueries(columns, sort);
  let {segmentIndex, offset} = cursor ?? FIRST_CURSOR;
  let rows = [];
  for (; segmentIndex < queries.length; segmentIndex += 1, offset = 0) {
    const segmentRows = await database.executeQuery(queries[segmentIndex], [
      folderId,
      limit - rows.length,
      offset,
    ]);
    rows = rows.concat(segmentRows);
    if (rows.length === limit) {
      const nextCursor = {segmentIndex, offset: offset + segmentRows.length};
      return {rows, nextCursor};
    }
  }
  return {rows, nextCursor: null};
}

function toSummary(row) {
  return Object.freeze({
    ...row,
    pinned: Boolean(row.pinned),
    hasHandwriting: Boolean(row.hasHandwriting),
    hasReminder: Boolean(row.hasReminder),
  });
}

/** Returns up to `limit` summary rows from `cursor`, and the cursor after them. */
export async function listNotePage(database, {folderId, sort, cursor, limit}) {
  const page = {folderId, sort, cursor, limit};
  const {rows, nextCursor} = await readPage(database, SUMMARY_COLUMNS, page);
  return {rows: rows.map(toSummary), nextCursor};
}

/** Returns `{id, title}` of the first `limit` notes of `folder`. */
export async function listFirstNotes(database, folder, limit) {
  const page = {folderId: folder.id, sort: folder.noteSort, limit};
  const {rows} = await readPage(database, 'id, title', page);
  return rows;
}

/** Returns the ids of all notes of `folder`, in display order. */
export async function listNoteIds(database, folder) {
  const limit = Number.MAX_SAFE_INTEGER;
  const page = {folderId: folder.id, sort: folder.noteSort, limit};
  const {rows} = await readPage(database, 'id', page);
  return rows.map(row => row.id);
}

import {buildDelete, buildInsert} from './sql';

/** Resolves to the strokes of note `noteId`, from bottom to top. */
export function listStrokes(database, noteId) {
  return database.executeQuery(
    `SELECT id, position, color, width, points FROM strokes
    WHERE noteId = ? ORDER BY position`,
    [noteId],
  );
}

export function buildStrokeInsert(noteId, stroke) {
  const {id, position, color, width, points} = stroke;
  return buildInsert('strokes', {id, noteId, position, color, width, points});
}

function subtractStrokes(strokes, excludedStrokes) {
  const excludedSet = new Set(excludedStrokes);
  return strokes.filter(stroke => !excludedSet.has(stroke));
}

/**
 * Returns the statements that turn the rows of `savedStrokes` into those of
 * `strokes`. Strokes are immutable, so they are compared by identity.
 */
export function buildStrokeChanges(noteId, savedStrokes, strokes) {
  const addedStrokes = subtractStrokes(strokes, savedStrokes);
  const removedIds = subtractStrokes(savedStrokes, strokes).map(({id}) => id);
  return [
    ...addedStrokes.map(stroke => buildStrokeInsert(noteId, stroke)),
    ...(removedIds.length > 0 ? [buildDelete('strokes', removedIds)] : []),
  ];
}

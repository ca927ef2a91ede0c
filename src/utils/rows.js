import {compareShallow, compareStructural} from 'mobx';

/**
 * Returns `rows` with each unchanged row replaced by its object from
 * `previousRows`, so that list cells skip re-rendering, or `previousRows`
 * itself if nothing changed.
 */
export function reuseUnchangedRows(rows, previousRows) {
  const previousRowsById = new Map(previousRows.map(row => [row.id, row]));
  const nextRows = rows.map(row => {
    const previousRow = previousRowsById.get(row.id);
    return compareStructural(row, previousRow) ? previousRow : row;
  });
  return compareShallow(nextRows, previousRows) ? previousRows : nextRows;
}

/**
 * Returns the index nearest to `toIndex` that keeps the row at `fromIndex` on
 * its side of the pinned boundary. Pinned rows come first in `rows`.
 */
export function clampToPinnedGroup(rows, fromIndex, toIndex) {
  const pinnedCount = rows.filter(row => row.pinned).length;
  const [firstIndex, lastIndex] = rows[fromIndex].pinned
    ? [0, pinnedCount - 1]
    : [pinnedCount, rows.length - 1];
  return Math.min(Math.max(toIndex, firstIndex), lastIndex);
}

export function moveRow(rows, fromIndex, toIndex) {
  const movedRows = [...rows];
  movedRows.splice(toIndex, 0, ...movedRows.splice(fromIndex, 1));
  return movedRows;
}

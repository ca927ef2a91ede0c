/**
 * Returns the items of a list: `{key, row, rowIndex}` for each row and, when
 * any row is pinned, `{key, section}` before each group.
 */
export function getListItems(rows, keySuffix = '') {
  const hasPinnedRows = rows[0]?.pinned;
  return rows.flatMap((row, rowIndex) => {
    const item = {key: row.id + keySuffix, row, rowIndex};
    if (!hasPinnedRows || row.pinned === rows[rowIndex - 1]?.pinned) {
      return [item];
    }
    const section = row.pinned ? 'pinned' : 'others';
    return [{key: section + keySuffix, section}, item];
  });
}

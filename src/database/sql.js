/** A subquery over one parameter that holds a JSON array of ids. */
export const ID_LIST = '(SELECT value FROM json_each(?))';

/** Returns an ORDER BY list for `column`, with creation order breaking ties. */
export function getOrdering(column, dir) {
  const keyword = dir === 'desc' ? 'DESC' : 'ASC';
  return `${column} ${keyword}, sequence ${keyword}`;
}

/** Sets `values` (column name to value) on the rows of `table` with `ids`. */
export function buildUpdate(table, ids, values) {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id IN ${ID_LIST}`,
    parameters: [...Object.values(values), JSON.stringify(ids)],
  };
}

/** Inserts one row of `values` (column name to value) into `table`. */
export function buildInsert(table, values) {
  const columns = Object.keys(values);
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')})
      VALUES (${columns.map(() => '?').join(', ')})`,
    parameters: Object.values(values),
  };
}

export function buildDelete(table, ids) {
  return {
    sql: `DELETE FROM ${table} WHERE id IN ${ID_LIST}`,
    parameters: [JSON.stringify(ids)],
  };
}

import {buildUpdate} from './sql';

// A scope is a set of rows with distinct manualOrder values: all folders, or
// the notes of one folder.

export const FOLDER_SCOPE = {table: 'folders', filter: 'TRUE', parameters: []};

export function getNoteScope(folderId) {
  // Naming both pinned values lets min() and max() seek in the index.
  const filter = 'folderId = ? AND pinned IN (0, 1)';
  return {table: 'notes', filter, parameters: [folderId]};
}

/**
 * Returns `{edge, step}`: a row with manualOrder `edge + step * n` is n
 * positions above the top row of the manual order, as `sort` displays it.
 */
export async function getTopEdge(database, {table, filter, parameters}, sort) {
  const isReversed = sort.key === 'manual' && sort.dir === 'desc';
  const [{edge}] = await database.executeQuery(
    `SELECT ${isReversed ? 'max' : 'min'}(manualOrder) AS edge
    FROM ${table} WHERE ${filter}`,
    parameters,
  );
  return {edge: edge ?? 0, step: isReversed ? 1 : -1};
}

async function getManualOrder(database, table, id) {
  const [row] = await database.executeQuery(
    `SELECT manualOrder FROM ${table} WHERE id = ?`,
    [id],
  );
  return row.manualOrder;
}

function buildRenumbering({table, filter, parameters}) {
  return {
    sql: `UPDATE ${table} SET manualOrder = ranked.rank
      FROM (
        SELECT id, row_number() OVER (ORDER BY manualOrder) AS rank
        FROM ${table} WHERE ${filter}
      ) AS ranked
      WHERE ${table}.id = ranked.id`,
    parameters,
  };
}

/** Returns the statements that move row `id` just past row `targetId`. */
export async function planReorder(database, scope, id, targetId) {
  const {table, filter, parameters} = scope;
  const order = await getManualOrder(database, table, id);
  const targetOrder = await getManualOrder(database, table, targetId);
  const [step, aggregate, operator] =
    order < targetOrder ? [1, 'min', '>'] : [-1, 'max', '<'];
  const [{neighborOrder}] = await database.executeQuery(
    `SELECT ${aggregate}(manualOrder) AS neighborOrder FROM ${table}
    WHERE ${filter} AND manualOrder ${operator} ?`,
    [...parameters, targetOrder],
  );
  const midpoint = (targetOrder + (neighborOrder ?? targetOrder + step)) / 2;
  if (midpoint !== targetOrder && midpoint !== neighborOrder) {
    return [buildUpdate(table, [id], {manualOrder: midpoint})];
  }
  return [
    buildRenumbering(scope),
    {
      sql: `UPDATE ${table}
        SET manualOrder = (SELECT manualOrder + ? FROM ${table} WHERE id = ?)
        WHERE id = ?`,
      parameters: [step / 2, targetId, id],
    },
  ];
}

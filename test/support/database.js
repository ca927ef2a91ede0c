export async function countRows({database}, table) {
  const [{rowCount}] = await database.executeQuery(
    `SELECT count(*) AS rowCount FROM ${table}`,
  );
  return rowCount;
}

/** Resolves to the steps of the query plan of each query that `action` runs. */
export async function listQueryPlanSteps(database, action) {
  const executeQuery = jest.spyOn(database, 'executeQuery');
  await action();
  return executeQuery.mock.calls
    .flatMap(([sql, parameters]) =>
      database.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    )
    .map(step => step.detail);
}

function assertValidParameter(value) {
  const isValid =
    value === null || ['string', 'number', 'boolean'].includes(typeof value);
  if (!isValid) {
    throw new TypeError(`Unsupported SQL parameter: ${String(value)}`);
  }
}

/**
 * The `database` service on a sql.js connection, with nitro-sqlite's limits:
 * only the first statement of a string runs, parameters are positional, and an
 * empty batch is an error.
 */
export default class SqlJsDatabase {
  constructor(connection) {
    this.connection = connection;
  }

  async executeQuery(sql, parameters) {
    return this.executeStatement(sql, parameters);
  }

  async executeBatch(statements) {
    if (statements.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    this.connection.run('BEGIN EXCLUSIVE TRANSACTION');
    try {
      for (const {sql, parameters} of statements) {
        this.executeStatement(sql, parameters);
      }
      this.connection.run('COMMIT');
    } catch (error) {
      this.connection.run('ROLLBACK');
      throw error;
    }
  }

  /** Returns the bytes of the database file. */
  exportFile() {
    const [{foreign_keys: foreignKeys}] = this.executeStatement(
      'PRAGMA foreign_keys',
    );
    // export() reopens the connection, which resets its pragmas.
    const bytes = this.connection.export();
    this.connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    return bytes;
  }

  executeStatement(sql, parameters = []) {
    parameters.forEach(assertValidParameter);
    const statement = this.connection.prepare(sql);
    try {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}

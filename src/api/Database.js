import {NitroSQLite, open} from 'react-native-nitro-sqlite';

const DATABASE_NAME = 'jotfold.sqlite';

function openConnection() {
  try {
    // The native connection outlives a JavaScript reload, and blocks its name.
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // close() throws when no such connection exists, as at a normal launch.
  }
  return open({name: DATABASE_NAME});
}

export default class Database {
  #connection = null;

  // Opens on first use, so that a failure rejects a query and can be retried.
  #getConnection() {
    this.#connection ??= openConnection();
    return this.#connection;
  }

  async executeQuery(sql, parameters) {
    const {results} = await this.#getConnection().executeAsync(sql, parameters);
    return results;
  }

  async executeBatch(statements) {
    await this.#getConnection().executeBatchAsync(
      statements.map(({sql, parameters}) => ({query: sql, params: parameters})),
    );
  }
}

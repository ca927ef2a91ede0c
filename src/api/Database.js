import {open} from 'react-native-nitro-sqlite';

export default class Database {
  #connection = null;

  // Opens on first use, so that a failure rejects a query and can be retried.
  #getConnection() {
    this.#connection ??= open({name: 'jotfold.sqlite'});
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

import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import FakeDatabase from '../../test/fakes/FakeDatabase';

const STORAGE_KEY = 'database';

/** SQLite through sql.js, with its file kept in IndexedDB. */
export default class BrowserDatabase extends FakeDatabase {
  static async open() {
    const [{Database}, fileBytes] = await Promise.all([
      initSqlJs({locateFile: () => wasmUrl}),
      get(STORAGE_KEY),
    ]);
    return new BrowserDatabase(new Database(fileBytes));
  }

  async executeBatch(statements) {
    await super.executeBatch(statements);
    await set(STORAGE_KEY, this.exportFile());
  }
}

import initSqlJs from 'sql.js';
import SqlJsDatabase from '../../dev/stand_ins/SqlJsDatabase';

/** Real SQLite in memory, with injectable write failures. */
export default class FakeDatabase extends SqlJsDatabase {
  /** While true, every batch runs to its end, fails and is rolled back. */
  shouldFailWrites = false;

  static async open(fileBytes) {
    const {Database} = await initSqlJs();
    return new FakeDatabase(new Database(fileBytes));
  }

  executeBatch(statements) {
    const failingStatements = this.shouldFailWrites
      ? [{sql: 'INSERT INTO injectedWriteFailure VALUES (1)'}]
      : [];
    return super.executeBatch([...statements, ...failingStatements]);
  }
}

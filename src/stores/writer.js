import {observable, runInAction} from 'mobx';
import {createTaskQueue} from '../utils/task_queue';

/** Creates the single path by which stores change the database. */
export function createWriter({database, toast}) {
  const revision = observable.box(0);
  const enqueue = createTaskQueue();

  async function executeWrite(buildStatements) {
    const statements = await buildStatements();
    if (statements.length > 0) {
      await database.executeBatch(statements);
      runInAction(() => revision.set(revision.get() + 1));
    }
  }

  /**
   * Commits the result of `buildStatements` as one atomic batch. Builders run
   * one at a time, so what a builder reads still holds when its batch runs.
   */
  function commit(buildStatements) {
    return enqueue(() => executeWrite(buildStatements));
  }

  /** Resolves to whether the commit succeeded; toasts `failureMessage` if not. */
  async function tryCommit(buildStatements, failureMessage) {
    try {
      await commit(buildStatements);
      return true;
    } catch {
      toast.show(failureMessage);
      return false;
    }
  }

  return {
    commit,
    tryCommit,
    /** An observable that changes with each successful commit. */
    get revision() {
      return revision.get();
    },
  };
}

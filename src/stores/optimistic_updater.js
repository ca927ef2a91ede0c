import {flow} from 'mobx-state-tree';

/**
 * Returns `applyValues(values, tryCommit)` for use in the actions of `model`.
 * It sets `values` at once, and resolves like `tryCommit()` to whether they are
 * stored. Once no commit is pending, `model` holds only stored values.
 */
export function createOptimisticUpdater(model) {
  let pendingCount = 0;
  let storedValues = {};

  return flow(function* applyValues(values, tryCommit) {
    const currentValues = Object.fromEntries(
      Object.keys(values).map(name => [name, model[name]]),
    );
    storedValues = {...currentValues, ...storedValues};
    Object.assign(model, values);

    pendingCount += 1;
    const isSaved = yield tryCommit();
    pendingCount -= 1;

    if (isSaved) {
      Object.assign(storedValues, values);
    }
    if (pendingCount === 0) {
      Object.assign(model, storedValues);
      storedValues = {};
    }
    return isSaved;
  });
}

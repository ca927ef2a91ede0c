/**
 * Wraps `task` so that its runs never overlap. Requests made during a run share
 * one further run, which receives the set of their triggers. The returned
 * function resolves with the result of the run that served the request.
 */
export function createSerialRunner(task) {
  let lastRun = Promise.resolve();
  let queuedTriggers = null;

  function startRun() {
    const triggers = queuedTriggers;
    queuedTriggers = null;
    return task(triggers);
  }

  return function requestRun(trigger) {
    if (!queuedTriggers) {
      queuedTriggers = new Set();
      lastRun = lastRun.then(startRun, startRun);
    }
    queuedTriggers.add(trigger);
    return lastRun;
  };
}

/**
 * Returns `enqueue(task)`, which runs `task` after all earlier tasks have
 * settled, and settles like it.
 */
export function createTaskQueue() {
  let lastResult = Promise.resolve();

  return function enqueue(task) {
    const result = lastResult.then(task);
    // The caller handles the rejection; the queue only needs the order.
    lastResult = result.catch(() => {});
    return result;
  };
}

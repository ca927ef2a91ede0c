/** Fakes the clock and timers for each test of the file, starting on 10 January 2027. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date(2027, 0, 10, 9, 41),
      // MobX State Tree settles flows through queueMicrotask.
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });

  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

export function advanceOneMinute() {
  return jest.advanceTimersByTimeAsync(60 * 1000);
}

/** Sets the fake clock to the local time `localTime` (YYYY-MM-DDTHH:mm). */
export function setLocalTime(localTime) {
  jest.setSystemTime(new Date(localTime));
}

/** Resolves once all work that waits for no timer has finished. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

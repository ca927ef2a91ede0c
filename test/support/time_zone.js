import vm from 'node:vm';

// Jest gives each test file a copy of `process`. Only the real one reaches V8.
const realProcess = vm.runInThisContext('process');
const originalTimeZone = realProcess.env.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) {
    delete realProcess.env.TZ;
  } else {
    realProcess.env.TZ = originalTimeZone;
  }
});

/** Sets the process's IANA time zone until the end of the current test. */
export function setTimeZone(name) {
  realProcess.env.TZ = name;
}

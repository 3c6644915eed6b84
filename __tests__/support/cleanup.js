import { once } from 'es-toolkit/function';

const cleanups = [];

afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});

/** Runs `cleanup` after the current test, unless the test has called the returned function. */
export function addCleanup(cleanup) {
  const runOnce = once(cleanup);
  cleanups.push(runOnce);
  return runOnce;
}

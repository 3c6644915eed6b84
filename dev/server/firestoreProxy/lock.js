// A readers-writer lock: commits run together, and a target change runs alone.

import { Semaphore } from 'async-mutex';
import { memoize } from 'es-toolkit/function';

const MAX_CONCURRENT_COMMITS = 1000;
// Longer than the emulator's transaction lock timeout of 2 s.
const MAX_QUEUE_BYPASS_MS = 3000;

function createLock() {
  const semaphore = new Semaphore(MAX_CONCURRENT_COMMITS);
  const targetChangeQueuedTimes = [];

  function isTargetChangeStarving() {
    const [oldestQueuedAt = Date.now()] = targetChangeQueuedTimes;
    return Date.now() - oldestQueuedAt > MAX_QUEUE_BYPASS_MS;
  }

  return {
    /** Bypasses queued target changes, because a running commit may be waiting for this one. */
    runCommit(callback) {
      return semaphore.runExclusive(callback, { priority: isTargetChangeStarving() ? 0 : 1 });
    },

    runTargetChange(callback) {
      targetChangeQueuedTimes.push(Date.now());
      function dequeueAndRun() {
        targetChangeQueuedTimes.shift();
        return callback();
      }
      return semaphore.runExclusive(dequeueAndRun, { weight: MAX_CONCURRENT_COMMITS });
    },
  };
}

/** Returns `getLock(resourceName)`: the lock of the project in "…projects/ID/databases/…". */
export function createLockRegistry() {
  return memoize(createLock, {
    getCacheKey: (resourceName) => /projects\/([^/]+)/.exec(resourceName)[1],
  });
}

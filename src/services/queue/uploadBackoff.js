import { MINUTE_MS } from '../../../domain/time.js';
import { createBackoffTimer } from '../backoff.js';

const MAX_DELAY_MS = 2 * MINUTE_MS;

/** Timers do not run in a backgrounded app, so `isActive` measures the delay on `clock`. */
export function createUploadBackoff(clock) {
  const timer = createBackoffTimer({ maxDelayMs: MAX_DELAY_MS });
  let startedAt = 0;
  let delayMs = 0;

  return {
    // A clock that is set back must not prolong the delay.
    isActive: () => Math.abs(clock.now() - startedAt) < delayMs,

    start(retry) {
      startedAt = clock.now();
      delayMs = timer.schedule(retry);
    },

    reset() {
      delayMs = 0;
      timer.reset();
    },
  };
}

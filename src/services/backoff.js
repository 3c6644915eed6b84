const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns a timer whose delay doubles with each `schedule` call until `reset`. */
export function createBackoffTimer({ maxDelayMs = MAX_DELAY_MS } = {}) {
  let nextDelayMs = INITIAL_DELAY_MS;
  let timer;

  return {
    /** Returns the delay. */
    schedule(callback) {
      const delayMs = nextDelayMs;
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
      nextDelayMs = Math.min(2 * delayMs, maxDelayMs);
      return delayMs;
    },
    reset() {
      clearTimeout(timer);
      nextDelayMs = INITIAL_DELAY_MS;
    },
  };
}

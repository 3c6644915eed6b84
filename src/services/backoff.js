const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns a timer whose delay doubles with each `schedule` call until `reset`. */
export function createBackoffTimer() {
  let delayMs = INITIAL_DELAY_MS;
  let timer;

  return {
    schedule(callback) {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
      delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}

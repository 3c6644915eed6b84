import { SetupError } from './prerequisites.js';

const INTERRUPTED_EXIT_CODE = 130;

/** Never settles. A command awaits it to keep running until Ctrl-C. */
export function waitForInterrupt() {
  return new Promise(() => {});
}

/**
 * Runs `main(addCleanup)` and exits with the code that it returns. Cleanups run in reverse order
 * when `main` returns or throws, and on Ctrl-C.
 */
export async function runCommand(main) {
  const cleanups = [];
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });

  let exitCode;
  try {
    exitCode = await Promise.race([main((cleanup) => cleanups.unshift(cleanup)), interrupted]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    exitCode = 1;
  }
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode);
}

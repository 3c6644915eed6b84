const listeners = new Set();

/** Calls `listener(operationName, error)` for each logged error. Returns the unsubscribe function. */
export function subscribeToErrors(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Returns a handler that writes an error to the console and the diagnostics log. The user can share
 * that log, so `operationName` must not contain their data.
 */
export function createErrorLogger(operationName) {
  return (error) => {
    console.warn(`${operationName} failed: ${error?.message}`);
    for (const listener of listeners) listener(operationName, error);
  };
}

/** Returns a rejection handler for background work whose failure no screen can show. */
export function createErrorLogger(operationName) {
  return (error) => console.warn(`${operationName} failed: ${error.message}`);
}

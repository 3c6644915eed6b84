import { createErrorLogger } from './errorLogger.js';

/** Returns `storage` with a `setItem` that logs a failure as `operationName` and never rejects. */
export function createBestEffortStorage(storage, operationName) {
  return {
    ...storage,
    setItem: (key, value) => storage.setItem(key, value).catch(createErrorLogger(operationName)),
  };
}

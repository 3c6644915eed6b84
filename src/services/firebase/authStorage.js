import { createErrorLogger } from '../../utils/errorLogger.js';

/**
 * Returns the storage for Auth's persistence. Auth rewrites the stored user on every start and signs
 * the user out if that write fails, which on a full phone would also hide their upload queue.
 */
export function createAuthStorage(storage) {
  return {
    ...storage,
    setItem: (key, value) =>
      storage.setItem(key, value).catch(createErrorLogger('Storing the credentials')),
  };
}

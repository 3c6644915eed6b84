import { createBestEffortStorage } from '../../utils/bestEffortStorage.js';
import { parseStoredJson } from '../storedValue.js';

/**
 * Returns the storage for Auth's persistence. Auth rewrites the stored user on every start and signs
 * the user out if that write fails, which on a full phone would also hide their upload queue.
 * It never finishes starting when the stored user is truncated, so that reads as missing.
 */
export function createAuthStorage(storage) {
  return {
    ...createBestEffortStorage(storage, 'Storing the credentials'),
    async getItem(key) {
      const json = await storage.getItem(key);
      return parseStoredJson(json) === null ? null : json;
    },
  };
}

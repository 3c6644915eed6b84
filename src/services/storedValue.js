import { AppError } from '../../domain/appError.js';

const SCHEMA_VERSION = 1;

/** Rethrows a failure of the phone's storage as an AppError. */
export function throwStorageError(error) {
  throw new AppError('common:storageFailed', `Storage request failed: ${error.message}`);
}

/** Returns accessors for one JSON value under `key`. `read` returns null when there is none. */
export function createStoredValue(storage, key) {
  return {
    async read() {
      const json = await storage.getItem(key);
      return json === null ? null : JSON.parse(json).value;
    },
    write(value) {
      return storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }));
    },
    remove() {
      return storage.removeItem(key);
    },
  };
}

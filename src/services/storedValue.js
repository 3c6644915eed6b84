import { attempt } from 'es-toolkit/util/attempt';

import { AppError } from '../../domain/appError.js';
import { createErrorLogger } from '../utils/errorLogger.js';

const logParseError = createErrorLogger('Reading a stored value');

/** Returns null for a missing `json`, and for one that an interrupted write has truncated. */
export function parseStoredJson(json) {
  const [error, value] = attempt(() => JSON.parse(json));
  if (error) logParseError(error);
  return value;
}

/** Rethrows a failure of the phone's storage as an AppError. */
export function throwStorageError(error) {
  throw new AppError('common:storageFailed', `Storage request failed: ${error.message}`);
}

/** Returns accessors for one JSON value under `key`. `read` returns null when none is readable. */
export function createStoredValue(storage, key) {
  return {
    async read() {
      return parseStoredJson(await storage.getItem(key))?.value ?? null;
    },
    write(value) {
      return storage.setItem(key, JSON.stringify({ value }));
    },
    remove() {
      return storage.removeItem(key);
    },
  };
}

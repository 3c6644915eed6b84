// AsyncStorage with Android's row limit and injectable write failures.

import { createStore } from 'zustand/vanilla';

const MAX_ROW_BYTES = 2 * 1024 * 1024;

/** Prefix of the keys that hold the fakes' own state. The app never sees them. */
export const DEVICE_KEY_PREFIX = 'fakeDevice/';

export function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    getItem: (key) => valuesByKey.get(key) ?? null,
    setItem: (key, value) => valuesByKey.set(key, value),
    removeItem: (key) => valuesByKey.delete(key),
    getAllKeys: () => [...valuesByKey.keys()],
  };
}

export function createFakeStorage(backingStorage) {
  const store = createStore(() => ({ shouldFailNextWrite: false }));

  function throwInjectedFailure() {
    if (store.getState().shouldFailNextWrite) {
      store.setState({ shouldFailNextWrite: false });
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
  }

  async function getItem(key) {
    const value = await backingStorage.getItem(key);
    if (value !== null && new TextEncoder().encode(value).length > MAX_ROW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return value;
  }

  async function multiSet(entries) {
    const invalidEntry = entries.find(([, value]) => typeof value !== 'string');
    if (entries.length === 0 || invalidEntry) {
      throw new TypeError('entries must be a non-empty array of [key, string] pairs');
    }
    throwInjectedFailure();
    await Promise.all(entries.map(([key, value]) => backingStorage.setItem(key, value)));
  }

  async function multiRemove(keys) {
    throwInjectedFailure();
    await Promise.all(keys.map((key) => backingStorage.removeItem(key)));
  }

  return {
    getItem,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
    async getAllKeys() {
      const keys = await backingStorage.getAllKeys();
      return keys.filter((key) => !key.startsWith(DEVICE_KEY_PREFIX));
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    multiSet,
    multiRemove,

    store,
    failNextWrite: () => store.setState({ shouldFailNextWrite: true }),
  };
}

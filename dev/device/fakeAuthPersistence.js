/**
 * Keeps the Firebase Auth session in the fake device's `storage`. It stands in for
 * `getReactNativePersistence`, which the SDK's Node.js build lacks.
 */
export function createFakeAuthPersistence(storage) {
  return class FakeAuthPersistence {
    static type = 'LOCAL';
    type = 'LOCAL';

    async _isAvailable() {
      return true;
    }

    _set(key, value) {
      return storage.setItem(key, JSON.stringify(value));
    }

    async _get(key) {
      return JSON.parse(await storage.getItem(key));
    }

    _remove(key) {
      return storage.removeItem(key);
    }

    _addListener() {}

    _removeListener() {}
  };
}

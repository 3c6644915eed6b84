const SCHEMA_VERSION = 1;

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

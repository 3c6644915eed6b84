// One AsyncStorage key per item: an enqueue writes only its own item, and no value grows with the
// length of the queue.

import { chunk } from 'es-toolkit/array/chunk';
import { attempt } from 'es-toolkit/util/attempt';

export const QUEUE_SCHEMA_VERSION = 1;

const SEQUENCE_DIGIT_COUNT = 12;
const READ_CHUNK_SIZE = 500;

export function createQueueStorage(storage, userId) {
  const keyPrefix = `queue/${userId}/`;

  function getKey(item) {
    return keyPrefix + String(item.sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
  }

  return {
    /** Returns the items oldest first. An entry that this release cannot read stays untouched. */
    async readAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)).sort();
      const items = [];
      for (const keyChunk of chunk(keys, READ_CHUNK_SIZE)) {
        for (const [, json] of await storage.multiGet(keyChunk)) {
          const [, item] = attempt(() => JSON.parse(json));
          if (item?.schemaVersion === QUEUE_SCHEMA_VERSION) items.push(item);
        }
      }
      return { items, lastSequence: Number(keys.at(-1)?.slice(keyPrefix.length) ?? 0) };
    },

    async write(items) {
      if (items.length > 0)
        await storage.multiSet(items.map((item) => [getKey(item), JSON.stringify(item)]));
    },

    async remove(items) {
      if (items.length > 0) await storage.multiRemove(items.map(getKey));
    },
  };
}

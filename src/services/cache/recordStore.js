// A map of JSON records, stored in shards so that a change rewrites one small value. A key per
// record would not do: iOS keeps values under 1 KB in one file, which every write replaces.
//
// A shard's key is `<namespace>/<partition>/<index>`. A record stays in the shard that received it.

import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit/array/chunk';
import { partition as partitionArray } from 'es-toolkit/array/partition';

import { parseStoredJson } from '../storedValue.js';

// The length of the JSON that is parsed or built between two storage requests.
const MAX_BATCH_LENGTH = 500_000;

/** A shard takes new records up to `maxShardLength` characters of JSON. */
export function createRecordStore(storage, { namespace, maxShardLength }) {
  const mutex = new Mutex();
  const batchSize = Math.ceil(MAX_BATCH_LENGTH / maxShardLength);
  let state = createState(null);

  function createState(partition) {
    return {
      prefix: `${namespace}/${partition}/`,
      shardsByRecordKey: new Map(),
      dirtyShards: new Set(),
      lastShard: null,
      nextIndex: 0,
    };
  }

  async function listStorageKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(`${namespace}/`));
  }

  async function removeStorageKeys(keys) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  function deleteRecord(key) {
    const shard = state.shardsByRecordKey.get(key);
    if (shard === undefined) return;
    shard.records.delete(key);
    state.shardsByRecordKey.delete(key);
    state.dirtyShards.add(shard);
  }

  function loadShard(storageKey, json) {
    const index = Number(storageKey.slice(state.prefix.length));
    const shard = { storageKey, records: new Map(parseStoredJson(json)), length: json.length };
    for (const key of shard.records.keys()) {
      // An interrupted save can leave a record in two shards.
      deleteRecord(key);
      state.shardsByRecordKey.set(key, shard);
    }
    if (shard.records.size === 0) state.dirtyShards.add(shard);
    if (index >= state.nextIndex) Object.assign(state, { lastShard: shard, nextIndex: index + 1 });
  }

  function allocateShard(recordLength) {
    if (state.lastShard === null || state.lastShard.length + recordLength > maxShardLength) {
      const storageKey = `${state.prefix}${state.nextIndex}`;
      state.lastShard = { storageKey, records: new Map(), length: 0 };
      state.nextIndex += 1;
    }
    state.lastShard.length += recordLength;
    return state.lastShard;
  }

  async function writeShards(shards) {
    const [emptyShards, filledShards] = partitionArray(shards, ({ records }) => records.size === 0);
    const entries = filledShards.map(({ storageKey, records }) => [
      storageKey,
      JSON.stringify([...records]),
    ]);
    if (entries.length > 0) await storage.multiSet(entries);
    await removeStorageKeys(emptyShards.map(({ storageKey }) => storageKey));
  }

  async function saveDirtyShards() {
    const { dirtyShards } = state;
    for (const shards of chunk([...dirtyShards], batchSize)) {
      // A shard that changes during the write becomes dirty again.
      for (const shard of shards) dirtyShards.delete(shard);
      try {
        await writeShards(shards);
      } catch (error) {
        for (const shard of shards) dirtyShards.add(shard);
        throw error;
      }
    }
  }

  return {
    /** Reads the records of `partition` and deletes all others. A truncated shard is skipped. */
    async load(partition) {
      state = createState(partition);
      const [keys, otherKeys] = partitionArray(await listStorageKeys(), (key) =>
        key.startsWith(state.prefix),
      );
      for (const batchKeys of chunk(keys, batchSize)) {
        for (const [key, json] of await storage.multiGet(batchKeys)) loadShard(key, json ?? '[]');
      }
      await removeStorageKeys(otherKeys);
    },

    /** Deletes every record. Later records belong to `partition`. */
    clear(partition) {
      state = createState(partition);
      return mutex.runExclusive(async () => removeStorageKeys(await listStorageKeys()));
    },

    get: (key) => state.shardsByRecordKey.get(key)?.records.get(key),

    listKeys: () => [...state.shardsByRecordKey.keys()],

    set(key, record) {
      const shard =
        state.shardsByRecordKey.get(key) ?? allocateShard(JSON.stringify([key, record]).length);
      shard.records.set(key, record);
      state.shardsByRecordKey.set(key, shard);
      state.dirtyShards.add(shard);
    },

    delete: deleteRecord,

    /** Stores the changes so far. After a failure, the next call writes them again. */
    save() {
      const savedState = state;
      // A save that `clear` has overtaken must not write before that deletion runs.
      return mutex.runExclusive(() => (state === savedState ? saveDirtyShards() : undefined));
    },
  };
}

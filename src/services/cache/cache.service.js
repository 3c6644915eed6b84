// Server data for screens. Queries marked `meta.isPersisted` survive a restart.

import { QueryClient, dehydrate, hydrate } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function/throttle';

import { getAccessKey } from '../../../domain/scope.js';
import { DAY_MS, SECOND_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { readQueries, writeQueries } from './queryRecords.js';
import { createRecordStore } from './recordStore.js';

const MAX_AGE_MS = 14 * DAY_MS;
const SAVE_INTERVAL_MS = SECOND_MS;
// One document can be in several queries, and a change rewrites two shards for each.
const MAX_SHARD_LENGTH = 6000;

const logSaveError = createErrorLogger('Saving the cache');

function shouldPersistQuery({ meta, state }) {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  return meta?.isPersisted === true && state.data !== undefined && isRecent;
}

export function createCacheService({ storage, session }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Services report a missing network as an error, which screens show with a retry action.
      queries: { networkMode: 'always', retry: false, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  const recordStore = createRecordStore(storage, {
    namespace: 'cache',
    maxShardLength: MAX_SHARD_LENGTH,
  });

  function hydrateQueries(queries) {
    hydrate(queryClient, { queries: queries.filter(shouldPersistQuery) });
  }

  function saveCache() {
    const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: shouldPersistQuery });
    writeQueries(recordStore, queries);
    return recordStore.save();
  }

  const scheduleSave = throttle(() => saveCache().catch(logSaveError), SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });

  const stopSaving = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.meta?.isPersisted && (type === 'updated' || type === 'removed')) scheduleSave();
  });

  return {
    queryClient,
    hydrateQueries,

    /** Discards a cache that was stored under another user, role or team. */
    async restore() {
      await recordStore
        .load(getAccessKey(session.store.getState()))
        .catch(createErrorLogger('Restoring the cache'));
      hydrateQueries(readQueries(recordStore));
    },

    /** Sets the data of a query that survives a restart, whether or not a screen observes it. */
    setPersistedData(queryKey, data) {
      const options = { queryKey, meta: { isPersisted: true }, gcTime: Infinity };
      queryClient.getQueryCache().build(queryClient, options).setData(data, { manual: true });
    },

    /** Stores the cache now, and rejects when the write fails. */
    save: saveCache,

    clear() {
      queryClient.clear();
      return recordStore.clear(getAccessKey(session.store.getState()));
    },

    stop() {
      stopSaving();
      scheduleSave.cancel();
      queryClient.clear();
    },
  };
}

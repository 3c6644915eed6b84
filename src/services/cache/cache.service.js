// Server data for screens. Queries marked `meta.isPersisted` survive a restart.

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { throttle } from 'es-toolkit/function/throttle';

import { getAccessKey } from '../../../domain/scope.js';
import { DAY_MS, SECOND_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { deserializeCache, serializeCache } from './cacheSerializer.js';

const STORAGE_KEY = 'cache';
const MAX_AGE_MS = 14 * DAY_MS;
const SAVE_INTERVAL_MS = SECOND_MS;

function shouldDehydrateQuery(query) {
  const isRecent = Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS;
  return query.meta?.isPersisted === true && query.state.data !== undefined && isRecent;
}

export function createCacheService({ storage, session }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Services report a missing network as an error, which screens show with a retry action.
      queries: { networkMode: 'always', retry: false, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
    // The persister's own throttle cannot be cancelled, so it would write after `stop`.
    throttleTime: 0,
  });

  // A cache that was stored under another user, role or team is discarded on restore.
  function getPersistOptions() {
    const buster = getAccessKey(session.store.getState());
    return { queryClient, persister, buster, dehydrateOptions: { shouldDehydrateQuery } };
  }

  const saveCache = throttle(() => persistQueryClientSave(getPersistOptions()), SAVE_INTERVAL_MS);

  const stopSaving = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (query.meta?.isPersisted && (type === 'updated' || type === 'removed')) saveCache();
  });

  return {
    queryClient,

    async restore() {
      await persistQueryClientRestore({
        ...getPersistOptions(),
        maxAge: MAX_AGE_MS,
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      }).catch(createErrorLogger('Restoring the cache'));
    },

    /** Sets the data of a query that survives a restart, whether or not a screen observes it. */
    setPersistedData(queryKey, data) {
      const options = { queryKey, meta: { isPersisted: true }, gcTime: Infinity };
      queryClient.getQueryCache().build(queryClient, options).setData(data, { manual: true });
    },

    /** Stores the cache now. Unlike the persister, it rejects when the write fails. */
    save() {
      const persistClient = (client) => storage.setItem(STORAGE_KEY, serializeCache(client));
      return persistQueryClientSave({ ...getPersistOptions(), persister: { persistClient } });
    },

    async clear() {
      queryClient.clear();
      await persister.removeClient();
    },

    stop() {
      stopSaving();
      saveCache.cancel();
      queryClient.clear();
    },
  };
}

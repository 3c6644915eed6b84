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
    key: 'cache',
    serialize: serializeCache,
    deserialize: deserializeCache,
    // The persister's own throttle cannot be cancelled, so it would write after `stop`.
    throttleTime: 0,
  });

  // A cache that was stored under another user, role or team is discarded on restore.
  function getPersistOptions() {
    return { queryClient, persister, buster: getAccessKey(session.store.getState()) };
  }

  const saveCache = throttle(() => {
    persistQueryClientSave({ ...getPersistOptions(), dehydrateOptions: { shouldDehydrateQuery } });
  }, SAVE_INTERVAL_MS);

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

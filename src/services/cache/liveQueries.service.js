// Feeds the cache from Firestore listeners, with one listener per distinct descriptor.

import { hashKey } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';

export function getDataKey(descriptor) {
  return ['liveData', descriptor];
}

export function getStatusKey(descriptor) {
  return ['liveStatus', descriptor];
}

export const CONNECTING_STATUS = { isSynced: false, error: null };
const SYNCED_STATUS = { isSynced: true, error: null };

export function createLiveQueriesService({ listeners, queryClient }) {
  const entriesByHash = new Map();

  function startListener(descriptor) {
    const setStatus = (status) => queryClient.setQueryData(getStatusKey(descriptor), status);
    const listen =
      descriptor.id === undefined ? listeners.listenToQuery : listeners.listenToDocument;
    let isFirstResult = true;
    setStatus(CONNECTING_STATUS);
    return listen(descriptor, {
      onData(data) {
        // A resumed listener often repeats the cached data, which must not render screens again.
        queryClient.setQueryData(getDataKey(descriptor), (cachedData) =>
          isFirstResult && isEqual(cachedData, data) ? cachedData : data,
        );
        isFirstResult = false;
        setStatus(SYNCED_STATUS);
      },
      onError: (error) => setStatus({ isSynced: false, error }),
    });
  }

  function stopIfUnused(descriptor) {
    const hash = hashKey([descriptor]);
    const entry = entriesByHash.get(hash);
    if (entry?.subscriberCount !== 0) return;
    entry.stop();
    entriesByHash.delete(hash);
    // A paused hook keeps its data, which must not count as synced when it resumes.
    queryClient.setQueryData(getStatusKey(descriptor), (status) => status && CONNECTING_STATUS);
  }

  return {
    /** Keeps `descriptor` up to date in the cache until the returned function is called. */
    subscribe(descriptor) {
      const hash = hashKey([descriptor]);
      const entry = entriesByHash.get(hash) ?? {
        subscriberCount: 0,
        stop: startListener(descriptor),
      };
      entry.subscriberCount += 1;
      entriesByHash.set(hash, entry);
      return () => {
        entry.subscriberCount -= 1;
        // On a tab change, React runs the previous screen's cleanups and then the next screen's
        // effects in one tick. A listener that both use must not restart and read everything again.
        queueMicrotask(() => stopIfUnused(descriptor));
      };
    },

    restart(descriptor) {
      const entry = entriesByHash.get(hashKey([descriptor]));
      if (entry === undefined) return;
      entry.stop();
      entry.stop = startListener(descriptor);
    },

    /** Stops every listener, so that none refills a cleared cache or serves the next user. */
    dropListeners() {
      for (const entry of entriesByHash.values()) entry.stop();
      entriesByHash.clear();
    },
  };
}

import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

// Listeners usually deliver an uploaded record within this time, which saves fetching it.
const PRUNE_INTERVAL_MS = 15_000;

const logPruningError = createErrorLogger('Pruning the queue');

/** Drops uploaded items from the queue once the cache holds the server's copy. */
export function useQueuePruning() {
  const { queue, queuePruning } = useServices();
  const { isSynced } = useOwnLeads();
  const hasUploadedItems = useStore(queue.store, ({ items }) =>
    items.some((item) => item.uploaded),
  );

  useEffect(() => {
    if (!isSynced || !hasUploadedItems) return undefined;
    const timer = setInterval(
      () => queuePruning.pruneCachedItems().catch(logPruningError),
      PRUNE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [queuePruning, isSynced, hasUploadedItems]);
}

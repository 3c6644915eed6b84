import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

// Long enough for listeners to deliver an uploaded record and for the cache to store it.
const PRUNE_DELAY_MS = 15_000;

/** Drops uploaded items from the queue once the cache holds the server's copy. */
export function useQueuePruning() {
  const { queue } = useServices();
  const { isSynced } = useOwnLeads();
  const uploadedItems = useStore(
    queue.store,
    useShallow(({ items }) => items.filter((item) => item.uploaded)),
  );

  useEffect(() => {
    if (!isSynced || uploadedItems.length === 0) return undefined;
    const timer = setTimeout(
      () => queue.prune(uploadedItems).catch(createErrorLogger('Pruning the queue')),
      PRUNE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [queue, isSynced, uploadedItems]);
}

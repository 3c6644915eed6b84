import { useMemo } from 'react';

import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { useServices } from '../../context/ServicesContext.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/**
 * Returns the live `lead` with its queued changes; it can have `deleted: true`. Until the server
 * answers, a copy from any cached list is used. `lead` is null while loading or when it is missing.
 */
export function useLead(leadId) {
  const { listCachedLeads } = useServices().leads;
  const descriptor = leadId ? { collection: 'leads', id: leadId } : null;
  const { data, isSynced, isLoading, error, retry } = useLiveQuery(descriptor, {
    isPersisted: true,
  });
  const items = useQueuedItems(LEAD_ITEM_TYPES);

  const lead = useMemo(() => {
    const serverLeads = isSynced && data ? [data] : listCachedLeads();
    return overlayLeads(serverLeads, items).find(({ id }) => id === leadId) ?? null;
  }, [data, isSynced, items, leadId, listCachedLeads]);

  return {
    lead,
    isLoading: isLoading && lead === null,
    error: lead === null ? error : null,
    retry,
  };
}

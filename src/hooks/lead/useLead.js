import { useMemo } from 'react';

import { canReadLead } from '../../../domain/lead/leadAccess.js';
import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/**
 * Returns the live `lead` with its queued changes; it can have `deleted: true`. Until the server
 * answers, a copy from any cached list is used. `lead` is null while loading or when it is missing.
 */
export function useLead(leadId) {
  const { listCachedLeads } = useServices().leads;
  const { profile } = useSession();
  const descriptor = leadId ? { collection: 'leads', id: leadId } : null;
  const { data, isSynced, isLoading, error, retry } = useLiveQuery(descriptor, {
    isPersisted: true,
  });
  const items = useQueuedItems(LEAD_ITEM_TYPES);

  const lead = useMemo(() => {
    // The cache of 1.1.1 can hold leads of other teams.
    const serverLeads = (isSynced && data ? [data] : listCachedLeads()).filter((serverLead) =>
      canReadLead(serverLead, profile),
    );
    return overlayLeads(serverLeads, items).find(({ id }) => id === leadId) ?? null;
  }, [data, isSynced, items, leadId, listCachedLeads, profile]);

  return {
    lead,
    isLoading: isLoading && lead === null,
    error: lead === null ? error : null,
    retry,
  };
}

import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import { LEAD_ITEM_TYPES, overlayLeads } from '../../domain/leadOverlay.js';
import { getOwnScope } from '../../domain/scope.js';
import { useSession } from '../context/SessionContext.js';
import { buildLeadsQuery } from '../services/queries/leads.query.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useQueuedItems } from './useQueuedItems.js';

/** Returns all of the user's own `leads`, queued ones included, newest first. Works offline. */
export function useOwnLeads() {
  const { profile } = useSession();
  const { data, ...status } = useLiveQuery(buildLeadsQuery({ scope: getOwnScope(profile) }), {
    isPersisted: true,
  });
  const items = useQueuedItems(LEAD_ITEM_TYPES);

  const leads = useMemo(() => {
    const visibleLeads = overlayLeads(data ?? [], items).filter(
      (lead) => !lead.deleted && lead.projectId === profile.projectId,
    );
    return orderBy(visibleLeads, ['createdAt'], ['desc']);
  }, [data, items, profile.projectId]);

  return { leads, ...status };
}

import { useMemo } from 'react';

import { selectListedLeads } from '../../domain/leadList.js';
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
    const scope = { projectId: profile.projectId };
    return selectListedLeads(overlayLeads(data ?? [], items), { scope });
  }, [data, items, profile.projectId]);

  return { leads, ...status };
}

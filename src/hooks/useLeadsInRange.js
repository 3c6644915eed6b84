import { useMemo } from 'react';

import { selectListedLeads } from '../../domain/leadList.js';
import { LEAD_ITEM_TYPES, overlayLeads } from '../../domain/leadOverlay.js';
import { buildLeadsInRangeQuery } from '../services/queries/leads.query.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useQueuedItems } from './useQueuedItems.js';

/**
 * Returns the `leads` of `scope` created in the half-open range, newest first. Queued leads are
 * included, and rejected ones are not.
 */
export function useLeadsInRange({ scope, startAt, endAt, isPaused }) {
  const { data, ...status } = useLiveQuery(buildLeadsInRangeQuery({ scope, startAt, endAt }), {
    isPaused,
  });
  const items = useQueuedItems(LEAD_ITEM_TYPES);
  const { projectId, teamId, userId } = scope;

  const leads = useMemo(() => {
    const acceptedLeads = overlayLeads(data ?? [], items).filter(
      (lead) => !lead.rejection && lead.createdAt < endAt,
    );
    return selectListedLeads(acceptedLeads, { scope: { projectId, teamId, userId } }, startAt);
  }, [data, items, projectId, teamId, userId, startAt, endAt]);

  return { leads, ...status };
}

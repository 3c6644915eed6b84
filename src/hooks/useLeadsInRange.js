import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import { matchesLeadFilter } from '../../domain/leadFilter.js';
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
    const matchingLeads = overlayLeads(data ?? [], items).filter(
      (lead) =>
        !lead.rejection &&
        lead.createdAt >= startAt &&
        lead.createdAt < endAt &&
        matchesLeadFilter(lead, { scope: { projectId, teamId, userId } }),
    );
    return orderBy(matchingLeads, ['createdAt'], ['desc']);
  }, [data, items, projectId, teamId, userId, startAt, endAt]);

  return { leads, ...status };
}

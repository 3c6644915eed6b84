import { useMemo } from 'react';

import { selectListedLeads } from '../../../domain/lead/leadList.js';
import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildLeadPageQuery } from '../../services/queries/leads.query.js';
import { useIsConnected } from '../app/useConnection.js';
import { useLeadCount } from './useLeadCount.js';
import { useLeadPages } from './useLeadPages.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useOwnLeads } from './useOwnLeads.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/** The user's own leads are not paged, so they are filtered on the phone. */
function useOwnLeadList(filter, { leads: ownLeads, isLoading, error, retry }) {
  const leads = useMemo(() => selectListedLeads(ownLeads, filter), [ownLeads, filter]);
  const isPartial = error !== null;
  const totalCount = isLoading || isPartial ? null : leads.length;
  return { leads, totalCount, isPartial, isLoading, error, retry };
}

/** Until the server answers, and when it cannot, the stored first page is filtered on the phone. */
function useSupervisedLeadList(filter, ownLeads) {
  const { profile } = useSession();
  const isConnected = useIsConnected();
  const items = useQueuedItems(LEAD_ITEM_TYPES);
  const firstPage = useLiveQuery(filter && buildLeadPageQuery({ scope: getScope(profile) }), {
    isPersisted: true,
  });
  const { result: latestResult, error, loadNextPage, retry } = useLeadPages(filter);

  const isPartial = !isConnected || error !== null;
  const isCurrent = latestResult?.filter === filter;
  const result = isCurrent || !isPartial ? latestResult : null;
  const serverCount = useLeadCount(result);

  const leads = useMemo(() => {
    if (filter === null) return [];
    const serverLeads = result?.leads ?? firstPage.data ?? [];
    const minCreatedAt = result?.hasMore && !isPartial ? serverLeads.at(-1).createdAt : 0;
    const candidates = [...ownLeads, ...overlayLeads(serverLeads, items)];
    return selectListedLeads(candidates, result?.filter ?? filter, minCreatedAt);
  }, [filter, result, firstPage.data, isPartial, ownLeads, items]);

  const isLive = isCurrent && !isPartial;
  const liveCount = result?.hasMore ? serverCount : leads.length;
  return {
    leads,
    totalCount: isLive ? liveCount : null,
    hasMore: isLive && result.hasMore,
    loadNextPage,
    isPartial,
    isLoading: !isCurrent && !isPartial,
    error: isConnected ? error : firstPage.error,
    retry,
  };
}

/**
 * Returns the `leads` of a memoized `filter`, `{ scope, status, searchToken }`, and their
 * `totalCount` when it is known. `isPartial` means that the server may have others. There can be
 * leads to show while `isLoading` or `error` is set.
 */
export function useLeadList(filter) {
  const isOwnScope = filter.scope.userId === useSession().profile.id;
  const ownLeadsResult = useOwnLeads();
  const ownList = useOwnLeadList(filter, ownLeadsResult);
  const supervisedList = useSupervisedLeadList(isOwnScope ? null : filter, ownLeadsResult.leads);
  return isOwnScope ? ownList : supervisedList;
}

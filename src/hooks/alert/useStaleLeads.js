import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { STALE_LEAD_AGE_MS } from '../../../domain/alert/alerts.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { buildStaleLeadsQuery } from '../../services/queries/alerts.query.js';
import { useNow } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/**
 * Returns up to `limit` `leads`, stalest first, and the `unlistedCount` of the stale ones after them.
 * Firestore has no live count, so it is read each minute and when the last listed lead changes.
 */
export function useStaleLeads({ scope, limit, isPaused }) {
  const { database } = useServices();
  // The listener includes the leads that become stale within the hour, so it changes only hourly.
  const listedEndAt = useNow(HOUR_MS) + HOUR_MS - STALE_LEAD_AGE_MS;
  const countedEndAt = useNow(MINUTE_MS) - STALE_LEAD_AGE_MS;
  const { data: leads, ...status } = useLiveQuery(
    buildStaleLeadsQuery({ scope, endAt: listedEndAt, limit }),
    { isPaused },
  );

  const hasMore = leads?.length === limit;
  const countQuery = buildStaleLeadsQuery({ scope, endAt: countedEndAt });
  const count = useQuery({
    queryKey: ['staleLeadCount', countQuery, leads?.at(-1)?.id],
    queryFn: () => database.fetchCount(countQuery),
    enabled: hasMore && !isPaused,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!hasMore) return { leads, unlistedCount: 0, ...status };
  return {
    leads,
    unlistedCount: Math.max(0, (count.data ?? 0) - limit),
    isSynced: status.isSynced && count.data !== undefined,
    isReconnecting: status.isReconnecting || count.isError,
    retry() {
      status.retry();
      count.refetch();
    },
  };
}

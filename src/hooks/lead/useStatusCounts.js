import { useQuery } from '@tanstack/react-query';
import { zipObject } from 'es-toolkit/array/zipObject';
import { sum } from 'es-toolkit/math/sum';
import { useEffect } from 'react';

import { LEAD_STATUSES } from '../../../domain/lead/leadStatus.js';
import { getCountIntervalMs } from '../../../domain/lead/statusCounts.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildLeadsQuery } from '../../services/queries/leads.query.js';
import { useIsOnline } from '../app/useConnection.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';
import { useOwnRanking } from '../ranking/useRanking.js';

/** Returns the `countsByStatus` of the leads of `teamId` or of the project; null until loaded. */
export function useStatusCounts(teamId) {
  const { database } = useServices();
  const scope = { projectId: useSession().project.id, teamId };
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const isEnabled = isOnline && isVisible;

  async function fetchCounts() {
    const fetchCount = (status) => database.fetchCount(buildLeadsQuery({ scope, status }));
    return zipObject(LEAD_STATUSES, await Promise.all(LEAD_STATUSES.map(fetchCount)));
  }

  const { data, error, refetch } = useQuery({
    queryKey: ['statusCounts', scope],
    queryFn: fetchCounts,
    enabled: isEnabled,
    staleTime: Infinity,
    refetchInterval: ({ state }) => getCountIntervalMs(sum(Object.values(state.data ?? {}))),
    meta: { isPersisted: true },
    gcTime: Infinity,
  });

  // Firestore has no listener for counts. Today's ranking is live and changes with on-site events.
  const { counts } = useOwnRanking('day', { isPaused: !isVisible });
  const onSiteEventCount = counts.visitCount + counts.subscriptionCount + counts.signingCount;
  useEffect(() => {
    if (isEnabled) refetch();
  }, [isEnabled, onSiteEventCount, refetch]);

  return { countsByStatus: data ?? null, error: isOnline ? error : OFFLINE_ERROR, retry: refetch };
}

// A prospector's results come from their own leads, which are on the phone. A team's results are
// counted on the server, so their cost does not grow with the number of leads.

import { useQuery } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useMemo } from 'react';

import { getTaskPhase } from '../../domain/task.js';
import { countTaskResults } from '../../domain/taskResults.js';
import { MINUTE_MS, SECOND_MS } from '../../domain/time.js';
import { useServices } from '../context/ServicesContext.js';
import { useSession } from '../context/SessionContext.js';
import { buildTaskLeadsQuery } from '../services/queries/taskResults.query.js';
import { useClockValue } from './useClock.js';
import { useIsOnline } from './useConnection.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';
import { OFFLINE_ERROR } from './useLiveQuery.js';
import { useOwnLeads } from './useOwnLeads.js';

const STALE_TIME_MS = 15 * SECOND_MS;
const REFETCH_INTERVAL_MS = MINUTE_MS;

// Firestore has no listener for counts, so those of an active task are polled while on screen.
function useServerCounts(task, countName, queryFn) {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const isActive = useClockValue((now) => getTaskPhase(task, now) === 'active');
  const {
    data = null,
    error,
    refetch,
  } = useQuery({
    queryKey: ['taskCounts', task.id, countName],
    queryFn,
    enabled: isOnline && isVisible,
    staleTime: STALE_TIME_MS,
    refetchInterval: isActive && REFETCH_INTERVAL_MS,
  });
  return { data, error: isOnline ? error : OFFLINE_ERROR, retry: refetch };
}

/** Returns the team's `results`, or null until they have loaded. */
export function useTeamTaskResults(task) {
  const { tasks } = useServices();
  const { data, ...status } = useServerCounts(task, 'results', () => tasks.fetchResults(task));
  return { results: data, ...status };
}

/** Returns the number of leads of `task` or of one of its assignees, or null until it has loaded. */
export function useTaskLeadCount(task, assigneeId) {
  const { database } = useServices();
  const fetchCount = () => database.fetchCount(buildTaskLeadsQuery({ task, assigneeId }));
  return useServerCounts(task, assigneeId ?? 'team', fetchCount).data;
}

/** Returns `getResults(taskId)`, the user's own results. Queued leads count; rejected ones do not. */
export function useOwnTaskResults() {
  const { userId } = useSession();
  const { leads } = useOwnLeads();
  return useMemo(() => {
    const leadsByTaskId = groupBy(
      leads.filter((lead) => lead.createdBy === userId && !lead.rejection),
      (lead) => lead.sourceTaskId,
    );
    return (taskId) => countTaskResults(leadsByTaskId[taskId] ?? []);
  }, [leads, userId]);
}

// A prospector's results come from their own leads, which are on the phone. A team's results are
// counted on the server, so their cost does not grow with the number of leads.

import { useQuery } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useMemo } from 'react';

import { isLeadCounted } from '../../../domain/lead/leadCredit.js';
import { getTaskPhase, isMajorAccount } from '../../../domain/task/task.js';
import { countTaskResults } from '../../../domain/task/taskResults.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildTaskLeadsQuery } from '../../services/queries/taskResults.query.js';
import { useClockValue } from '../app/useClock.js';
import { useIsOnline } from '../app/useConnection.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';
import { useRanking } from '../ranking/useRanking.js';

const STALE_TIME_MS = 15 * SECOND_MS;
const REFETCH_INTERVAL_MS = MINUTE_MS;

// Firestore has no listener for counts. They are read again when the team's live score changes, and
// those of an active task are also polled, for edits that score nothing, such as a new intention.
function useServerCounts(task, countName, queryFn) {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const isActive = useClockValue((now) => getTaskPhase(task, now) === 'active');
  const { rows } = useRanking({ periodType: 'day', subjectType: 'team', isPaused: !isVisible });
  const teamScore = rows.find((row) => row.subjectId === task.teamId)?.score ?? 0;
  const countKey = `${task.id}/${countName}`;
  const {
    data = null,
    error,
    refetch,
  } = useQuery({
    queryKey: ['taskCounts', countKey, teamScore],
    queryFn,
    // A recycled list row must not show the counts of its previous task.
    placeholderData: (previousCounts, previousQuery) =>
      previousQuery?.queryKey[1] === countKey ? previousCounts : undefined,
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

/**
 * Returns `getResults(task)`: the leads that the user added to a task, or all that they own of a
 * major account, which can be inherited. Queued leads count; rejected and excluded ones do not.
 */
export function useOwnTaskResults() {
  const { userId } = useSession();
  const { leads } = useOwnLeads();
  return useMemo(() => {
    const leadsByTaskId = groupBy(
      leads.filter((lead) => !lead.rejection && isLeadCounted(lead)),
      (lead) => lead.sourceTaskId,
    );
    return (task) =>
      countTaskResults(
        (leadsByTaskId[task.id] ?? []).filter(
          (lead) => isMajorAccount(task) || lead.createdBy === userId,
        ),
      );
  }, [leads, userId]);
}

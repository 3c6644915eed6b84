// A prospector's results come from their own leads, which are on the phone. A team's results come
// from the task's ranking document, so their cost does not grow with the number of leads.

import { groupBy } from 'es-toolkit/array/groupBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { isLeadCounted } from '../../../domain/lead/leadCredit.js';
import { sumRankingCohorts } from '../../../domain/ranking/cohort.js';
import { getScope } from '../../../domain/scope.js';
import { isMajorAccount } from '../../../domain/task/task.js';
import { countTaskResults } from '../../../domain/task/taskResults.js';
import { useSession } from '../../context/SessionContext.js';
import { buildTaskRankingsQuery } from '../../services/queries/rankings.query.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useHandedOverLeads } from '../lead/useHandedOverLeads.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

/** Returns the `results` of `task`, or of one of its assignees, or null until they have loaded. */
export function useTeamTaskResults(task, assigneeId = null) {
  const { profile } = useSession();
  const { data, error, retry } = useLiveQuery(
    buildTaskRankingsQuery({ scope: getScope(profile), taskId: task.id }),
    { isPaused: !useIsScreenVisible() },
  );
  return { results: data ? sumRankingCohorts(data, assigneeId) : null, error, retry };
}

/** Returns the number of leads of `task` or of one of its assignees, or null until it has loaded. */
export function useTaskLeadCount(task, assigneeId) {
  return useTeamTaskResults(task, assigneeId).results?.leadCount ?? null;
}

/**
 * Returns `getResults(task)` for `tasks`: the leads that the user added to the task, and all that
 * they own of a major account, which can be inherited. Queued leads count; rejected and excluded
 * ones do not.
 */
export function useOwnTaskResults(tasks) {
  const { userId } = useSession();
  const { leads: ownLeads } = useOwnLeads();
  const creationTimes = tasks.map(({ createdAt }) => createdAt);
  const handedOverLeads = useHandedOverLeads(tasks.length > 0 ? Math.min(...creationTimes) : null);
  return useMemo(() => {
    const leads = unionBy(ownLeads, handedOverLeads, ({ id }) => id);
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
  }, [ownLeads, handedOverLeads, userId]);
}

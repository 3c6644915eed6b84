import { unionBy } from 'es-toolkit/array/unionBy';

import { getPeriodRange } from '../../../domain/period.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildSourceTasksQuery } from '../../services/queries/sourceTasks.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useCurrentTasks } from '../task/useCurrentTasks.js';

/**
 * Returns the tasks that `lead` can have come from: those of the day it was added, the open major
 * accounts, and its present one. Offline, only tasks that have not ended before today are known.
 */
export function useSourceTaskOptions(lead) {
  const { profile, project } = useSession();
  const { startAt, endAt } = getPeriodRange('day', lead.createdAt, project.utcOffsetMinutes);
  const { assignedTasks, majorAccountTasks } = useCurrentTasks();
  const { data = [] } = useLiveQuery(buildSourceTasksQuery({ scope: getScope(profile), startAt }));

  const dayTasks = [...data, ...assignedTasks].filter(
    (task) => task.teamId === lead.teamId && task.status !== 'cancelled' && task.startAt < endAt,
  );
  const presentTasks =
    lead.sourceTaskId === null ? [] : [{ id: lead.sourceTaskId, title: lead.sourceTaskTitle }];
  return unionBy([...dayTasks, ...majorAccountTasks], presentTasks, (task) => task.id);
}

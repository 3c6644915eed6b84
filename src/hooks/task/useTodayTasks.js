import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';

import { getTaskDayGroup, sortBySchedule } from '../../../domain/task/task.js';
import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../app/useClock.js';
import { useCurrentTasks } from './useCurrentTasks.js';

/**
 * Returns `tasks`: today's assigned tasks that are not cancelled, then every open major account
 * (see `isMajorAccount`). Works offline. `options` are `scope` and `isPaused`.
 */
export function useTodayTasks(options) {
  const { assignedTasks, majorAccountTasks, ...status } = useCurrentTasks(options);
  const { teamId } = useSession().profile;
  const today = useToday();

  const tasks = useMemo(() => {
    const scheduledTasks = assignedTasks.filter(
      (task) => task.status !== 'cancelled' && getTaskDayGroup(task, today) === 'today',
    );
    // A prospector who has changed teams remains an assignee of the former team's tasks.
    return [
      ...sortBySchedule(scheduledTasks),
      ...orderBy(majorAccountTasks, ['createdAt'], ['desc']),
    ].filter((task) => teamId === null || task.teamId === teamId);
  }, [assignedTasks, majorAccountTasks, teamId, today]);

  return { tasks, ...status };
}

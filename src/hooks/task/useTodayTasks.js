import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';

import { getTaskDayGroup, sortBySchedule } from '../../../domain/task/task.js';
import { useToday } from '../app/useClock.js';
import { useCurrentTasks } from './useCurrentTasks.js';

/**
 * Returns `tasks`: today's assigned tasks that are not cancelled, then every open major account
 * (see `isMajorAccount`). Works offline. `options` are `scope` and `isPaused`.
 */
export function useTodayTasks(options) {
  const { assignedTasks, majorAccountTasks, ...status } = useCurrentTasks(options);
  const today = useToday();

  const tasks = useMemo(() => {
    const scheduledTasks = assignedTasks.filter(
      (task) => task.status !== 'cancelled' && getTaskDayGroup(task, today) === 'today',
    );
    return [
      ...sortBySchedule(scheduledTasks),
      ...orderBy(majorAccountTasks, ['createdAt'], ['desc']),
    ];
  }, [assignedTasks, majorAccountTasks, today]);

  return { tasks, ...status };
}

import { unionBy } from 'es-toolkit/array/unionBy';
import { useState } from 'react';

import { selectCurrentTask } from '../../../domain/task/task.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useCurrentTasks } from '../task/useCurrentTasks.js';
import { useTodayTasks } from '../task/useTodayTasks.js';

/**
 * Returns the `tasks` that a new lead can come from and the selected `task`, or null for none.
 * Until the user chooses, it is that of `initialTaskId`, or else the current task at `point`.
 */
export function useSourceTask(initialTaskId, point) {
  const { profile } = useSession();
  const [openedAt] = useState(useServices().clock.now);
  const [selectedTaskId, selectTask] = useState(initialTaskId);
  const { tasks: todayTasks } = useTodayTasks();
  const { assignedTasks } = useCurrentTasks();

  const initialTasks = assignedTasks.filter((task) => task.id === initialTaskId);
  const tasks = unionBy(todayTasks, initialTasks, (task) => task.id);
  const ownTasks = tasks.filter((task) => task.assigneeIds.includes(profile.id));
  const task =
    selectedTaskId === undefined
      ? selectCurrentTask(ownTasks, openedAt, point)
      : tasks.find(({ id }) => id === selectedTaskId);

  return { tasks, task: task ?? null, selectTask };
}

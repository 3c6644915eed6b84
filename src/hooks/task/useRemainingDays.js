import { listRemainingTasks } from '../../../domain/task/taskSeries.js';
import { useNow } from '../app/useClock.js';
import { useCurrentTasks } from './useCurrentTasks.js';

/** Returns `task` and the later open tasks of its series. */
export function useRemainingDays(task) {
  const { assignedTasks } = useCurrentTasks();
  const now = useNow();
  return listRemainingTasks(task, assignedTasks, now);
}

import { selectFeaturedTask } from '../../../domain/task/task.js';
import { useClockValue } from '../app/useClock.js';

/** Returns the one of today's `tasks` that the prospector's Home shows first, or null. */
export function useFeaturedTask(tasks) {
  const taskId = useClockValue((now) => selectFeaturedTask(tasks, now)?.id);
  return tasks.find((task) => task.id === taskId) ?? null;
}

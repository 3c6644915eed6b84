import { selectCurrentTask } from '../../../domain/task/task.js';
import { useClockValue, useToday } from '../app/useClock.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { useMemberLeads } from '../lead/useMemberLeads.js';

/** Returns the current `taskTitle` and today's counts of `member`. An unknown value is null. */
export function useMemberDay(member, { tasks, checkIns }, lastPoint) {
  const today = useToday();
  const isPaused = !useIsScreenVisible();
  const { leads, isLoading, error } = useMemberLeads({ userId: member.id, ...today, isPaused });
  const assignedTasks = tasks.filter((task) => task.assigneeIds.includes(member.id));

  return {
    taskTitle: useClockValue(
      (now) => selectCurrentTask(assignedTasks, now, lastPoint)?.title ?? null,
    ),
    leadCount: isLoading || error ? null : leads.length,
    checkInCount: checkIns.filter((checkIn) => checkIn.userId === member.id).length,
  };
}

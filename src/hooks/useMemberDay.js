import { useIsFocused } from '@react-navigation/native';

import { getScope } from '../../domain/scope.js';
import { selectCurrentTask } from '../../domain/task.js';
import { useSession } from '../context/SessionContext.js';
import { useClockValue, useToday } from './useClock.js';
import { useLeadsInRange } from './useLeadsInRange.js';

/** Returns the current `taskTitle` and today's counts of `member`. An unknown value is null. */
export function useMemberDay(member, { tasks, checkIns }) {
  const scope = { ...getScope(useSession().profile), userId: member.id };
  const { startAt, endAt } = useToday();
  const isPaused = !useIsFocused();
  const { leads, isLoading, error } = useLeadsInRange({ scope, startAt, endAt, isPaused });
  const assignedTasks = tasks.filter((task) => task.assigneeIds.includes(member.id));

  return {
    taskTitle: useClockValue((now) => selectCurrentTask(assignedTasks, now)?.title ?? null),
    leadCount: isLoading || error ? null : leads.length,
    checkInCount: checkIns.filter((checkIn) => checkIn.userId === member.id).length,
  };
}

import { getTaskProblem } from '../../../domain/checkIn/checkIn.js';
import { isMajorAccount } from '../../../domain/task/task.js';
import { useSession } from '../../context/SessionContext.js';
import { useOwnCheckIns } from './useCheckIns.js';
import { useClockValue, useToday } from '../app/useClock.js';

/**
 * Returns the user's latest `todayCheckIn` to `task`, and whether one `isDue` now. An assigned task
 * needs one each day; a major account never requires one.
 */
export function useCheckInState(task) {
  const { profile } = useSession();
  const today = useToday();
  const canCheckIn = useClockValue((now) => getTaskProblem(task, profile, now) === null);
  const checkIns = useOwnCheckIns(task.id).filter(({ createdAt }) => createdAt >= today.startAt);
  const hasCheckedIn = checkIns.some(({ status }) => status !== 'rejected');
  return {
    isDue: canCheckIn && !hasCheckedIn && !isMajorAccount(task),
    todayCheckIn: checkIns[0] ?? null,
  };
}

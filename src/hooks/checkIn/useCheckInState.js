import { useQuery } from '@tanstack/react-query';

import { getLastCheckInDayAt, getTaskProblem } from '../../../domain/checkIn/checkIn.js';
import { getScope } from '../../../domain/scope.js';
import { getCheckInStartAt } from '../../../domain/alert/attendanceWindow.js';
import { getAssignedAt, isMajorAccount } from '../../../domain/task/task.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildTaskCheckInsSinceQuery } from '../../services/queries/taskResults.query.js';
import { useOwnDayCheckIns } from './useCheckIns.js';
import { useClockValue, useToday } from '../app/useClock.js';
import { useIsOnline } from '../app/useConnection.js';

function isAccepted({ status }) {
  return status !== 'rejected';
}

/** The phone keeps all of today's check-ins but only the latest of earlier days. */
function useIsMissed(task, { hasEnded, checkIns }) {
  const { database } = useServices();
  const { profile, project } = useSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const sinceAt = getLastCheckInDayAt(task, project.utcOffsetMinutes);
  const isMissingOnPhone =
    hasEnded &&
    getAssignedAt(task, profile.id) < task.endAt &&
    !checkIns.some((checkIn) => isAccepted(checkIn) && checkIn.createdAt >= sinceAt);
  const query = buildTaskCheckInsSinceQuery({ scope: getScope(profile), taskId: task.id, sinceAt });
  const { data: storedCount } = useQuery({
    queryKey: ['checkInCount', query],
    queryFn: () => database.fetchCount(query),
    enabled: isMissingOnPhone && isOnline,
    staleTime: MINUTE_MS,
  });
  return isMissingOnPhone && (isOnline ? storedCount === 0 : sinceAt >= today.startAt);
}

/**
 * Returns the user's latest `todayCheckIn` to `task`, whether one `isDue` now, whether the window
 * `hasEnded`, and whether the last check-in that it asked for `isMissed`. An assigned task needs one
 * each day; a major account never requires one.
 */
export function useCheckInState(task) {
  const { profile } = useSession();
  const today = useToday();
  const problem = useClockValue((now) => getTaskProblem(task, profile, now));
  const checkIns = useOwnDayCheckIns(today).filter(({ taskId }) => taskId === task.id);
  const startAt = useClockValue((now) => getCheckInStartAt(task, { today, now }));
  const todayCheckIns = checkIns.filter(({ createdAt }) => createdAt >= startAt);
  const acceptedCheckIn = todayCheckIns.find(isAccepted);
  const hasEnded = problem === 'windowEnded';
  return {
    isDue: problem === null && !acceptedCheckIn && !isMajorAccount(task),
    hasEnded,
    isMissed: useIsMissed(task, { hasEnded, checkIns }),
    todayCheckIn: acceptedCheckIn ?? todayCheckIns[0] ?? null,
  };
}

import { useMemo, useState } from 'react';

import { listFieldMembers } from '../../../domain/map/memberState.js';
import { getScope } from '../../../domain/scope.js';
import { isShiftActive } from '../../../domain/shift/shift.js';
import { isMajorAccount } from '../../../domain/task/task.js';
import { useSession } from '../../context/SessionContext.js';
import { assignMemberColors, getMemberColor } from '../../theme/memberColors.js';
import { useCheckIns } from '../checkIn/useCheckIns.js';
import { useClockValue, useToday } from '../app/useClock.js';
import { useRouteFeed } from '../map/useLiveRoutes.js';
import { useMembers } from '../team/useMembers.js';
import { useShifts } from '../shift/useShifts.js';
import { useTodayTasks } from '../task/useTodayTasks.js';

function filterByTeam(records, teamId) {
  return records.filter((record) => teamId === null || record.teamId === teamId);
}

/**
 * Returns today's `members` (with `color`, `shifts`, latest `shift`), assigned `tasks` and `checkIns`.
 * The user's whole scope is read once, so changing `teamId` (null for all teams) reads nothing.
 */
export function useTeamActivity({ teamId, isPaused }) {
  const scope = getScope(useSession().profile);
  const { dayKey, startAt, endAt } = useToday();
  const { members: allMembers, ...memberStatus } = useMembers({ scope, isPaused });
  const { shifts, shiftsByUserId, ...shiftStatus } = useShifts({ scope, dayKey, isPaused });
  const { getRoutesByUserId, ...routeStatus } = useRouteFeed({ scope, isPaused });
  const { tasks, ...taskStatus } = useTodayTasks({ isPaused });
  const { checkIns, ...checkInStatus } = useCheckIns({ scope, startAt, endAt, isPaused });

  const members = useMemo(() => {
    const colorsById = assignMemberColors(allMembers.filter(({ role }) => role === 'prospector'));
    return listFieldMembers(filterByTeam(allMembers, teamId), shiftsByUserId).map((member) => ({
      ...member,
      color: colorsById[member.id] ?? getMemberColor(member.id),
      shift: shiftsByUserId[member.id] ?? null,
      shifts: shifts.filter(({ userId }) => userId === member.id),
    }));
  }, [allMembers, shifts, shiftsByUserId, teamId]);

  const requiredStatuses = [memberStatus, shiftStatus, routeStatus];
  const statuses = [...requiredStatuses, taskStatus, checkInStatus];
  const error = requiredStatuses.find((status) => status.error)?.error ?? null;
  // Tasks and check-ins delay only the first display. They can be missing offline, and their load
  // after a reconnection must not clear the map and reset its camera.
  const [wasReady, setWasReady] = useState(false);
  const awaitedStatuses = wasReady ? requiredStatuses : statuses;
  const isReady = error === null && !awaitedStatuses.some((status) => status.isLoading);
  if (isReady !== wasReady) setWasReady(isReady);

  return {
    members,
    onShiftCount: useClockValue(
      (now) => members.filter(({ shift }) => shift !== null && isShiftActive(shift, now)).length,
    ),
    tasks: useMemo(
      () => filterByTeam(tasks, teamId).filter((task) => !isMajorAccount(task)),
      [tasks, teamId],
    ),
    checkIns: useMemo(() => filterByTeam(checkIns, teamId), [checkIns, teamId]),
    getRoutesByUserId,
    isReady,
    areRoutesSynced: routeStatus.isSynced,
    isReconnecting: isReady && statuses.some((status) => status.isReconnecting || status.error),
    error,
    retry: () => statuses.forEach((status) => status.retry()),
  };
}

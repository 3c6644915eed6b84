import { listFieldMembers } from '../../../domain/map/memberState.js';
import { getScope } from '../../../domain/scope.js';
import { isShiftActive } from '../../../domain/shift/shift.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow, useToday } from '../app/useClock.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { useMembers } from '../team/useMembers.js';
import { useShifts } from '../shift/useShifts.js';

/**
 * Returns the `memberCount` and the `onShiftCount` of `teamId`, or of the user's whole scope.
 * Each is null while it is unknown.
 */
export function useAttendance(teamId) {
  const scope = getScope(useSession().profile);
  const isPaused = !useIsScreenVisible();
  const { dayKey } = useToday();
  const now = useNow();
  const { members, ...memberStatus } = useMembers({ scope, isPaused });
  const { shiftsByUserId, ...shiftStatus } = useShifts({ scope, dayKey, isPaused });

  const fieldMembers = listFieldMembers(members, shiftsByUserId).filter(
    (member) => !teamId || member.teamId === teamId,
  );
  const isOnShift = ({ id }) => id in shiftsByUserId && isShiftActive(shiftsByUserId[id], now);
  const hasMembers = !memberStatus.isLoading && !memberStatus.error;
  const hasShifts = !shiftStatus.isLoading && !shiftStatus.error;

  return {
    memberCount: hasMembers ? fieldMembers.length : null,
    onShiftCount: hasMembers && hasShifts ? fieldMembers.filter(isOnShift).length : null,
    isLive: hasShifts && !shiftStatus.isReconnecting,
  };
}

import { useIsFocused } from '@react-navigation/native';

import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { useToday } from '../app/useClock.js';
import { useRouteFeed } from '../map/useLiveRoutes.js';
import { useMembers } from './useMembers.js';
import { useShifts } from '../shift/useShifts.js';

/**
 * Returns a manager's `staff` and their latest shifts, and keeps the routes of `scope` up to date.
 * `isStateKnown` is true while both shifts and routes are current.
 */
export function useTeamRoster() {
  const { profile } = useSession();
  const { dayKey } = useToday();
  const isPaused = !useIsFocused();
  const scope = getScope(profile);
  const { members, isLoading, error, retry } = useMembers({ scope, isPaused });
  const { shiftsByUserId, backlogUserIds, ...shiftStatus } = useShifts({ scope, dayKey, isPaused });
  const routeStatus = useRouteFeed({ scope, isPaused });

  return {
    scope,
    staff: members.filter((member) => member.id !== profile.id),
    shiftsByUserId,
    backlogUserIds,
    isStateKnown: [shiftStatus, routeStatus].every(
      (status) => !status.isLoading && !status.isReconnecting,
    ),
    isLoading,
    error,
    retry,
  };
}

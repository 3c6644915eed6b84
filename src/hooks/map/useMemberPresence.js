import { getMemberState, isSignalStale } from '../../../domain/map/memberState.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useClockValue } from '../app/useClock.js';
import { useMemberRoute } from './useLiveRoutes.js';

/**
 * Returns the `route`, `lastPoint` and `state` of a `useTeamActivity` member. `color` turns grey,
 * by the clock, when `lastPoint` no longer tells where the member is.
 */
export function useMemberPresence({ id, shift, color }) {
  const { inactiveMember } = useTheme().map;
  const route = useMemberRoute({ scope: getScope(useSession().profile), userId: id });
  const lastPoint = route?.lastPoint ?? null;
  const state = useClockValue((now) => getMemberState({ shift, lastPoint }, now));
  const isPointStale = useClockValue(
    (now) => lastPoint !== null && isSignalStale(lastPoint.recordedAt, now),
  );
  const isLive = state === 'onShift' && !isPointStale;

  return { route, lastPoint, state, color: isLive ? color : inactiveMember };
}

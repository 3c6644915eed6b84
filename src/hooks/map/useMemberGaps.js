import { getScope } from '../../../domain/scope.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { useSession } from '../../context/SessionContext.js';
import { useShiftRoute } from '../shift/useShiftRoute.js';
import { useIsRouteFeedSynced, useMemberRoute } from './useLiveRoutes.js';

const EMPTY_ROUTE = buildRoute([], 0);

/** Returns the gaps in today's shifts of a `useTeamActivity` member. */
export function useMemberGaps({ id, shifts }) {
  const scope = getScope(useSession().profile);
  const route = useMemberRoute({ scope, userId: id }) ?? EMPTY_ROUTE;
  return useShiftRoute({ route, shifts, isSynced: useIsRouteFeedSynced(scope) }).gaps;
}

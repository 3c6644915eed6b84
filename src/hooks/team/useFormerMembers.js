import { orderBy } from 'es-toolkit/array/orderBy';

import { getOldestReplayDayAt } from '../../../domain/replay/routeReplay.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildFormerMembersQuery } from '../../services/queries/teams.query.js';
import { useToday } from '../app/useClock.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useMembers } from './useMembers.js';
import { useTeams } from './useTeams.js';

/** Returns the former members in `scope` whose routes are still kept, latest shift first. */
function useRetainedFormerMembers(scope) {
  const isPaused = !useIsScreenVisible();
  const oldestDayAt = getOldestReplayDayAt(useToday().startAt);
  const { data = [] } = useLiveQuery(buildFormerMembersQuery({ scope }), { isPaused });

  const formerMembers = data.filter(({ lastShiftAt }) => lastShiftAt >= oldestDayAt);
  return orderBy(formerMembers, ['lastShiftAt'], ['desc']);
}

/** Returns those who have left `teamId` and not joined it again. */
export function useFormerMembers(teamId) {
  const scope = getScope(useSession().profile);
  const formerMembers = useRetainedFormerMembers({ ...scope, teamId });
  const { members } = useMembers({ scope, isPaused: !useIsScreenVisible() });

  return formerMembers.filter(
    ({ userId }) => !members.some((member) => member.id === userId && member.teamId === teamId),
  );
}

/** Returns the former members of the archived teams in a director's project. */
export function useArchivedTeamMembers() {
  const formerMembers = useRetainedFormerMembers(getScope(useSession().profile));
  const { teams: activeTeams, isLoading, error } = useTeams();

  if (isLoading || error) return [];
  return formerMembers.filter(({ teamId }) => !activeTeams.some((team) => team.id === teamId));
}

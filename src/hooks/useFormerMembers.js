import { orderBy } from 'es-toolkit/array/orderBy';

import { getOldestReplayDayAt } from '../../domain/routeReplay.js';
import { getScope } from '../../domain/scope.js';
import { useSession } from '../context/SessionContext.js';
import { buildFormerMembersQuery } from '../services/queries/teams.query.js';
import { useToday } from './useClock.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useMembers } from './useMembers.js';
import { useTeams } from './useTeams.js';

/**
 * Returns those who have left `teamId` and whose routes are still kept, latest shift first. For a
 * director, a null `teamId` selects every archived team.
 */
export function useFormerMembers(teamId) {
  const scope = getScope(useSession().profile);
  const isPaused = !useIsScreenVisible();
  const oldestDayAt = getOldestReplayDayAt(useToday().startAt);
  const query = buildFormerMembersQuery({ scope: { ...scope, teamId } });
  const { data = [] } = useLiveQuery(query, { isPaused });
  const { members } = useMembers({ scope, isPaused });
  const { teams, isLoading, error } = useTeams();

  function hasRejoined({ userId }) {
    return members.some((member) => member.id === userId && member.teamId === teamId);
  }

  function isTeamArchived(formerMember) {
    return !isLoading && !error && teams.every((team) => team.id !== formerMember.teamId);
  }

  const formerMembers = data
    .filter((formerMember) => teamId !== null || isTeamArchived(formerMember))
    .filter(
      (formerMember) => formerMember.lastShiftAt >= oldestDayAt && !hasRejoined(formerMember),
    );
  return orderBy(formerMembers, ['lastShiftAt'], ['desc']);
}

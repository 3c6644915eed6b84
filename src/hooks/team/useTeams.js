import { useMemo } from 'react';

import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildActiveTeamsQuery } from '../../services/queries/teams.query.js';
import { compareNames } from '../../utils/compareNames.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns a director's active `teams` by name. The list is empty for any other role. */
export function useTeams() {
  const { profile } = useSession();
  const query =
    profile.role === 'director' ? buildActiveTeamsQuery({ scope: getScope(profile) }) : null;
  const { data, ...status } = useLiveQuery(query, { isPersisted: true });

  const teams = useMemo(
    () => [...(data ?? [])].sort((left, right) => compareNames(left.name, right.name)),
    [data],
  );
  return { teams, ...status };
}

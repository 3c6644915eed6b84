import { useMemo } from 'react';

import { buildActiveTeamsQuery } from '../../../domain/team/teams.query.js';
import { useSession } from '../../context/SessionContext.js';
import { compareNames } from '../../utils/compareNames.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns a director's active `teams` by name. The list is empty for any other role. */
export function useTeams() {
  const { profile } = useSession();
  const query =
    profile.role === 'director' ? buildActiveTeamsQuery({ projectId: profile.projectId }) : null;
  const { data, ...status } = useLiveQuery(query, { isPersisted: true });

  const teams = useMemo(
    () => [...(data ?? [])].sort((left, right) => compareNames(left.name, right.name)),
    [data],
  );
  return { teams, ...status };
}

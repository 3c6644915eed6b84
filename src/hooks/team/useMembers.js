import { useMemo } from 'react';

import { addMemberLabels } from '../../../domain/team/memberLabels.js';
import { useSession } from '../../context/SessionContext.js';
import { buildMembersQuery } from '../../services/queries/teams.query.js';
import { compareNames } from '../../utils/compareNames.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/**
 * Returns the `members` of the teams in `scope` by name, managers included, each with a distinct
 * `label`. A prospector can read only a team, so their list is otherwise empty.
 */
export function useMembers({ scope, isPaused }) {
  const { role } = useSession().profile;
  const query = role === 'prospector' && !scope.teamId ? null : buildMembersQuery({ scope });
  const { data, ...status } = useLiveQuery(query, { isPersisted: true, isPaused });

  const members = useMemo(
    () =>
      addMemberLabels((data ?? []).filter((user) => user.teamId !== null)).sort((left, right) =>
        compareNames(left.displayName, right.displayName),
      ),
    [data],
  );
  return { members, ...status };
}

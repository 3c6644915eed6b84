import { useSession } from '../../context/SessionContext.js';
import { buildMembersQuery } from '../../services/queries/teams.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/**
 * Returns `getName(userId, storedName)`: the present name of a member of the user's team, or of a
 * director's project. Records copy a name when they are written, and it serves for anyone else.
 */
export function useMemberNames() {
  const { profile } = useSession();
  const { data: users = [] } = useLiveQuery(buildMembersQuery({ scope: profile }), {
    isPersisted: true,
  });
  return (userId, storedName) => users.find(({ id }) => id === userId)?.displayName ?? storedName;
}

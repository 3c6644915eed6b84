import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildCreatedLeadsQuery } from '../../services/queries/memberLeads.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

const NO_LEADS = [];

/** Returns the `leads` that `userId` added in the half-open range. Only a supervisor may read them. */
export function useMemberLeads({ userId, startAt, endAt, isPaused }) {
  const scope = { ...getScope(useSession().profile), userId };
  const query = buildCreatedLeadsQuery({ scope, startAt, endAt });
  const { data: leads = NO_LEADS, ...status } = useLiveQuery(query, { isPaused });
  return { leads, ...status };
}

import { useMemo } from 'react';

import { isLeadCreationCounted } from '../../../domain/lead/leadCredit.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildCreatedLeadsQuery } from '../../services/queries/memberLeads.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns the counted `leads` that `userId` added in the half-open range. For supervisors only. */
export function useMemberLeads({ userId, startAt, endAt, isPaused }) {
  const scope = { ...getScope(useSession().profile), userId };
  const query = buildCreatedLeadsQuery({ scope, startAt, endAt });
  const { data, ...status } = useLiveQuery(query, { isPaused });
  const leads = useMemo(() => data?.filter(isLeadCreationCounted) ?? [], [data]);
  return { leads, ...status };
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { useServices } from '../../context/ServicesContext.js';
import { buildLeadsQuery } from '../../services/queries/leads.query.js';

/**
 * Returns the server's count for a `result` of `useLeadPages` that has more pages, otherwise null.
 * Firestore has no live count, so it is read again when a lead enters or leaves the loaded pages.
 */
export function useLeadCount(result) {
  const { database } = useServices();
  const { filter, leads = [], hasMore } = result ?? {};

  const { data } = useQuery({
    queryKey: ['leadCount', filter, leads.length, leads.at(-1)?.id],
    queryFn: hasMore ? () => database.fetchCount(buildLeadsQuery(filter)) : skipToken,
    placeholderData: (previousCount, previousQuery) =>
      isEqual(previousQuery?.queryKey[1], filter) ? previousCount : undefined,
    gcTime: 0,
  });
  return data ?? null;
}

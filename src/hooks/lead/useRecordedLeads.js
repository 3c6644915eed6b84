import { useMemo } from 'react';

import { useSession } from '../../context/SessionContext.js';
import { useOwnLeads } from './useOwnLeads.js';

/**
 * Returns the `leads` that the user recorded in the half-open range: queued ones, but neither
 * rejected ones nor those passed on from a colleague. Works offline.
 */
export function useRecordedLeads({ startAt, endAt }) {
  const { userId } = useSession();
  const { leads: ownLeads, ...status } = useOwnLeads();

  const leads = useMemo(
    () =>
      ownLeads
        .filter((lead) => lead.createdBy === userId && !lead.rejection)
        .filter(({ createdAt }) => createdAt >= startAt && createdAt < endAt),
    [ownLeads, userId, startAt, endAt],
  );

  return { leads, ...status };
}

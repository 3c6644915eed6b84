import { useMemo } from 'react';

import { isLeadCreationCounted } from '../../../domain/lead/leadCredit.js';
import { useSession } from '../../context/SessionContext.js';
import { useOwnLeads } from './useOwnLeads.js';

function selectRecordedLeads(leads, { userId, startAt, endAt }) {
  return leads
    .filter((lead) => lead.createdBy === userId && !lead.rejection && isLeadCreationCounted(lead))
    .filter(({ createdAt }) => createdAt >= startAt && createdAt < endAt);
}

/**
 * Returns the counted `leads` that the user recorded in the half-open range and still owns, queued
 * ones included, and the `serverCount` of such leads without the queue. Works offline.
 */
export function useRecordedLeads({ startAt, endAt }) {
  const { userId } = useSession();
  const { leads: ownLeads, serverLeads, ...status } = useOwnLeads();

  const result = useMemo(() => {
    const filter = { userId, startAt, endAt };
    return {
      leads: selectRecordedLeads(ownLeads, filter),
      serverCount: selectRecordedLeads(serverLeads, filter).length,
    };
  }, [ownLeads, serverLeads, userId, startAt, endAt]);

  return { ...result, ...status };
}

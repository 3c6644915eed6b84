import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { isLeadCreationCounted } from '../../../domain/lead/leadCredit.js';
import { useSession } from '../../context/SessionContext.js';
import { useHandedOverLeads } from './useHandedOverLeads.js';
import { useOwnLeads } from './useOwnLeads.js';

function selectRecordedLeads(leads, { userId, startAt, endAt }) {
  return leads
    .filter((lead) => lead.createdBy === userId && !lead.rejection && isLeadCreationCounted(lead))
    .filter(({ createdAt }) => createdAt >= startAt && createdAt < endAt);
}

/**
 * Returns the counted `leads` that the user recorded in the half-open range, queued and handed-over
 * ones included, and the `serverCount` of such leads without the queue. Works offline.
 */
export function useRecordedLeads({ startAt, endAt }) {
  const { userId } = useSession();
  const { leads: ownLeads, serverLeads, ...status } = useOwnLeads();
  const handedOverLeads = useHandedOverLeads(startAt);

  const result = useMemo(() => {
    const selectLeads = (leads) => selectRecordedLeads(leads, { userId, startAt, endAt });
    const addHandedOverLeads = (leads) =>
      unionBy(selectLeads(leads), selectLeads(handedOverLeads), ({ id }) => id);
    return {
      leads: addHandedOverLeads(ownLeads),
      serverCount: addHandedOverLeads(serverLeads).length,
    };
  }, [ownLeads, serverLeads, handedOverLeads, userId, startAt, endAt]);

  return { ...result, ...status };
}

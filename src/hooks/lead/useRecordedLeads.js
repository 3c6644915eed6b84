import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { getCreatorCredit, isLeadCreationCounted } from '../../../domain/lead/leadCredit.js';
import { useSession } from '../../context/SessionContext.js';
import { useHandedOverLeads } from './useHandedOverLeads.js';
import { useOwnLeads } from './useOwnLeads.js';

function selectRecordedLeads(leads, { userId, teamId, startAt, endAt }) {
  return leads
    .filter((lead) => lead.createdBy === userId && !lead.rejection && isLeadCreationCounted(lead))
    .filter(({ createdAt }) => createdAt >= startAt && createdAt < endAt)
    .filter((lead) => getCreatorCredit(lead).teamId === teamId);
}

/**
 * Returns the counted `leads` that the user recorded for their team in the half-open range, queued
 * and handed-over ones included, and the `serverCount` of those without the queue. Works offline.
 */
export function useRecordedLeads({ startAt, endAt }) {
  const { id: userId, teamId } = useSession().profile;
  const { leads: ownLeads, serverLeads, ...status } = useOwnLeads();
  const handedOverLeads = useHandedOverLeads(startAt);

  const result = useMemo(() => {
    const selectLeads = (leads) => selectRecordedLeads(leads, { userId, teamId, startAt, endAt });
    const addHandedOverLeads = (leads) =>
      unionBy(selectLeads(leads), selectLeads(handedOverLeads), ({ id }) => id);
    return {
      leads: addHandedOverLeads(ownLeads),
      serverCount: addHandedOverLeads(serverLeads).length,
    };
  }, [ownLeads, serverLeads, handedOverLeads, userId, teamId, startAt, endAt]);

  return { ...result, ...status };
}

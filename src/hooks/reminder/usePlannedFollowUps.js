import { groupBy } from 'es-toolkit/array/groupBy';
import { useMemo } from 'react';

import { getDueGroup, listPlannedLeads } from '../../../domain/reminder/reminder.js';
import { useToday } from '../app/useClock.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

const EMPTY_GROUPS = { overdue: [], today: [], upcoming: [] };

/**
 * Returns the user's leads that have a next follow-up, earliest first, as `leadsByGroup`.
 * `isPartial` means that the server may have others.
 */
export function usePlannedFollowUps() {
  const { leads, isTruncated, isLoading, error, retry } = useOwnLeads();
  const today = useToday();
  const leadsByGroup = useMemo(
    () => ({
      ...EMPTY_GROUPS,
      ...groupBy(listPlannedLeads(leads), (lead) => getDueGroup(lead, today)),
    }),
    [leads, today],
  );
  return { leadsByGroup, isPartial: isTruncated || error !== null, isLoading, error, retry };
}

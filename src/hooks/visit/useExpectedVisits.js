import { useMemo } from 'react';

import { groupVisits } from '../../../domain/agenda/agenda.js';
import { canReadLead } from '../../../domain/lead/leadAccess.js';
import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { getScope } from '../../../domain/scope.js';
import { getOldestListedVisitAt } from '../../../domain/visit/booking.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildBookedLeadsQuery } from '../../services/queries/visits.query.js';
import { useNow, useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

const NO_LEADS = [];

/** Returns the visits of a supervisor's team or project as the `groups` of `groupVisits`. */
export function useExpectedVisits() {
  const { listCachedLeads } = useServices().leads;
  const { profile } = useSession();
  const today = useToday();
  const nowMs = useNow();
  const items = useQueuedItems(LEAD_ITEM_TYPES);
  const {
    data = NO_LEADS,
    isLoading,
    error,
    retry,
  } = useLiveQuery(
    buildBookedLeadsQuery({ scope: getScope(profile), startAt: getOldestListedVisitAt(today) }),
    { isPersisted: true },
  );

  const groups = useMemo(() => {
    // The query does not match a lead whose first booking is still queued.
    const queuedLeadIds = new Set(items.map((item) => item.parentId));
    const queuedLeads = listCachedLeads().filter(
      (lead) => queuedLeadIds.has(lead.id) && canReadLead(lead, profile),
    );
    return groupVisits(overlayLeads([...queuedLeads, ...data], items), { today, nowMs });
  }, [data, items, listCachedLeads, profile, today, nowMs]);

  return { groups, isLoading, error, retry };
}

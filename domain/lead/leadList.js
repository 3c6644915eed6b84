// The rows of the lead list.

import { uniqBy } from 'es-toolkit/array/uniqBy';

import { matchesLeadFilter } from './leadFilter.js';

function compareNewestFirst(lead, other) {
  return other.createdAt - lead.createdAt || (lead.id < other.id ? 1 : -1);
}

/**
 * Returns the distinct `leads` that match `filter` and are not older than `minCreatedAt`, in the
 * server's order. The first copy of a lead wins.
 */
export function selectListedLeads(leads, filter, minCreatedAt = 0) {
  const matchingLeads = uniqBy(leads, (lead) => lead.id).filter(
    (lead) => lead.createdAt >= minCreatedAt && matchesLeadFilter(lead, filter),
  );
  return matchingLeads.sort(compareNewestFirst);
}

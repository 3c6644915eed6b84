// Planned follow-ups.

import { sortBy } from 'es-toolkit/array/sortBy';

const CLOSED_STATUSES = ['signed', 'lost'];

export function isLeadClosed(lead) {
  return CLOSED_STATUSES.includes(lead.status);
}

/** Returns the open `leads` that have a next follow-up, earliest first. */
export function listPlannedLeads(leads) {
  const plannedLeads = leads.filter((lead) => lead.nextFollowUpAt !== null && !isLeadClosed(lead));
  return sortBy(plannedLeads, ['nextFollowUpAt']);
}

/** Returns 'overdue', 'today' or 'upcoming'. `today` is `{ startAt, endAt }`. */
export function getDueGroup({ nextFollowUpAt }, today) {
  if (nextFollowUpAt < today.startAt) return 'overdue';
  return nextFollowUpAt < today.endAt ? 'today' : 'upcoming';
}

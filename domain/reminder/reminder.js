// Planned follow-ups, and which of them get a local notification.

import { sortBy } from 'es-toolkit/array/sortBy';

/** iOS keeps 64 pending notifications per app. The shift notification needs one of them. */
const MAX_REMINDER_COUNT = 63;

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

/**
 * Returns the leads whose reminder must be pending, earliest first. Android can deliver an alarm
 * late, so one of `pendingReminders` is kept past its time while its lead's date is unchanged.
 */
export function selectReminderLeads({ leads, pendingReminders, now }) {
  const triggerTimesById = new Map(pendingReminders.map(({ id, triggerAt }) => [id, triggerAt]));
  return listPlannedLeads(leads)
    .filter(
      ({ id, nextFollowUpAt }) =>
        nextFollowUpAt > now || nextFollowUpAt === triggerTimesById.get(id),
    )
    .slice(0, MAX_REMINDER_COUNT);
}

// The lead list's filter, evaluated on the phone for cached and queued leads.

import { getPeriodRange } from '../period.js';
import { hasSearchToken } from './ownLead.js';

const PERIODS = {
  today: { periodType: 'day', isPrevious: false },
  yesterday: { periodType: 'day', isPrevious: true },
  thisWeek: { periodType: 'week', isPrevious: false },
  lastWeek: { periodType: 'week', isPrevious: true },
  thisMonth: { periodType: 'month', isPrevious: false },
  lastMonth: { periodType: 'month', isPrevious: true },
};

export const LEAD_PERIOD_NAMES = Object.keys(PERIODS);

/** Returns the half-open `{ startAt, endAt }` that `periodName` means at `nowMs`. */
export function getLeadPeriod(periodName, nowMs, utcOffsetMinutes) {
  const { periodType, isPrevious } = PERIODS[periodName];
  const range = getPeriodRange(periodType, nowMs, utcOffsetMinutes);
  return isPrevious ? getPeriodRange(periodType, range.startAt - 1, utcOffsetMinutes) : range;
}

function isInScope(lead, { projectId, teamId, userId }) {
  return (
    lead.projectId === projectId &&
    (!teamId || lead.teamId === teamId) &&
    (!userId || lead.ownerId === userId)
  );
}

/**
 * Returns true when the server's query for the same filter would return `lead`. `source.id` is a
 * task's ID, or null for the leads without a task. `period` limits `createdAt`.
 */
export function matchesLeadFilter(
  lead,
  { scope, status = null, intention = null, source = null, period = null, searchToken = null },
) {
  return (
    !lead.deleted &&
    isInScope(lead, scope) &&
    (status === null || lead.status === status) &&
    (intention === null || lead.intention === intention) &&
    (source === null || lead.sourceTaskId === source.id) &&
    (period === null || (lead.createdAt >= period.startAt && lead.createdAt < period.endAt)) &&
    (searchToken === null || hasSearchToken(lead, searchToken))
  );
}

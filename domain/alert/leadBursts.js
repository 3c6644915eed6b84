// Flags a member who adds many leads without a position in a short time. Off shift a lead has no
// position, so no route shows that its customer was met.

import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { DAY_MS, HOUR_MS } from '../time.js';

const MIN_BURST_LEAD_COUNT = 10;
const BURST_WINDOW_MS = HOUR_MS;
/** How far before the start of today a burst is still flagged, so that it outlasts a weekend. */
export const BURST_LOOKBACK_MS = 3 * DAY_MS;

/** Returns the `leads` that are in any window with enough of them, oldest first. */
function selectBurstLeads(leads) {
  const sortedLeads = sortBy(leads, ['createdAt']);
  const burstLeads = sortedLeads.flatMap((lead, index) => {
    const run = sortedLeads.slice(index, index + MIN_BURST_LEAD_COUNT);
    const isBurst =
      run.length === MIN_BURST_LEAD_COUNT &&
      run.at(-1).createdAt - lead.createdAt <= BURST_WINDOW_MS;
    return isBurst ? run : [];
  });
  return [...new Set(burstLeads)];
}

/** Returns one alert for each of `members` with a burst. Its `leads` are those not yet reviewed. */
export function listLeadBurstAlerts({ members, leads }) {
  const unlocatedLeads = leads.filter((lead) => lead.sourceLat === null && !lead.importedAt);
  const leadsByCreatorId = groupBy(unlocatedLeads, (lead) => lead.createdBy);
  return members.flatMap((member) => {
    const unreviewedLeads = (leadsByCreatorId[member.id] ?? []).filter((lead) => !lead.reviewedAt);
    const burstLeads = selectBurstLeads(unreviewedLeads);
    if (burstLeads.length === 0) return [];
    // A further lead changes the ID, so a dismissed alert returns.
    const id = `leadBurst_${burstLeads.at(-1).id}`;
    return { id, kind: 'leadBurst', member, leads: burstLeads, sinceAt: burstLeads[0].createdAt };
  });
}

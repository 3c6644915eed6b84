// The one fact about a lead that its row shows.

import { hasOpenBooking } from '../visit/booking.js';
import { ERP_STATUSES } from './leadStatus.js';

/**
 * Returns `{ kind, timestampMs, note }`. `kind` is an ERP status, 'lost', 'nextFollowUp',
 * 'booking', 'lastFollowUp' or 'added'. An outcome comes first, then a plan, then the latest event.
 */
export function summarizeLead(lead) {
  const { status, nextFollowUpAt, lastFollowUpAt } = lead;
  const note = lead.lastFollowUpNote || null;
  // An imported stage has no time.
  const stageAt = ERP_STATUSES.includes(status) ? lead[`${status}At`] : null;
  const stageSummary = { kind: status, timestampMs: stageAt, note: null };

  if (status === 'lost') return { kind: 'lost', timestampMs: lead.fieldStatusAt, note };
  if (status === 'signed' && stageAt !== null) return stageSummary;
  if (nextFollowUpAt !== null) {
    return { kind: 'nextFollowUp', timestampMs: nextFollowUpAt, note: null };
  }
  if (hasOpenBooking(lead)) return { kind: 'booking', timestampMs: lead.bookedVisitAt, note: null };
  if (lastFollowUpAt !== null && lastFollowUpAt > (stageAt ?? 0)) {
    return { kind: 'lastFollowUp', timestampMs: lastFollowUpAt, note };
  }
  if (stageAt !== null) return stageSummary;
  return { kind: 'added', timestampMs: lead.createdAt, note: null };
}

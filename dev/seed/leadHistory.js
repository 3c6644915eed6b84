// Advances a new lead to a status, with the follow-ups that would have led there.

import { applyErpEvent, buildOnSiteFollowUp } from '../../domain/erp/erpLeadUpdate.js';
import { getLatestFollowUpFields } from '../../domain/lead/latestFollowUp.js';
import { applyLeadChange, toFollowUpChange } from '../../domain/lead/leadChange.js';
import { ERP_STATUSES } from '../../domain/lead/leadStatus.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { BOOKING_FOLLOW_UP, LOST_FOLLOW_UP, ON_SITE_FOLLOW_UPS } from './leadTexts.js';

const BOOKING_DELAY_MS = 4.25 * HOUR_MS;
const MIN_EVENT_INTERVAL_MS = 25 * MINUTE_MS;

function buildOwnerFollowUp(lead, fields) {
  return {
    ...fields,
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: lead.ownerId,
    authorName: lead.ownerName,
    origin: 'field',
    status: null,
    uploadedAt: fields.createdAt,
  };
}

/** Events are whole days or a few minutes apart, so all are near the time of day of `endAt`. */
function listErpEvents(stages, { startAt, endAt }) {
  const dayCount = Math.floor((endAt - startAt) / DAY_MS / ERP_STATUSES.length);
  const intervalMs = Math.max(dayCount * DAY_MS, MIN_EVENT_INTERVAL_MS);
  return stages.map((stage, index) => ({
    eventId: stage,
    status: stage,
    followUp: ON_SITE_FOLLOW_UPS[stage],
    updatedAt: endAt - (stages.length - 1 - index) * intervalMs,
  }));
}

/**
 * Returns `{ lead, followUps }`, whose last event is at `updatedAt`. `followUp`, `{ method, note }`,
 * and `nextAt` apply to the status "contacted".
 */
export function buildLeadHistory(newLead, { status, updatedAt, followUp, nextAt }) {
  if (status === 'new') return { lead: newLead, followUps: [] };

  const stages = ERP_STATUSES.slice(0, ERP_STATUSES.indexOf(status) + 1);
  const contactedAt = stages.length === 0 ? updatedAt : newLead.createdAt + BOOKING_DELAY_MS;
  const ownerFollowUp = buildOwnerFollowUp(newLead, {
    ...({ contacted: followUp, lost: LOST_FOLLOW_UP }[status] ?? BOOKING_FOLLOW_UP),
    nextAt: status === 'contacted' ? nextAt : null,
    createdAt: contactedAt,
  });
  const erpEvents = listErpEvents(stages, { startAt: contactedAt, endAt: updatedAt });

  let lead = applyLeadChange(
    {
      ...newLead,
      lastContactAt: contactedAt,
      ...getLatestFollowUpFields(newLead, [ownerFollowUp]),
    },
    toFollowUpChange(ownerFollowUp),
  );
  if (status === 'lost') {
    lead = applyLeadChange(lead, { kind: 'status', fieldStatus: 'lost', changedAt: contactedAt });
  }
  for (const event of erpEvents) lead = applyErpEvent(lead, event);

  const followUps = [ownerFollowUp, ...erpEvents.map((event) => buildOnSiteFollowUp(lead, event))];
  return {
    lead,
    followUps: followUps.map((entry, index) => ({ ...entry, id: `${lead.id}-${index + 1}` })),
  };
}

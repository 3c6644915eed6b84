// Advances a new lead to a status, with the follow-ups that would have led there.

import { applyErpEvent, buildOnSiteFollowUp } from '../../domain/erpLeadUpdate.js';
import { applyLeadChange, toFollowUpChange } from '../../domain/leadChange.js';
import { ERP_STATUSES } from '../../domain/leadStatus.js';
import { BOOKING_FOLLOW_UP, LOST_FOLLOW_UP, ON_SITE_FOLLOW_UPS } from './leadTexts.js';

function buildOwnerFollowUp(lead, fields) {
  return {
    ...fields,
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: lead.ownerId,
    authorName: lead.ownerName,
    origin: 'field',
    status: null,
  };
}

/**
 * Returns `{ lead, followUps }` with events spread evenly from the creation of `newLead` to
 * `updatedAt`. `followUp`, `{ method, note }`, and `nextAt` apply to the status "contacted".
 */
export function buildLeadHistory(newLead, { status, updatedAt, followUp, nextAt }) {
  if (status === 'new') return { lead: newLead, followUps: [] };

  const stages = ERP_STATUSES.slice(0, ERP_STATUSES.indexOf(status) + 1);
  const intervalMs = Math.floor((updatedAt - newLead.createdAt) / (stages.length + 1));
  const contactedAt = updatedAt - stages.length * intervalMs;
  const ownerFollowUp = buildOwnerFollowUp(newLead, {
    ...({ contacted: followUp, lost: LOST_FOLLOW_UP }[status] ?? BOOKING_FOLLOW_UP),
    nextAt: status === 'contacted' ? nextAt : null,
    createdAt: contactedAt,
  });
  const erpEvents = stages.map((stage, index) => ({
    status: stage,
    followUp: ON_SITE_FOLLOW_UPS[stage],
    updatedAt: contactedAt + (index + 1) * intervalMs,
  }));

  let lead = applyLeadChange(newLead, toFollowUpChange(ownerFollowUp));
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

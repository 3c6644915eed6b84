// Advances a new lead to a status, with the follow-ups that would have led there.

import { ERP_STATUSES, resolveLeadStatus } from '../../domain/leadStatus.js';
import { BOOKING_FOLLOW_UP, LOST_FOLLOW_UP, ON_SITE_FOLLOW_UPS } from './leadTexts.js';

function addFieldFollowUp({ lead, followUps }, { isLost, ...fields }) {
  const { createdAt, nextAt, note } = fields;
  return {
    lead: {
      ...lead,
      fieldStatus: isLost ? 'lost' : 'contacted',
      fieldStatusAt: createdAt,
      lostAt: isLost ? createdAt : null,
      nextFollowUpAt: nextAt,
      lastFollowUpAt: createdAt,
      lastFollowUpNote: note,
    },
    followUps: [
      ...followUps,
      {
        ...fields,
        authorId: lead.ownerId,
        authorName: lead.ownerName,
        origin: 'field',
        status: null,
      },
    ],
  };
}

function addOnSiteEvent({ lead, followUps }, { status, createdAt }) {
  return {
    lead: { ...lead, erpStatus: status, erpStatusAt: createdAt, [`${status}At`]: createdAt },
    followUps: [
      ...followUps,
      {
        ...ON_SITE_FOLLOW_UPS[status],
        authorId: null,
        origin: 'onsite',
        status,
        nextAt: null,
        createdAt,
      },
    ],
  };
}

/**
 * Returns `{ lead, followUps }` with events spread evenly from the creation of `newLead` to
 * `updatedAt`. `followUp`, `{ method, note }`, and `nextAt` apply to the status "contacted".
 */
export function buildLeadHistory(newLead, { status, updatedAt, followUp, nextAt }) {
  let history = { lead: newLead, followUps: [] };
  if (status === 'new') return history;

  const stages = ERP_STATUSES.slice(0, ERP_STATUSES.indexOf(status) + 1);
  const intervalMs = Math.floor((updatedAt - newLead.createdAt) / (stages.length + 1));
  const getEventTime = (eventIndex) => updatedAt - (stages.length - eventIndex) * intervalMs;

  history = addFieldFollowUp(history, {
    ...({ contacted: followUp, lost: LOST_FOLLOW_UP }[status] ?? BOOKING_FOLLOW_UP),
    isLost: status === 'lost',
    nextAt: status === 'contacted' ? nextAt : null,
    createdAt: getEventTime(0),
  });
  for (const [stageIndex, stage] of stages.entries()) {
    history = addOnSiteEvent(history, { status: stage, createdAt: getEventTime(stageIndex + 1) });
  }

  return {
    lead: { ...history.lead, status: resolveLeadStatus(history.lead), updatedAt },
    followUps: history.followUps.map((entry, index) => ({
      ...entry,
      id: `${newLead.id}-${index + 1}`,
      projectId: newLead.projectId,
      leadId: newLead.id,
    })),
  };
}

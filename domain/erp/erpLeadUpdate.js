// The effect of an ERP event on a lead and its timeline.

import { getLastContactAt } from '../lead/leadContact.js';
import { addStageCredit } from '../lead/leadCredit.js';
import { ERP_STATUSES, resolveLeadStatus } from '../lead/leadStatus.js';
import { getLinkFields } from './erpLink.js';

const TIME_FIELDS_BY_STAGE = {
  visited: 'visitedAt',
  subscribed: 'subscribedAt',
  signed: 'signedAt',
};

/** Returns the stages that `event` reports, in pipeline order. */
function getReportedStages({ status, followUp }) {
  const isVisit = followUp?.method === 'visit';
  return ERP_STATUSES.filter((stage) => stage === status || (stage === 'visited' && isVisit));
}

function applyStage(lead, stage, reportedAt) {
  const timeField = TIME_FIELDS_BY_STAGE[stage];
  return {
    ...lead,
    erpStatus: ERP_STATUSES.findLast((status) => status === stage || status === lead.erpStatus),
    erpStatusAt: Math.max(lead.erpStatusAt ?? reportedAt, reportedAt),
    [timeField]: Math.min(lead[timeField] ?? reportedAt, reportedAt),
    ...(lead[timeField] === null && { stageCredits: addStageCredit(lead, stage) }),
  };
}

/** Returns `lead` after the parsed `event`. Stages and times do not depend on the order of events. */
export function applyErpEvent(lead, event) {
  const stagedLead = getReportedStages(event).reduce(
    (currentLead, stage) => applyStage(currentLead, stage, event.updatedAt),
    lead,
  );
  return {
    ...stagedLead,
    status: resolveLeadStatus(stagedLead),
    ...getLinkFields(lead, event.erpCustomerId, event.updatedAt),
    lastContactAt: getLastContactAt(lead, [event.updatedAt]),
    updatedAt: Math.max(lead.updatedAt, event.updatedAt),
  };
}

/** Returns the timeline entry of the parsed `event`. */
export function buildOnSiteFollowUp(lead, event) {
  const { followUp } = event;
  return {
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: null,
    authorName: followUp?.authorName ?? null,
    origin: 'onsite',
    method: followUp?.method ?? null,
    status: getReportedStages(event).at(-1) ?? null,
    note: followUp?.note ?? '',
    nextAt: followUp?.nextAt ?? null,
    createdAt: event.updatedAt,
    uploadedAt: null,
  };
}

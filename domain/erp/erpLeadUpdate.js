// The effect of an ERP event on a lead and its timeline.

import { getLatestFollowUpFields } from '../lead/latestFollowUp.js';
import { getLastContactAt } from '../lead/leadContact.js';
import { addStageCredit } from '../lead/leadCredit.js';
import { ERP_STATUSES, resolveLeadStatus } from '../lead/leadStatus.js';
import { getOwnerNoteFields } from '../lead/ownerNote.js';
import { hasTimelineEntry } from './erpEvent.js';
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

/** A `status` beside a call or a message can be the customer's current stage, and not a new visit. */
function getLastVisitFields(lead, { status, followUp, updatedAt }) {
  const isVisit = followUp?.method ? followUp.method === 'visit' : status === 'visited';
  return isVisit ? { lastVisitedAt: Math.max(lead.lastVisitedAt ?? 0, updatedAt) } : {};
}

/** `returnedAt` is the first stage that the ERP reported after the lead was marked lost. */
function getReturnFields({ fieldStatus, lostAt, returnedAt }, event) {
  const isReturn =
    fieldStatus === 'lost' && event.updatedAt > lostAt && getReportedStages(event).length > 0;
  if (!isReturn) return {};
  return { returnedAt: Math.min(returnedAt > lostAt ? returnedAt : Infinity, event.updatedAt) };
}

/** Returns `value` as the field `fieldName`, with its time, unless `lead` has a newer one. */
function getNewestFields(lead, fieldName, value, reportedAt) {
  const timeField = `${fieldName}At`;
  const isNewest = Boolean(value) && reportedAt >= (lead[timeField] ?? 0);
  return isNewest ? { [fieldName]: value, [timeField]: reportedAt } : {};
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
    ...getLastVisitFields(lead, event),
    ...getReturnFields(lead, event),
    ...getNewestFields(lead, 'consultant', event.consultant, event.updatedAt),
    ...getNewestFields(lead, 'erpPhone', event.newPhone, event.updatedAt),
    ...(hasTimelineEntry(event) && {
      ...getOwnerNoteFields(lead, { ...buildOnSiteFollowUp(lead, event), id: event.eventId }),
      ...getLatestFollowUpFields(lead, [buildOnSiteFollowUp(lead, event)]),
      lastContactAt: getLastContactAt(lead, [event.updatedAt]),
    }),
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

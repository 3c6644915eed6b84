// An activity is one counted event of a lead: its creation, visit, subscription or signing.

import { maxBy } from 'es-toolkit/array/maxBy';

import {
  getCreatorCredit,
  getStageCredit,
  isLeadCounted,
  isLeadCreationCounted,
} from '../lead/leadCredit.js';
import { getPeriodKeys } from '../period.js';
import { encodeCohort, getLeadCohort } from './cohort.js';
import { getLeadSource } from './leadSource.js';
import { STAGES_BY_COUNT_FIELD } from './ranking.js';

/** The lead fields on which `listActivities` depends. */
export const RANKED_LEAD_FIELDS = [
  'projectId',
  'teamId',
  'createdBy',
  'createdByName',
  'createdByTeamId',
  'createdAt',
  'importedAt',
  'deleted',
  'exclusion',
  'hasErpConflict',
  'stageCredits',
  'intention',
  'sourceTaskId',
  ...Object.values(STAGES_BY_COUNT_FIELD).map((stage) => `${stage}At`),
];

export function getActivityId(leadId, countField) {
  return `${leadId}_${countField}`;
}

function listCreditedEvents(lead) {
  const stageEvents = Object.entries(STAGES_BY_COUNT_FIELD).map(([countField, stage]) => ({
    countField,
    occurredAt: lead[`${stage}At`],
    credit: getStageCredit(lead, stage),
  }));
  const creationEvent = {
    countField: 'leadCount',
    occurredAt: lead.createdAt,
    credit: isLeadCreationCounted(lead) ? getCreatorCredit(lead) : null,
  };
  return [creationEvent, ...stageEvents].filter(({ credit }) => credit !== null);
}

/** Returns the ID of the subject that stands for all sources of a team's leads. */
export function getSourceSubjectId(teamId) {
  return `${teamId}-sources`;
}

/** Returns the `activity` of the creation of `lead`, with where it was found and how far it came. */
export function addLeadDetails(activity, lead, sourceTask) {
  const source = getLeadSource(lead, sourceTask);
  const sourceSubjectIds = [getSourceSubjectId(activity.teamId), source.taskId].filter(Boolean);
  return {
    ...activity,
    subjectIds: [...activity.subjectIds, ...sourceSubjectIds],
    source,
    cohort: encodeCohort(getLeadCohort(lead)),
  };
}

/** Returns the activities of `lead`; none when it is null, deleted or not counted. */
export function listActivities(lead, utcOffsetMinutes, sourceTask = null) {
  if (lead === null || lead.deleted || !isLeadCounted(lead)) return [];
  return listCreditedEvents(lead).map(({ countField, occurredAt, credit }) => {
    const activity = {
      id: getActivityId(lead.id, countField),
      projectId: lead.projectId,
      leadId: lead.id,
      ...credit,
      subjectIds: [credit.memberId, credit.teamId],
      countField,
      dayKey: getPeriodKeys(occurredAt, utcOffsetMinutes).day,
      occurredAt,
    };
    return countField === 'leadCount' ? addLeadDetails(activity, lead, sourceTask) : activity;
  });
}

/** Returns the latest of `activities`, or null. */
export function findLatestActivity(activities) {
  return maxBy(activities, (activity) => activity.occurredAt) ?? null;
}

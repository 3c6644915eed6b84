// The leads that can be behind a row of Performance, newest first.

import { buildScopeFilters } from './scope.js';

/** Firestore's limit for an `in` filter. */
export const MAX_TASK_ID_COUNT = 30;

function selectLeads({ scope: { projectId, teamId }, startAt, endAt }, timeField, filters = []) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['deleted', '==', false],
      ...filters,
      [timeField, '>=', startAt],
      [timeField, '<', endAt],
    ],
    orderBy: [
      [timeField, 'desc'],
      ['__name__', 'desc'],
    ],
  };
}

/** The leads added in the range: by the member `subjectId`, or by anyone when it is null. */
export function buildAddedLeadsQuery({ scope, subjectId, startAt, endAt }) {
  return selectLeads(
    { scope, startAt, endAt },
    'createdAt',
    subjectId ? [['createdBy', '==', subjectId]] : [],
  );
}

export function buildStageLeadsQuery({ projectId, teamId, stage, startAt, endAt }) {
  return selectLeads({ scope: { projectId, teamId }, startAt, endAt }, `${stage}At`);
}

/** The leads added in the range to one of `taskIds`, or to no task when that is null. */
export function buildSourceLeadsQuery({ scope, taskIds, startAt, endAt }) {
  const filter = taskIds ? ['sourceTaskId', 'in', taskIds] : ['sourceTaskId', '==', null];
  return selectLeads({ scope, startAt, endAt }, 'createdAt', [filter]);
}

/** What a team's figure counts in the range, or with a `subjectId` that of one of its members. */
export function buildFigureActivitiesQuery({
  projectId,
  teamId,
  subjectId,
  countField,
  startAt,
  endAt,
}) {
  return {
    collection: 'rankingActivities',
    filters: [
      ...buildScopeFilters({ projectId, teamId, userId: subjectId }, 'memberId'),
      ['countField', '==', countField],
      ['occurredAt', '>=', startAt],
      ['occurredAt', '<', endAt],
    ],
    select: ['leadId'],
  };
}

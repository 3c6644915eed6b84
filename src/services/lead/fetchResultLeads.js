// Reads the leads behind a figure of Performance for a supervisor. A figure can need several
// queries, which are read one after the other.

import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';

import { STAGES_BY_COUNT_FIELD } from '../../../domain/ranking/ranking.js';
import { isLeadInFigure } from '../../../domain/ranking/resultLeads.js';
import { LEAD_PAGE_SIZE } from '../queries/leads.query.js';
import {
  MAX_TASK_ID_COUNT,
  buildAddedLeadsQuery,
  buildSourceLeadsQuery,
  buildStageLeadsQuery,
} from '../queries/resultLeads.query.js';

export const FIRST_POSITION = { queryIndex: 0, startAfter: null };

// Enough to fill a screen.
const MIN_MATCH_COUNT = 15;

function listQueries({ row, period: { startAt, endAt }, countField }, scope) {
  if (row.taskIds) {
    const taskIdGroups = chunk(compact(row.taskIds), MAX_TASK_ID_COUNT);
    return [...taskIdGroups, ...(row.taskIds.includes(null) ? [null] : [])].map((taskIds) =>
      buildSourceLeadsQuery({ scope, taskIds, startAt, endAt }),
    );
  }

  const stage = STAGES_BY_COUNT_FIELD[countField];
  const subjectId = row.subjectType === 'member' ? row.subjectId : null;
  return row.teamIds
    .filter((teamId) => !scope.teamId || teamId === scope.teamId)
    .map((teamId) =>
      stage
        ? buildStageLeadsQuery({ ...scope, teamId, stage, startAt, endAt })
        : buildAddedLeadsQuery({ scope: { ...scope, teamId }, subjectId, startAt, endAt }),
    );
}

/** Returns the `leads` of `figure` from `position` on, and the `nextPosition`, or null at the end. */
export async function fetchResultLeads(database, { figure, scope, utcOffsetMinutes, position }) {
  const queries = listQueries(figure, scope);
  const leads = [];
  let { queryIndex, startAfter } = position;
  while (queryIndex < queries.length && leads.length < MIN_MATCH_COUNT) {
    const query = queries[queryIndex];
    const page = await database.fetchDocuments({ ...query, startAfter, limit: LEAD_PAGE_SIZE });
    leads.push(...page.filter((lead) => isLeadInFigure(lead, figure, utcOffsetMinutes)));

    const [[timeField]] = query.orderBy;
    const lastLead = page[LEAD_PAGE_SIZE - 1];
    startAfter = lastLead ? [lastLead[timeField], lastLead.id] : null;
    if (!lastLead) queryIndex += 1;
  }
  return { leads, nextPosition: queryIndex < queries.length ? { queryIndex, startAfter } : null };
}

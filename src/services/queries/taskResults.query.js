// These queries are counted on the server, which costs one read per 1,000 leads.

import { QUALIFIED_INTENTIONS } from '../../../domain/task/taskResults.js';
import { buildScopeFilters } from './scope.js';

function selectTaskLeads({ id, projectId, teamId }, filters = []) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['sourceTaskId', '==', id],
      ['deleted', '==', false],
      ['exclusion', '==', null],
      ['hasErpConflict', '==', false],
      ...filters,
    ],
  };
}

/** The leads of `task`; with `assigneeId`, those that this assignee added. */
export function buildTaskLeadsQuery({ task, assigneeId }) {
  return selectTaskLeads(task, assigneeId ? [['createdBy', '==', assigneeId]] : []);
}

export function buildQualifiedTaskLeadsQuery({ task }) {
  return selectTaskLeads(task, [['intention', 'in', QUALIFIED_INTENTIONS]]);
}

export function buildVisitedTaskLeadsQuery({ task }) {
  return selectTaskLeads(task, [['visitedAt', '>', 0]]);
}

export function buildSignedTaskLeadsQuery({ task }) {
  return selectTaskLeads(task, [['signedAt', '>', 0]]);
}

export function buildTaskCheckInsSinceQuery({ scope, taskId, sinceAt }) {
  return {
    collection: 'checkIns',
    filters: [...buildScopeFilters(scope), ['taskId', '==', taskId], ['createdAt', '>=', sinceAt]],
    orderBy: [['createdAt', 'desc']],
  };
}

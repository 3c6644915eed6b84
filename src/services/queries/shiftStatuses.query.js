import { buildScopeFilters } from './scope.js';

function selectStatuses({ projectId, teamId }, dayKey, filter) {
  return {
    collection: 'shiftStatuses',
    filters: [...buildScopeFilters({ projectId, teamId }), ['dayKey', '==', dayKey], filter],
  };
}

/** The statuses of a team or project on `dayKey` that last changed at `sinceAt` or later. */
export function buildChangedStatusesQuery({ scope, dayKey, sinceAt }) {
  return selectStatuses(scope, dayKey, ['uploadedAt', '>=', sinceAt]);
}

/** The statuses of a team or project on `dayKey` whose phones are uploading a backlog. */
export function buildBacklogStatusesQuery({ scope, dayKey }) {
  return selectStatuses(scope, dayKey, ['hasBacklog', '==', true]);
}

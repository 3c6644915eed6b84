import { buildScopeFilters } from './scope.js';

const MAX_UNLOCATED_LEAD_COUNT = 500;

/** The newest leads of a team or project that were added without a position since `startAt`. */
export function buildUnlocatedLeadsQuery({ scope: { projectId, teamId }, startAt }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['deleted', '==', false],
      ['sourceLat', '==', null],
      ['createdAt', '>=', startAt],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_UNLOCATED_LEAD_COUNT,
  };
}

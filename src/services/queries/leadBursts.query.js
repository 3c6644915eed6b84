import { buildScopeFilters } from './scope.js';

/** The leads of a team or project that were added without a position since `startAt`. */
export function buildUnlocatedLeadsQuery({ scope: { projectId, teamId }, startAt }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['deleted', '==', false],
      ['importedAt', '==', null],
      ['sourceLat', '==', null],
      ['createdAt', '>=', startAt],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

import { buildScopeFilters } from './scope.js';

/** The leads of a project or a team whose latest booking is for `startAt` or later. */
export function buildBookedLeadsQuery({ scope: { projectId, teamId }, startAt }) {
  return {
    collection: 'leads',
    filters: [...buildScopeFilters({ projectId, teamId }), ['bookedVisitAt', '>=', startAt]],
    orderBy: [['bookedVisitAt', 'asc']],
  };
}

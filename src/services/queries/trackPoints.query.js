import { buildScopeFilters } from './scope.js';

// Five minutes at the shortest interval between fixes.
export const MAX_RECENT_POINT_COUNT = 150;

/** The points that the owner of `shift` recorded in its team from `startAt` through `endAt`. */
export function buildShiftPointsQuery({ shift: { projectId, teamId, userId }, startAt, endAt }) {
  return {
    collection: 'trackPoints',
    filters: [
      ...buildScopeFilters({ projectId, teamId, userId }),
      ['recordedAt', '>=', startAt],
      ['recordedAt', '<=', endAt],
    ],
    // Each index of this collection is paid for with every point, so two queries share one.
    orderBy: [['recordedAt', 'desc']],
  };
}

/** The newest points that a member recorded in their team at `sinceAt` or later. */
export function buildRecentPointsQuery({ projectId, teamId, userId, sinceAt }) {
  return {
    collection: 'trackPoints',
    filters: [...buildScopeFilters({ projectId, teamId, userId }), ['recordedAt', '>=', sinceAt]],
    orderBy: [['recordedAt', 'desc']],
    limit: MAX_RECENT_POINT_COUNT,
  };
}

import { buildScopeFilters } from './scope.js';

// Five minutes at the shortest interval between fixes.
export const MAX_RECENT_POINT_COUNT = 150;

/** The points of `shift` that were recorded from `startAt` through `endAt`. */
export function buildShiftPointsQuery({ shift, startAt, endAt }) {
  return {
    collection: 'trackPoints',
    filters: [
      ...buildScopeFilters({ projectId: shift.projectId, userId: shift.userId }),
      ['shiftId', '==', shift.id],
      ['recordedAt', '>=', startAt],
      ['recordedAt', '<=', endAt],
    ],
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

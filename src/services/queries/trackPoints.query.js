import { buildScopeFilters } from './scope.js';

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

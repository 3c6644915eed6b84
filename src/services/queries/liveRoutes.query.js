import { buildScopeFilters } from './scope.js';

/** The route segments of `scope` on `dayKey` that last changed at `sinceAt` or later. */
export function buildChangedSegmentsQuery({ scope: { projectId, teamId }, dayKey, sinceAt }) {
  return {
    collection: 'routeSegments',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['dayKey', '==', dayKey],
      ['uploadedAt', '>=', sinceAt],
    ],
    orderBy: [['uploadedAt', 'asc']],
  };
}

/** The track points since `startAt` that reached the server at `sinceAt` or later. */
export function buildUploadedPointsQuery({ scope: { projectId, teamId }, startAt, sinceAt }) {
  return {
    collection: 'trackPoints',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['uploadedAt', '>=', sinceAt],
      ['recordedAt', '>=', startAt],
    ],
    orderBy: [
      ['uploadedAt', 'asc'],
      ['recordedAt', 'asc'],
    ],
  };
}

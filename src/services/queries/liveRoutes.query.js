import { buildScopeFilters } from './scope.js';

/** The route segments of `scope` on `dayKey` that last changed at `sinceAt` or later. */
export function buildChangedSegmentsQuery({ scope, dayKey, sinceAt }) {
  return {
    collection: 'routeSegments',
    filters: [...buildScopeFilters(scope), ['dayKey', '==', dayKey], ['uploadedAt', '>=', sinceAt]],
    orderBy: [['uploadedAt', 'asc']],
  };
}

/** The track points of `scope` that reached the server at `sinceAt` or later. */
export function buildUploadedPointsQuery({ scope, sinceAt }) {
  return {
    collection: 'trackPoints',
    filters: [...buildScopeFilters(scope), ['uploadedAt', '>=', sinceAt]],
    orderBy: [['uploadedAt', 'asc']],
  };
}

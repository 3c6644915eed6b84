import { buildScopeFilters } from './scope.js';

/** The route segments of `scope` on `dayKey`. */
export function buildDaySegmentsQuery({ scope, dayKey }) {
  return {
    collection: 'routeSegments',
    filters: [...buildScopeFilters(scope), ['dayKey', '==', dayKey]],
  };
}

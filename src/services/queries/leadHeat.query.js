import { buildLeadsInRangeQuery } from './leads.query.js';

export const MAX_HEAT_LEAD_COUNT = 3000;

/** The newest leads of `scope` that were created in the half-open range. */
export function buildHeatLeadsQuery({ scope, startAt, endAt }) {
  return { ...buildLeadsInRangeQuery({ scope, startAt, endAt }), limit: MAX_HEAT_LEAD_COUNT };
}

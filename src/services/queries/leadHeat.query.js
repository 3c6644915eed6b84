import { buildLeadPageQuery } from './leads.query.js';
import { buildScopeFilters } from './scope.js';

const SOURCE_FIELDS = [
  'createdAt',
  'sourceLat',
  'sourceLng',
  'intention',
  'erpStatus',
  'exclusion',
];

/** One page of a team's or project's leads of `period`, with only the fields that heat needs. */
export function buildHeatPageQuery({ scope: { projectId, teamId }, period, startAfter, limit }) {
  const query = buildLeadPageQuery({ scope: { projectId, teamId }, period, startAfter, limit });
  return { ...query, select: SOURCE_FIELDS };
}

/** The leads of a team or project, deleted ones too, that were written at `sinceAt` or later. */
export function buildWrittenLeadsQuery({ scope: { projectId, teamId }, sinceAt }) {
  return {
    collection: 'leads',
    filters: [...buildScopeFilters({ projectId, teamId }), ['writtenAt', '>=', sinceAt]],
  };
}

import { OPEN_LEAD_STATUSES } from '../../../domain/alert/alerts.js';
import { buildScopeFilters } from './scope.js';

/** The open A leads of a team or project that were last contacted before `endAt`, stalest first. */
export function buildStaleLeadsQuery({ scope: { projectId, teamId }, endAt, limit }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['deleted', '==', false],
      ['exclusion', '==', null],
      ['intention', '==', 'A'],
      ['status', 'in', OPEN_LEAD_STATUSES],
      ['lastContactAt', '<', endAt],
    ],
    orderBy: [['lastContactAt', 'asc']],
    limit,
  };
}

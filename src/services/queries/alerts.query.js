import { OPEN_LEAD_STATUSES } from '../../../domain/alert/alerts.js';
import { buildScopeFilters } from './scope.js';

export const MAX_STALE_LEAD_COUNT = 100;

/** The open A leads of a team or project that were last contacted before `endAt`, latest first. */
export function buildStaleLeadsQuery({ scope: { projectId, teamId }, endAt }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters({ projectId, teamId }),
      ['deleted', '==', false],
      ['intention', '==', 'A'],
      ['status', 'in', OPEN_LEAD_STATUSES],
      ['lastContactAt', '<', endAt],
    ],
    orderBy: [['lastContactAt', 'desc']],
    limit: MAX_STALE_LEAD_COUNT,
  };
}

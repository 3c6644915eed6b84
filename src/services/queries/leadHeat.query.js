import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';
import { buildLeadsInRangeQuery } from './leads.query.js';

export const MAX_HEAT_LEAD_COUNT = 3000;

/**
 * The newest leads of `scope` that were created in the half-open range. With `minStage`, those
 * that have reached that stage or a later one.
 */
export function buildHeatLeadsQuery({ scope: { projectId, teamId }, startAt, endAt, minStage }) {
  const query = buildLeadsInRangeQuery({ scope: { projectId, teamId }, startAt, endAt });
  const stageFilters = minStage
    ? [['erpStatus', 'in', ERP_STATUSES.slice(ERP_STATUSES.indexOf(minStage))]]
    : [];
  return { ...query, filters: [...query.filters, ...stageFilters], limit: MAX_HEAT_LEAD_COUNT };
}

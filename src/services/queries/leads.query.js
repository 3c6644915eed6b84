import { buildScopeFilters } from './scope.js';

export const LEAD_PAGE_SIZE = 50;

/**
 * Every lead of `scope` that is not deleted, newest first. See also `matchesLeadFilter`. Firestore
 * merges one index per optional filter for equalities and a sort, so `period` is a pair of cursors.
 */
export function buildLeadsQuery({
  scope,
  status = null,
  intention = null,
  source = null,
  period = null,
  searchToken = null,
}) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters(scope, 'ownerId'),
      ['deleted', '==', false],
      ...(status === null ? [] : [['status', '==', status]]),
      ...(intention === null ? [] : [['intention', '==', intention]]),
      ...(source === null ? [] : [['sourceTaskId', '==', source.id]]),
      ...(searchToken === null ? [] : [['searchTokens', 'array-contains', searchToken]]),
    ],
    orderBy: [['createdAt', 'desc']],
    ...(period && { startAfter: [period.endAt], endAt: [period.startAt] }),
  };
}

/**
 * One page of `buildLeadsQuery`. `startAfter` and `endAt` come from `getLeadCursor`. The document
 * ID orders leads that share a `createdAt`, and needs no index of its own.
 */
export function buildLeadPageQuery(parameters) {
  const { startAfter, endAt, limit = LEAD_PAGE_SIZE } = parameters;
  const query = buildLeadsQuery(parameters);
  return {
    ...query,
    orderBy: [...query.orderBy, ['__name__', 'desc']],
    startAfter: startAfter ?? query.startAfter ?? null,
    endAt: endAt ?? query.endAt ?? null,
    limit,
  };
}

export function getLeadCursor(lead) {
  return [lead.createdAt, lead.id];
}

export function buildFollowUpsQuery({ scope, leadId }) {
  return {
    collection: 'followUps',
    filters: [
      ['projectId', '==', scope.projectId],
      ['leadId', '==', leadId],
    ],
  };
}

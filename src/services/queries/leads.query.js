import { buildScopeFilters } from './scope.js';

export const LEAD_PAGE_SIZE = 50;

/** Every lead of `scope` that is not deleted, newest first. See also `matchesLeadFilter`. */
export function buildLeadsQuery({ scope, status = null, searchToken = null }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters(scope, 'ownerId'),
      ['deleted', '==', false],
      ...(status === null ? [] : [['status', '==', status]]),
      ...(searchToken === null ? [] : [['searchTokens', 'array-contains', searchToken]]),
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

/**
 * One page of `buildLeadsQuery`. `startAfter` and `endAt` come from `getLeadCursor`. The document
 * ID orders leads that share a `createdAt`, and needs no index of its own.
 */
export function buildLeadPageQuery({
  scope,
  status,
  searchToken,
  startAfter = null,
  endAt = null,
  limit = LEAD_PAGE_SIZE,
}) {
  const query = buildLeadsQuery({ scope, status, searchToken });
  return { ...query, orderBy: [...query.orderBy, ['__name__', 'desc']], startAfter, endAt, limit };
}

export function getLeadCursor(lead) {
  return [lead.createdAt, lead.id];
}

/** The leads of `scope` that were created from `startAt` up to, but not at, `endAt`. */
export function buildLeadsInRangeQuery({ scope, startAt, endAt }) {
  const query = buildLeadsQuery({ scope });
  return {
    ...query,
    filters: [...query.filters, ['createdAt', '>=', startAt], ['createdAt', '<', endAt]],
  };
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

import { buildScopeFilters } from './scope.js';

/** The leads that `scope.userId` added from `startAt` until before `endAt`, whoever owns them now. */
export function buildCreatedLeadsQuery({ scope, startAt, endAt }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters(scope, 'createdBy'),
      ['deleted', '==', false],
      ['createdAt', '>=', startAt],
      ['createdAt', '<', endAt],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

/** The leads that `userId` added at `startAt` or later and that another member of the team owns. */
export function buildHandedOverLeadsQuery({ projectId, teamId, userId, startAt }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters({ projectId, teamId, userId }, 'createdBy'),
      ['createdAt', '>=', startAt],
      ['ownerId', '!=', userId],
    ],
  };
}

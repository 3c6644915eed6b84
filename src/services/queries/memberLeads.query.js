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

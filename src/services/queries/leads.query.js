import { buildScopeFilters } from './scope.js';

/** Every lead of `scope` that is not deleted, newest first. */
export function buildLeadsQuery({ scope }) {
  return {
    collection: 'leads',
    filters: [...buildScopeFilters(scope, 'ownerId'), ['deleted', '==', false]],
    orderBy: [['createdAt', 'desc']],
  };
}

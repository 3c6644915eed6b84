import { buildScopeFilters } from './scope.js';

export function buildTaskCheckInsSinceQuery({ scope, taskId, sinceAt }) {
  return {
    collection: 'checkIns',
    filters: [...buildScopeFilters(scope), ['taskId', '==', taskId], ['createdAt', '>=', sinceAt]],
    orderBy: [['createdAt', 'desc']],
  };
}

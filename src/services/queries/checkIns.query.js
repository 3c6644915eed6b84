import { buildScopeFilters } from './scope.js';

function selectCheckIns(scope, filters = []) {
  return {
    collection: 'checkIns',
    filters: [...buildScopeFilters(scope), ...filters],
    orderBy: [['createdAt', 'desc']],
  };
}

/** The check-ins of `scope` from `startAt` until before `endAt`, newest first. */
export function buildCheckInsQuery({ scope, startAt, endAt }) {
  return selectCheckIns(scope, [
    ['createdAt', '>=', startAt],
    ['createdAt', '<', endAt],
  ]);
}

export function buildLatestCheckInsQuery({ scope, limit }) {
  return { ...selectCheckIns(scope), limit };
}

export function buildTaskCheckInsQuery({ scope, taskId, limit }) {
  return { ...selectCheckIns(scope, [['taskId', '==', taskId]]), limit };
}

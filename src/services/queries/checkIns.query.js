import { buildScopeFilters } from './scope.js';

// Each check-in carries a thumbnail of up to 10 KB.
const LATEST_CHECK_IN_COUNT = 10;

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

/** `buildCheckInsQuery` as the phone stores a day of its user's. A single read omits thumbnails. */
export function buildOwnDayCheckInsQuery({ scope, startAt, endAt }) {
  const select = ['taskId', 'status', 'createdAt'];
  return { ...buildCheckInsQuery({ scope, startAt, endAt }), select };
}

export function buildLatestCheckInsQuery({ scope }) {
  return { ...selectCheckIns(scope), limit: LATEST_CHECK_IN_COUNT };
}

export function buildTaskCheckInsQuery({ scope, taskId, limit }) {
  return { ...selectCheckIns(scope, [['taskId', '==', taskId]]), limit };
}

/** Who checked in to which task and when, for the uploads of a team or project since `sinceAt`. */
export function buildCheckInTimesQuery({ scope: { projectId, teamId }, sinceAt }) {
  return {
    collection: 'checkIns',
    filters: [...buildScopeFilters({ projectId, teamId }), ['uploadedAt', '>=', sinceAt]],
    select: ['taskId', 'userId', 'createdAt', 'uploadedAt'],
  };
}

import { buildScopeFilters } from './scope.js';

export const TASK_PAGE_SIZE = 50;
export const MAX_OPEN_MAJOR_ACCOUNT_COUNT = 200;

/** Like `buildScopeFilters`, for a collection that names its users in `assigneeIds`. */
export function buildTaskScopeFilters({ userId, ...teamScope }) {
  return [
    ...buildScopeFilters(teamScope),
    ...(userId ? [['assigneeIds', 'array-contains', userId]] : []),
  ];
}

function selectTasks(scope, type, filters = []) {
  return {
    collection: 'tasks',
    filters: [...buildTaskScopeFilters(scope), ['type', '==', type], ...filters],
    orderBy: [['endAt', 'desc']],
  };
}

/** Many tasks share an end time, so the cursor includes the document ID. */
function selectPage(descriptor, lastTask) {
  return {
    ...descriptor,
    orderBy: [...descriptor.orderBy, ['__name__', 'desc']],
    startAfter: lastTask && [lastTask.endAt, lastTask.id],
    limit: TASK_PAGE_SIZE,
  };
}

/** Every assigned task that ends after `startAt`, soonest first: a full cache drops the tail. */
export function buildRemainingTasksQuery({ scope, startAt }) {
  return {
    ...selectTasks(scope, 'assigned', [['endAt', '>', startAt]]),
    orderBy: [['endAt', 'asc']],
  };
}

/** Every assigned task that ended after `startAt` and by `endAt`. */
export function buildEndedTasksQuery({ scope, startAt, endAt }) {
  return selectTasks(scope, 'assigned', [
    ['endAt', '>', startAt],
    ['endAt', '<=', endAt],
  ]);
}

/** The page after `lastTask` of the assigned tasks that ended by `endAt`. */
export function buildPastTasksQuery({ scope, endAt, lastTask }) {
  return selectPage(selectTasks(scope, 'assigned', [['endAt', '<=', endAt]]), lastTask);
}

export function buildOpenMajorAccountsQuery({ scope }) {
  return {
    ...selectTasks(scope, 'major_account', [['status', '==', 'open']]),
    limit: MAX_OPEN_MAJOR_ACCOUNT_COUNT,
  };
}

/** The page after `lastTask` of all major accounts, newest first. */
export function buildMajorAccountsQuery({ scope, lastTask }) {
  return selectPage(selectTasks(scope, 'major_account'), lastTask);
}

/** The first revision of `taskId` that names `userId` and was replaced at or after `sinceAt`. */
export function buildTaskRevisionQuery({ projectId, taskId, userId, sinceAt }) {
  return {
    collection: 'taskRevisions',
    filters: [
      ['projectId', '==', projectId],
      ['taskId', '==', taskId],
      ['assigneeIds', 'array-contains', userId],
      ['replacedAt', '>=', sinceAt],
    ],
    orderBy: [['replacedAt', 'asc']],
    limit: 1,
  };
}

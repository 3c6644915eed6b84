// Attendance selects its fields, so it downloads no thumbnail or polygon.

import { buildCheckInsQuery } from './checkIns.query.js';
import { buildScopeFilters } from './scope.js';
import { buildRemainingTasksQuery, buildTaskScopeFilters } from './tasks.query.js';

const RECORD_FIELDS = ['teamId', 'userId', 'userName', 'uploadedAt'];
const SHIFT_FIELDS = ['startedAt', 'endedAt', 'expiresAt', 'workedUntilAt', 'status'];
const TASK_FIELDS = ['teamId', 'title', 'mode', 'status', 'createdAt'];
const ASSIGNMENT_FIELDS = [
  'startAt',
  'endAt',
  'assigneeIds',
  'assigneeNames',
  'assignedAtByUserId',
];

export function buildAttendanceShiftsQuery({ scope, firstDayKey, lastDayKey }) {
  return {
    collection: 'shifts',
    filters: [
      ...buildScopeFilters(scope),
      ['dayKey', '>=', firstDayKey],
      ['dayKey', '<=', lastDayKey],
    ],
    select: [...RECORD_FIELDS, ...SHIFT_FIELDS],
  };
}

export function buildAttendanceCheckInsQuery({ scope, startAt, endAt }) {
  return {
    ...buildCheckInsQuery({ scope, startAt, endAt }),
    select: [...RECORD_FIELDS, 'taskId', 'taskTitle', 'createdAt'],
  };
}

/** The assigned tasks that overlap the range from `startAt` until before `endAt`. */
export function buildAttendanceTasksQuery({ scope, startAt, endAt }) {
  const descriptor = buildRemainingTasksQuery({ scope, startAt });
  return {
    ...descriptor,
    filters: [...descriptor.filters, ['startAt', '<', endAt]],
    select: [...TASK_FIELDS, ...ASSIGNMENT_FIELDS, 'updatedAt'],
  };
}

/** The revisions that applied at some time of the range from `startAt` until before `endAt`. */
export function buildAttendanceRevisionsQuery({ scope, startAt, endAt }) {
  return {
    collection: 'taskRevisions',
    filters: [
      ...buildTaskScopeFilters(scope),
      ['type', '==', 'assigned'],
      ['replacedAt', '>', startAt],
      ['createdAt', '<', endAt],
    ],
    orderBy: [['replacedAt', 'asc']],
    select: [...TASK_FIELDS, ...ASSIGNMENT_FIELDS, 'taskId', 'replacedAt'],
  };
}

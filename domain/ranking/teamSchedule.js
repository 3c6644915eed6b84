// A team schedule summarizes a team's assigned tasks of one month in one document, so that results
// by place can count person-days without reading the tasks.

import { groupBy } from 'es-toolkit/array/groupBy';
import { range } from 'es-toolkit/math/range';

import { getDayWindow } from '../attendance/assignment.js';
import { listDays } from '../attendance/attendance.js';
import { getPeriod, getPeriodKeys, getPeriodRange } from '../period.js';
import { isMajorAccount } from '../task/task.js';
import { listTaskVersions } from '../task/taskRevision.js';
import { DAY_MS } from '../time.js';
import { getTaskSource } from './leadSource.js';

// Bounds the writes for a task with an implausibly distant end.
const MAX_DURATION_MS = 730 * DAY_MS;

function getScheduleId({ teamId, monthKey }) {
  return `${teamId}_${monthKey}`;
}

/** Returns the keys of the months that the half-open range overlaps. */
export function listMonthKeys({ startAt, endAt }, utcOffsetMinutes) {
  const monthKeys = [];
  let monthAt = startAt;
  while (monthAt < endAt) {
    const month = getPeriod('month', monthAt, utcOffsetMinutes);
    monthKeys.push(month.periodKey);
    monthAt = month.endAt;
  }
  return monthKeys;
}

/** Returns `{ startAt, endAt, assigneeIds }` for each day on which `version` has hours. */
function listWorkedDays(version, utcOffsetMinutes) {
  const { assigneeIds, sinceAt, untilAt } = version;
  const assignedAt = Math.max(sinceAt, version.createdAt);
  const { startAt } = getPeriodRange('day', version.startAt, utcOffsetMinutes);
  const endAt = Math.min(version.endAt, startAt + MAX_DURATION_MS);
  return listDays({ startAt, endAt }).flatMap((day) => {
    const dayWindow = getDayWindow({ ...version, assignedAt }, day);
    if (dayWindow === null || dayWindow.startAt >= untilAt) return [];
    return { startAt: dayWindow.startAt, endAt: day.endAt, assigneeIds };
  });
}

/** Returns the schedules that `task` is in, each with only that task. `task` can be null. */
export function listTaskSchedules(task, utcOffsetMinutes, revisions = []) {
  if (task === null || isMajorAccount(task)) return [];
  const { id, projectId, teamId, createdAt } = task;
  const workedDays = listTaskVersions([task], revisions)
    .flatMap((version) => listWorkedDays({ ...version, createdAt }, utcOffsetMinutes))
    .map((workedDay) => ({ ...getTaskSource(task), ...workedDay }));
  const getMonthKey = ({ startAt }) => getPeriodKeys(startAt, utcOffsetMinutes).month;
  return Object.entries(groupBy(workedDays, getMonthKey)).map(([monthKey, monthDays]) => ({
    id: getScheduleId({ teamId, monthKey }),
    projectId,
    teamId,
    monthKey,
    // A string, because the SDK decodes nested maps slowly.
    tasks: { [id]: JSON.stringify(monthDays) },
  }));
}

export function buildSchedules(tasks, utcOffsetMinutes, revisions = []) {
  const revisionsByTaskId = groupBy(revisions, ({ taskId }) => taskId);
  const taskSchedules = tasks.flatMap((task) =>
    listTaskSchedules(task, utcOffsetMinutes, revisionsByTaskId[task.id]),
  );
  const schedulesById = new Map();
  for (const schedule of taskSchedules) {
    if (!schedulesById.has(schedule.id)) schedulesById.set(schedule.id, schedule);
    Object.assign(schedulesById.get(schedule.id).tasks, schedule.tasks);
  }
  return [...schedulesById.values()];
}

/**
 * Returns the entries of `schedules` that have begun in `period` by `now`, each with `personDays`:
 * one key for each assignee and day.
 */
export function listWorkedTasks(schedules, { period, now, utcOffsetMinutes }) {
  const entries = schedules.flatMap((schedule) => Object.values(schedule.tasks));
  const tasks = entries.flatMap((entry) => JSON.parse(entry));
  return tasks.flatMap((task) => {
    const startAt = Math.max(task.startAt, period.startAt);
    const endAt = Math.min(task.endAt, period.endAt, now);
    if (startAt >= endAt) return [];
    const firstDayAt = getPeriodRange('day', startAt, utcOffsetMinutes).startAt;
    const personDays = range(firstDayAt, endAt, DAY_MS).flatMap((dayAt) =>
      task.assigneeIds.map((userId) => `${userId}/${dayAt}`),
    );
    return { ...task, personDays };
  });
}

// A team schedule summarizes a team's assigned tasks of one month in one document, so that results
// by place can count person-days without reading the tasks.

import { range } from 'es-toolkit/math/range';

import { getPeriod, getPeriodRange } from '../period.js';
import { isMajorAccount } from '../task/task.js';
import { DAY_MS } from '../time.js';
import { getTaskSource } from './leadSource.js';

// Bounds the writes for a task with an implausibly distant end.
const MAX_MONTH_COUNT = 24;

function getScheduleId({ teamId, monthKey }) {
  return `${teamId}_${monthKey}`;
}

/** Returns the keys of the months that the half-open range overlaps. */
export function listMonthKeys({ startAt, endAt }, utcOffsetMinutes) {
  const monthKeys = [];
  let monthAt = startAt;
  while (monthAt < endAt && monthKeys.length < MAX_MONTH_COUNT) {
    const month = getPeriod('month', monthAt, utcOffsetMinutes);
    monthKeys.push(month.periodKey);
    monthAt = month.endAt;
  }
  return monthKeys;
}

/** A finished or cancelled task stops at its last update, which can precede its start. */
function getWorkedRange({ status, startAt, endAt, updatedAt }) {
  return { startAt, endAt: status === 'open' ? endAt : Math.min(endAt, updatedAt) };
}

/** Returns the schedules that `task` is in, each with only that task. `task` can be null. */
export function listTaskSchedules(task, utcOffsetMinutes) {
  if (task === null || isMajorAccount(task)) return [];
  const { id, projectId, teamId, assigneeIds } = task;
  const workedRange = getWorkedRange(task);
  // A string, because the SDK decodes nested maps slowly.
  const entry = JSON.stringify({ ...getTaskSource(task), ...workedRange, assigneeIds });
  return listMonthKeys(workedRange, utcOffsetMinutes).map((monthKey) => ({
    id: getScheduleId({ teamId, monthKey }),
    projectId,
    teamId,
    monthKey,
    tasks: { [id]: entry },
  }));
}

export function buildSchedules(tasks, utcOffsetMinutes) {
  const schedulesById = new Map();
  for (const schedule of tasks.flatMap((task) => listTaskSchedules(task, utcOffsetMinutes))) {
    if (!schedulesById.has(schedule.id)) schedulesById.set(schedule.id, schedule);
    Object.assign(schedulesById.get(schedule.id).tasks, schedule.tasks);
  }
  return [...schedulesById.values()];
}

/**
 * Returns the tasks of `schedules` that have run in `period` by `now`, each with `personDays`: one
 * key for each assignee and day.
 */
export function listWorkedTasks(schedules, { period, now, utcOffsetMinutes }) {
  const entriesByTaskId = Object.assign({}, ...schedules.map((schedule) => schedule.tasks));
  return Object.values(entriesByTaskId).flatMap((entry) => {
    const task = JSON.parse(entry);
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

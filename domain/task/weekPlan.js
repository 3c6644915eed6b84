// Who works where in a week.

import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';

import { getPeriodRange } from '../period.js';
import { DAY_MS } from '../time.js';

export const WEEK_DAY_COUNT = 7;
export const WEEK_MS = WEEK_DAY_COUNT * DAY_MS;
// Monday to Saturday.
const WORKDAY_COUNT = 6;

/** Windows that only touch do not overlap. */
export function isOverlapping(left, right) {
  return left.startAt < right.endAt && right.startAt < left.endAt;
}

export function listDayStartTimes(weekStartAt) {
  return range(WEEK_DAY_COUNT).map((index) => weekStartAt + index * DAY_MS);
}

export function listWorkdayStartTimes(weekStartAt) {
  return listDayStartTimes(weekStartAt).slice(0, WORKDAY_COUNT);
}

/** Returns the open `tasks` that overlap any of `windows`, earliest first. */
export function listOverlappingTasks(tasks, windows) {
  return sortBy(
    tasks.filter(
      (task) => task.status === 'open' && windows.some((window) => isOverlapping(task, window)),
    ),
    ['startAt'],
  );
}

/** Returns one open task for each place that `tasks` use on the days of `windows`. */
export function listTasksOfDays(tasks, windows, utcOffsetMinutes) {
  const days = windows.map(({ startAt }) => getPeriodRange('day', startAt, utcOffsetMinutes));
  return uniqBy(listOverlappingTasks(tasks, days), ({ title }) => title);
}

export function filterByAssignee(tasks, userId) {
  return tasks.filter((task) => task.assigneeIds.includes(userId));
}

export function listAssignees({ assigneeIds, assigneeNames }) {
  return assigneeIds.map((id, index) => ({ id, displayName: assigneeNames[index] }));
}

function buildCell(memberTasks, startAt) {
  const day = { startAt, endAt: startAt + DAY_MS };
  const tasks = memberTasks.filter((task) => isOverlapping(task, day));
  const hasOverlap = tasks.some(
    (task) => task.status === 'open' && listOverlappingTasks(tasks, [task]).length > 1,
  );
  return { startAt, tasks, hasOverlap };
}

/**
 * Returns a `{ member, isFormer, cells }` for each of `members`, then for each other assignee of
 * `tasks`. A cell is one day's `{ startAt, tasks, hasOverlap }`.
 */
export function buildWeekRows({ members, tasks, weekStartAt }) {
  const plannedTasks = sortBy(
    tasks.filter((task) => task.status !== 'cancelled'),
    ['startAt'],
  );
  const people = uniqBy([...members, ...plannedTasks.flatMap(listAssignees)], ({ id }) => id);
  return people.map((member) => {
    const memberTasks = filterByAssignee(plannedTasks, member.id);
    return {
      member,
      isFormer: !members.includes(member),
      cells: listDayStartTimes(weekStartAt).map((startAt) => buildCell(memberTasks, startAt)),
    };
  });
}

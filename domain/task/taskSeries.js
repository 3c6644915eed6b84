// A series is one task per day. Its `days` are `[{ id, offsetMs }]`: each task's ID, and its
// distance from the times that the form holds.

import { sortBy } from 'es-toolkit/array/sortBy';

import { getPeriodRange } from '../period.js';
import { DAY_MS } from '../time.js';

export function shiftWindow(fields, offsetMs) {
  return { ...fields, startAt: fields.startAt + offsetMs, endAt: fields.endAt + offsetMs };
}

/** The IDs depend only on the arguments, so a repeated save addresses the same tasks. */
export function listNewDays(seriesId, dayOffsets) {
  return [...dayOffsets]
    .sort((left, right) => left - right)
    .map((dayOffset) => ({ id: `${seriesId}-${dayOffset}`, offsetMs: dayOffset * DAY_MS }));
}

/** Returns the days of `tasks`, relative to the first. */
export function listStoredDays(tasks, utcOffsetMinutes) {
  const getDayStartAt = (time) => getPeriodRange('day', time, utcOffsetMinutes).startAt;
  return tasks.map((task) => ({
    id: task.id,
    offsetMs: getDayStartAt(task.startAt) - getDayStartAt(tasks[0].startAt),
  }));
}

/** Returns `task`, then those of `tasks` in its series that start later and are still to run. */
export function listRemainingTasks(task, tasks, now) {
  if (!task.seriesId) return [task];
  const laterTasks = tasks.filter(
    ({ id, seriesId, status, startAt, endAt }) =>
      id !== task.id &&
      seriesId === task.seriesId &&
      status === 'open' &&
      startAt >= task.startAt &&
      endAt > now,
  );
  return [task, ...sortBy(laterTasks, ['startAt'])];
}

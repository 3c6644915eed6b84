// When the assignees of a task are expected to be at work.

import { getLastCheckInDueAt } from '../checkIn/checkIn.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

export const ARRIVAL_GRACE_MS = 15 * MINUTE_MS;

// Nobody works a longer window, so such a task, as from Saturday 18:00 to Sunday 17:00, names days.
const MAX_DAILY_DURATION_MS = 16 * HOUR_MS;
const DEFAULT_START_OFFSET_MS = 9 * HOUR_MS;
export const DEFAULT_DURATION_MS = 8 * HOUR_MS;

function getDefaultWindow(task, today) {
  const startAt = Math.max(task.startAt, today.startAt + DEFAULT_START_OFFSET_MS);
  return { startAt, endAt: Math.min(task.endAt, startAt + DEFAULT_DURATION_MS) };
}

/** Returns the latest started repetition of the hours from the task's start time to its end time. */
function getDailyWindow(task, durationMs, now) {
  const elapsedDayCount = Math.floor((Math.min(now, task.endAt) - task.startAt) / DAY_MS);
  const startAt = task.startAt + Math.max(0, elapsedDayCount) * DAY_MS;
  return { startAt, endAt: startAt + durationMs };
}

/**
 * Returns the `{ startAt, endAt }` that applies to `task` at `now`, or null when it has none
 * `today`. A night window can have started yesterday.
 */
function getAttendanceWindow(task, { today, now }) {
  const durationMs = (task.endAt - task.startAt) % DAY_MS;
  const isWithinToday = task.startAt >= today.startAt && task.endAt <= today.endAt;
  const hasDailyHours = durationMs > 0 && (isWithinToday || durationMs <= MAX_DAILY_DURATION_MS);
  const attendanceWindow = hasDailyHours
    ? getDailyWindow(task, durationMs, now)
    : getDefaultWindow(task, today);
  const { startAt, endAt } = attendanceWindow;
  return endAt > Math.max(startAt, today.startAt) ? attendanceWindow : null;
}

/** Returns the time from which a check-in satisfies `task` today: yesterday's can, overnight. */
export function getCheckInStartAt(task, { today, now }) {
  if (getLastCheckInDueAt(task) < today.startAt) return today.startAt - DAY_MS;
  return Math.min(today.startAt, getAttendanceWindow(task, { today, now })?.startAt ?? Infinity);
}

/** Returns the task's attendance window, or null. Nobody is expected before they were assigned. */
export function getOwnWindow(task, { today, now }) {
  const taskWindow = getAttendanceWindow(task, { today, now });
  if (taskWindow === null || task.assignedAt >= taskWindow.endAt) return null;
  return { ...taskWindow, startAt: Math.max(taskWindow.startAt, task.assignedAt) };
}

/** Returns those of one member's `checkIns` that satisfy `task` today. */
export function listWindowCheckIns(task, { checkIns, today, now }) {
  const startAt = getCheckInStartAt(task, { today, now });
  return checkIns.filter(({ taskId, createdAt }) => taskId === task.id && createdAt >= startAt);
}

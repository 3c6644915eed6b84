// When the assignees of a task are expected to be at work.

import { getLastCheckInDueAt } from '../checkIn/checkIn.js';
import { DAY_MS, HOUR_MS } from '../time.js';

// Nobody works a longer window, so such a task, as from Saturday 18:00 to Sunday 17:00, names days.
const MAX_DAILY_DURATION_MS = 16 * HOUR_MS;
const DEFAULT_START_OFFSET_MS = 9 * HOUR_MS;
const DEFAULT_DURATION_MS = 8 * HOUR_MS;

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
export function getAttendanceWindow(task, { today, now }) {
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

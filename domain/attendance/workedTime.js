// The time that a member's shifts count for.

import { sortBy } from 'es-toolkit/array/sortBy';

import { DEFAULT_DURATION_MS } from '../alert/attendanceWindow.js';
import { getShiftEndAt, isShiftActive, isShiftLeftRunning } from '../shift/shift.js';
import { HOUR_MS, MINUTE_MS, floorToMinute } from '../time.js';

// A last point after 22:00 shows that the phone kept recording, not when work ended.
const EXPIRY_MARGIN_MS = 2 * HOUR_MS - MINUTE_MS;

function getLeftRunningEnd({ startedAt, expiresAt, workedUntilAt }, taskWindows) {
  if (workedUntilAt === null) return { endAt: startedAt, endCause: 'pending' };
  if (workedUntilAt <= expiresAt - EXPIRY_MARGIN_MS) {
    return { endAt: workedUntilAt, endCause: 'lastPoint' };
  }
  const lastTaskEndAt = Math.max(...taskWindows.map(({ endAt }) => endAt));
  const [limitAt, endCause] =
    lastTaskEndAt > startedAt
      ? [lastTaskEndAt, 'taskEnd']
      : [startedAt + DEFAULT_DURATION_MS, 'workdayEnd'];
  return limitAt < workedUntilAt
    ? { endAt: limitAt, endCause }
    : { endAt: workedUntilAt, endCause: 'lastPoint' };
}

/**
 * Returns `{ shift, startAt, endAt, endCause, isLeftRunning }`. `taskWindows` are those that reach
 * into the shift's day. `endCause` is 'running' or 'stopped', or for a shift that was left running
 * 'lastPoint', 'taskEnd', 'workdayEnd', or 'pending' until the server has found its last point.
 */
export function buildWorkedSpan(shift, taskWindows, now) {
  const isLeftRunning = isShiftLeftRunning(shift, now);
  const endCause = isShiftActive(shift, now) ? 'running' : 'stopped';
  const end = isLeftRunning
    ? getLeftRunningEnd(shift, taskWindows)
    : { endAt: getShiftEndAt(shift, now), endCause };
  return {
    shift,
    startAt: floorToMinute(shift.startedAt),
    endAt: floorToMinute(end.endAt),
    endCause: end.endCause,
    isLeftRunning,
  };
}

/** Returns the minutes that at least one of `spans` covers. */
export function countWorkedMinutes(spans) {
  let durationMs = 0;
  let coveredUntilAt = -Infinity;
  for (const { startAt, endAt } of sortBy(spans, ['startAt'])) {
    durationMs += Math.max(0, endAt - Math.max(startAt, coveredUntilAt));
    coveredUntilAt = Math.max(coveredUntilAt, endAt);
  }
  return durationMs / MINUTE_MS;
}

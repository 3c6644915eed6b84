// Whether a member attended a task on one day, by the windows and grace of Needs attention.

import { compact } from 'es-toolkit/array/compact';
import { minBy } from 'es-toolkit/array/minBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqWith } from 'es-toolkit/array/uniqWith';

import { ARRIVAL_GRACE_MS, getOwnWindow, listWindowCheckIns } from '../alert/attendanceWindow.js';
import { isOverlapping } from '../task/weekPlan.js';
import { floorToMinute } from '../time.js';

/** Returns the `{ startAt, endAt }` of the hours of `task` that start on `day`, or null. */
export function getDayWindow(task, day) {
  const ownWindow = getOwnWindow(task, { today: day, now: day.endAt - 1 });
  return ownWindow?.startAt >= day.startAt && ownWindow.startAt < day.endAt ? ownWindow : null;
}

/**
 * Finishing a task after the grace ends its hours. Any other end of the version during them sets
 * `interruptedAt`, which is otherwise Infinity.
 */
function limitToVersion({ startAt, endAt }, { status, sinceAt, untilAt }) {
  if (endAt <= sinceAt || startAt >= untilAt) return null;
  const isEnded = endAt <= untilAt || (status === 'done' && untilAt > startAt + ARRIVAL_GRACE_MS);
  return isEnded
    ? { startAt, endAt: Math.min(endAt, untilAt), interruptedAt: Infinity }
    : { startAt, endAt, interruptedAt: untilAt };
}

function isSameHours(left, right) {
  return left.task.id === right.task.id && isOverlapping(left, right);
}

/**
 * An edit expects nobody in the past: hours start with it, unless the same hours had begun.
 * `modeSinceAt` is the time from which the member has had these hours in their present mode.
 */
function limitStart(taskWindow, earlierWindows) {
  const { task, startAt } = taskWindow;
  const earlierWindow = earlierWindows.findLast((other) => isSameHours(other, taskWindow));
  const hasSameMode = earlierWindow?.task.mode === task.mode;
  return {
    ...taskWindow,
    startAt: floorToMinute(Math.max(startAt, earlierWindow?.startAt ?? task.sinceAt)),
    modeSinceAt: hasSameMode ? earlierWindow.modeSinceAt : Math.max(task.sinceAt, task.assignedAt),
  };
}

/** Returns `{ task, startAt, endAt, interruptedAt }` of one member's task `versions` on `day`. */
export function listDayWindows(versions, day) {
  const taskWindows = [];
  for (const task of versions) {
    const dayWindow = getDayWindow(task, day);
    const taskWindow = dayWindow && limitToVersion(dayWindow, task);
    if (taskWindow) taskWindows.push(limitStart({ task, ...taskWindow }, taskWindows));
  }
  // Of the versions of the same hours, the first that reached their end counts, or else the last.
  return uniqWith(orderBy(taskWindows, ['interruptedAt'], ['desc']), isSameHours);
}

export function isInterrupted({ interruptedAt }) {
  return interruptedAt !== Infinity;
}

function findCheckIn({ task, endAt }, checkIns, day) {
  const latestAt = Math.max(day.endAt - 1, endAt);
  const windowCheckIns = listWindowCheckIns(task, { checkIns, today: day, now: day.endAt - 1 });
  return minBy(
    windowCheckIns.filter(({ createdAt }) => createdAt <= latestAt),
    ({ createdAt }) => createdAt,
  );
}

function findFirstSpan({ startAt, endAt }, spans) {
  // A shift covers the rest of its day until its last point is known.
  const getEndAt = (span) => (span.endCause === 'pending' ? span.shift.expiresAt : span.endAt);
  return minBy(
    spans.filter((span) => span.startAt < endAt && getEndAt(span) >= startAt),
    (span) => span.startAt,
  );
}

/** Nobody misses a check-in that was asked for within the grace before the end of its hours. */
function isCheckInDue(taskWindow, now) {
  const { task, endAt, modeSinceAt } = taskWindow;
  const hasTime = modeSinceAt + ARRIVAL_GRACE_MS < endAt;
  return task.mode === 'checkin' && hasTime && now >= endAt && !isInterrupted(taskWindow);
}

function getOutcome({ startAt, endAt }, arrivedAt, now) {
  const dueAt = startAt + ARRIVAL_GRACE_MS;
  if (arrivedAt !== null) return arrivedAt > dueAt ? 'late' : 'onTime';
  if (now < endAt) return 'expected';
  return dueAt < endAt ? 'absent' : 'excused';
}

/**
 * Returns `taskWindow` with its `outcome` ('onTime', 'late', 'absent', 'expected', or 'excused' when
 * it was shorter than the grace), `arrivedAt`, `checkIn` and `isCheckInMissed`. A check-in proves
 * attendance without a shift. Returns null for hours that were interrupted before the arrival.
 */
export function evaluateAssignment(taskWindow, { spans, checkIns, day, now }) {
  const checkIn = findCheckIn(taskWindow, checkIns, day) ?? null;
  const arrivalTimes = compact([findFirstSpan(taskWindow, spans)?.startAt, checkIn?.createdAt]);
  const arrivedAt = arrivalTimes.length > 0 ? floorToMinute(Math.min(...arrivalTimes)) : null;
  if ((arrivedAt ?? Infinity) > taskWindow.interruptedAt) return null;
  return {
    ...taskWindow,
    outcome: getOutcome(taskWindow, arrivedAt, now),
    arrivedAt,
    checkIn,
    isCheckInMissed: isCheckInDue(taskWindow, now) && checkIn === null,
  };
}

// Whether a member attended a task on one day, by the windows and grace of Needs attention.

import { minBy } from 'es-toolkit/array/minBy';

import { ARRIVAL_GRACE_MS, getOwnWindow, listWindowCheckIns } from '../alert/attendanceWindow.js';

/** Cancelling a task keeps the days that had passed, unless the whole task had: that excuses it. */
function applyClosure(ownWindow, { status, updatedAt: closedAt, endAt }) {
  if (status === 'open') return ownWindow;
  if (status === 'cancelled') {
    return ownWindow.endAt <= closedAt && closedAt < endAt ? ownWindow : null;
  }
  if (closedAt <= ownWindow.startAt) return null;
  return { ...ownWindow, endAt: Math.min(ownWindow.endAt, closedAt) };
}

/** Returns `{ task, startAt, endAt }` of those of `tasks` whose hours start on `day`. */
export function listDayWindows(tasks, day) {
  return tasks.flatMap((task) => {
    const ownWindow = getOwnWindow(task, { today: day, now: day.endAt - 1 });
    const isOnDay = ownWindow?.startAt >= day.startAt && ownWindow.startAt < day.endAt;
    const taskWindow = isOnDay ? applyClosure(ownWindow, task) : null;
    return taskWindow ? [{ task, ...taskWindow }] : [];
  });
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

function getOutcome({ startAt, endAt }, arrivedAt, now) {
  const dueAt = startAt + ARRIVAL_GRACE_MS;
  if (arrivedAt !== null) return arrivedAt > dueAt ? 'late' : 'onTime';
  if (now < endAt) return 'expected';
  return dueAt < endAt ? 'absent' : 'excused';
}

/**
 * Returns `taskWindow` with its `outcome` ('onTime', 'late', 'absent', 'expected', or 'excused' when
 * it was shorter than the grace), `arrivedAt`, `checkIn` and `isCheckInMissed`. A check-in proves
 * attendance without a shift.
 */
export function evaluateAssignment(taskWindow, { spans, checkIns, day, now }) {
  const checkIn = findCheckIn(taskWindow, checkIns, day) ?? null;
  const arrivedAt = findFirstSpan(taskWindow, spans)?.startAt ?? checkIn?.createdAt ?? null;
  const isCheckInDue = taskWindow.task.mode === 'checkin' && now >= taskWindow.endAt;
  return {
    ...taskWindow,
    outcome: getOutcome(taskWindow, arrivedAt, now),
    arrivedAt,
    checkIn,
    isCheckInMissed: isCheckInDue && checkIn === null,
  };
}

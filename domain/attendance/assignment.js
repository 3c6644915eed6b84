// Whether a member attended a task on one day, by the windows and grace of Needs attention.

import { compact } from 'es-toolkit/array/compact';
import { minBy } from 'es-toolkit/array/minBy';
import { uniqWith } from 'es-toolkit/array/uniqWith';

import { ARRIVAL_GRACE_MS, getOwnWindow, listWindowCheckIns } from '../alert/attendanceWindow.js';
import { isOverlapping } from '../task/weekPlan.js';

/** Returns the `{ startAt, endAt }` of the hours of `task` that start on `day`, or null. */
export function getDayWindow(task, day) {
  const ownWindow = getOwnWindow(task, { today: day, now: day.endAt - 1 });
  return ownWindow?.startAt >= day.startAt && ownWindow.startAt < day.endAt ? ownWindow : null;
}

/** Hours belong to the version during which they end. Finishing a task after the grace ends them. */
function limitToVersion({ startAt, endAt }, { status, sinceAt, untilAt }) {
  const isEndedByFinish = status === 'done' && untilAt > startAt + ARRIVAL_GRACE_MS;
  const versionEndAt = isEndedByFinish ? Math.min(endAt, untilAt) : endAt;
  const isInVersion = versionEndAt > sinceAt && versionEndAt <= untilAt;
  return isInVersion ? { startAt, endAt: versionEndAt } : null;
}

/** Returns `{ task, startAt, endAt }` of those of one member's task `versions` that apply to `day`. */
export function listDayWindows(versions, day) {
  const taskWindows = versions.flatMap((task) => {
    const dayWindow = getDayWindow(task, day);
    const taskWindow = dayWindow && limitToVersion(dayWindow, task);
    return taskWindow ? [{ task, ...taskWindow }] : [];
  });
  // An edit can extend hours that had ended.
  return uniqWith(
    taskWindows,
    (left, right) => left.task.id === right.task.id && isOverlapping(left, right),
  );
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
  const arrivalTimes = compact([findFirstSpan(taskWindow, spans)?.startAt, checkIn?.createdAt]);
  const arrivedAt = arrivalTimes.length > 0 ? Math.min(...arrivalTimes) : null;
  const isCheckInDue = taskWindow.task.mode === 'checkin' && now >= taskWindow.endAt;
  return {
    ...taskWindow,
    outcome: getOutcome(taskWindow, arrivedAt, now),
    arrivedAt,
    checkIn,
    isCheckInMissed: isCheckInDue && checkIn === null,
  };
}

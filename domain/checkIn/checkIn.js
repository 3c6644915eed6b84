// The conditions of a check-in. firestore.rules enforces the task's conditions too.

import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import { calculateDistanceM } from '../geo.js';
import { getPeriodRange } from '../period.js';
import { getTaskPoint } from '../task/task.js';
import { MAX_ACCURACY_M } from '../shift/trackSampling.js';
import { getUploadState } from '../queue/uploadOrder.js';
import { DAY_MS } from '../time.js';

const CLOSED_TASK_PROBLEMS = { done: 'taskFinished', cancelled: 'taskCancelled' };

/** Returns why `user` cannot check in to `task` at `checkInAt`, or null. */
export function getTaskProblem(task, user, checkInAt) {
  if (task.teamId !== user.teamId || !task.assigneeIds.includes(user.id)) return 'notAssigned';
  if (task.mode !== 'checkin') return 'notCheckInTask';
  if (task.status !== 'open') return CLOSED_TASK_PROBLEMS[task.status];
  if (checkInAt < task.startAt) return 'notStarted';
  return checkInAt > task.endAt ? 'windowEnded' : null;
}

/**
 * Returns the `distanceM` from `fix` to `task`, and the `problem` that prevents a check-in, or null.
 * A fix that is too inaccurate for a route still decides when its whole error circle is on one side
 * of the radius.
 */
export function evaluateFix(task, fix) {
  if (fix === null) return { problem: 'noFix', distanceM: null };
  if (fix.isMocked) return { problem: 'mocked', distanceM: null };
  const distanceM = Math.round(calculateDistanceM(getTaskPoint(task), fix));
  const accuracyM = fix.accuracyM ?? Infinity;
  if (accuracyM > Math.max(MAX_ACCURACY_M, Math.abs(task.radiusM - distanceM))) {
    return { problem: 'inaccurate', distanceM: null };
  }
  return { problem: distanceM > task.radiusM ? 'outsideRadius' : null, distanceM };
}

/** `locationProblem` is why the phone could not be asked for a `fix`, or null. */
export function evaluatePosition(task, { locationProblem, fix }) {
  if (locationProblem !== null) return { problem: locationProblem, distanceM: null };
  return evaluateFix(task, fix);
}

/** Evaluates the position at which a photo was taken. Walking closer does not fix its problem. */
export function evaluateCapture(task, capture) {
  const { problem, distanceM } = evaluatePosition(task, capture);
  return { problem: problem === 'outsideRadius' ? 'photoOutsideRadius' : problem, distanceM };
}

/** Returns when a task last asks for a check-in. One of several days asks daily at its start time. */
export function getLastCheckInDueAt({ startAt, endAt }) {
  return startAt + Math.floor((endAt - 1 - startAt) / DAY_MS) * DAY_MS;
}

export function getLastCheckInDayAt(task, utcOffsetMinutes) {
  return getPeriodRange('day', getLastCheckInDueAt(task), utcOffsetMinutes).startAt;
}

/** `thumbnail` is base64. The upload converts it to bytes and adds `uploadedAt`. */
export function buildCheckIn({ id, user, task, fix, distanceM, thumbnail, createdAt }) {
  return {
    id,
    projectId: user.projectId,
    teamId: user.teamId,
    userId: user.id,
    userName: user.displayName,
    taskId: task.id,
    taskTitle: task.title,
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    distanceM,
    photoPath: `checkInPhotos/${id}`,
    thumbnail,
    status: 'pending',
    createdAt,
  };
}

/** Returns the check-in of a queue `item`, with the item's `status` and `rejection`. */
export function toQueuedCheckIn(item) {
  return { ...item.payload, status: getUploadState(item), rejection: item.rejection };
}

/** Returns both lists as one, newest first. `checkIns` win over `otherCheckIns` with the same ID. */
export function mergeCheckIns(checkIns, otherCheckIns) {
  const distinctCheckIns = unionBy(checkIns, otherCheckIns, (checkIn) => checkIn.id);
  return orderBy(distinctCheckIns, ['createdAt'], ['desc']);
}

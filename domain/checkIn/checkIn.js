// The conditions of a check-in. firestore.rules enforces the task's conditions too.

import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import { calculateDistanceM } from '../geo.js';
import { getTaskPoint } from '../task/task.js';
import { MAX_ACCURACY_M } from '../shift/trackSampling.js';
import { getUploadState } from '../queue/uploadOrder.js';

const CLOSED_TASK_PROBLEMS = { done: 'taskFinished', cancelled: 'taskCancelled' };

/** Returns why `user` cannot check in to `task` at `checkInAt`, or null. */
export function getTaskProblem(task, user, checkInAt) {
  if (task.teamId !== user.teamId || !task.assigneeIds.includes(user.id)) return 'notAssigned';
  if (task.mode !== 'checkin') return 'notCheckInTask';
  if (task.status !== 'open') return CLOSED_TASK_PROBLEMS[task.status];
  if (checkInAt < task.startAt) return 'notStarted';
  return checkInAt > task.endAt ? 'windowEnded' : null;
}

/** Returns the `distanceM` from `fix` to `task`, and the `problem` that prevents a check-in, or null. */
export function evaluateFix(task, fix) {
  if (fix === null) return { problem: 'noFix', distanceM: null };
  if (fix.isMocked) return { problem: 'mocked', distanceM: null };
  if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) {
    return { problem: 'inaccurate', distanceM: null };
  }
  const distanceM = Math.round(calculateDistanceM(getTaskPoint(task), fix));
  return { problem: distanceM > task.radiusM ? 'outsideRadius' : null, distanceM };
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

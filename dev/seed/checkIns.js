// An assignee checks in at the first route point at which the app would accept it.

import { range } from 'es-toolkit/math';

import { buildCheckIn, evaluateFix, getTaskProblem } from '../../domain/checkIn/checkIn.js';
import { isMajorAccount } from '../../domain/task/task.js';
import { createCheckInPhoto } from './checkInPhoto.js';
import { createRandom } from './random.js';
import { getUser } from './staff.js';

const PHOTO_COUNT = 8;

function findArrivals(task, routes) {
  // A finished task was still open during its time window.
  const openTask = { ...task, status: 'open' };
  return routes.flatMap(({ shift, points }) => {
    const user = getUser(shift.userId);
    const fix = points.find(
      (point) =>
        getTaskProblem(openTask, user, point.recordedAt) === null &&
        evaluateFix(task, point).problem === null,
    );
    return fix ? [{ task, user, fix }] : [];
  });
}

/** Returns the `checkIns` and `checkInPhotos` documents. */
export async function buildCheckIns({ tasks, routes, workdays }) {
  const random = createRandom(3_000_017);
  const arrivals = tasks
    .filter((task) => !isMajorAccount(task))
    .flatMap((task) => findArrivals(task, routes))
    .concat(workdays.filter(({ hasCheckIn }) => hasCheckIn));
  const photos = await Promise.all(range(PHOTO_COUNT).map(() => createCheckInPhoto(random)));

  const checkIns = [];
  const checkInPhotos = [];
  for (const [index, { task, user, fix }] of arrivals.entries()) {
    const { data, thumbnail } = photos[index % PHOTO_COUNT];
    const checkIn = buildCheckIn({
      id: `${task.id}-${user.id}`,
      user,
      task,
      fix,
      distanceM: evaluateFix(task, fix).distanceM,
      thumbnail,
      createdAt: fix.recordedAt,
    });
    const { id, projectId, teamId, userId } = checkIn;
    checkIns.push({ ...checkIn, status: 'uploaded', uploadedAt: fix.recordedAt });
    checkInPhotos.push({ id, projectId, teamId, userId, data });
  }
  return { checkIns, checkInPhotos };
}

// An assignee checks in at the first route point inside the task's radius and time window.

import { calculateDistanceM } from '../../domain/geo.js';
import { createCheckInPhoto } from './checkInPhoto.js';
import { createRandom } from './random.js';

function findArrivals(task, routes) {
  const getDistanceM = (point) =>
    calculateDistanceM(point, { lat: task.pointLat, lng: task.pointLng });
  const isArrival = (point) =>
    point.recordedAt >= task.startAt &&
    point.recordedAt <= task.endAt &&
    getDistanceM(point) <= task.radiusM;

  return routes
    .filter(({ shift }) => task.assigneeIds.includes(shift.userId))
    .map(({ shift, points }) => ({ task, shift, point: points.find(isArrival) }))
    .filter(({ point }) => point !== undefined)
    .map((arrival) => ({ ...arrival, distanceM: Math.round(getDistanceM(arrival.point)) }));
}

/** Returns the `checkIns` and `checkInPhotos` documents. */
export async function buildCheckIns({ tasks, routes }) {
  const random = createRandom(3_000_017);
  const arrivals = tasks
    .filter((task) => task.mode === 'checkin')
    .flatMap((task) => findArrivals(task, routes));

  const checkIns = [];
  const checkInPhotos = [];
  for (const { task, shift, point, distanceM } of arrivals) {
    const { projectId, teamId, userId, userName } = shift;
    const id = `${task.id}-${userId}`;
    const { data, thumbnail } = await createCheckInPhoto(random);
    checkInPhotos.push({ id, projectId, teamId, userId, data });
    checkIns.push({
      id,
      projectId,
      teamId,
      userId,
      userName,
      taskId: task.id,
      taskTitle: task.title,
      lat: point.lat,
      lng: point.lng,
      accuracyM: point.accuracyM,
      distanceM,
      photoPath: `checkInPhotos/${id}`,
      thumbnail,
      status: 'uploaded',
      createdAt: point.recordedAt,
      uploadedAt: point.recordedAt,
    });
  }
  return { checkIns, checkInPhotos };
}

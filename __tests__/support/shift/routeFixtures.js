import { FieldValue } from 'firebase-admin/firestore';

import { encodeDocument } from '../../../domain/documentCodec.js';
import { buildRouteSegments, buildTrackPoint } from '../../../domain/shift/routeSegment.js';
import { buildShift } from '../../../domain/shift/shift.js';
import { buildShiftStatus } from '../../../domain/shift/shiftStatus.js';
import { HOUR_MS, SECOND_MS } from '../../../domain/time.js';
import { getDatabase } from '../../../functions/src/database.js';
import { PROJECT_CENTER, createUniqueId, saveDocument } from '../fixtures.js';
import { moveNorth } from './shiftSteps.js';

const POINT_INTERVAL_MS = 30 * SECOND_MS;

/** Saves a shift of `user`; by default an active one that started 3 hours ago. */
export function createShift(user, project, overrides = {}) {
  const shift = buildShift({
    id: createUniqueId(),
    user,
    startedAt: overrides.startedAt ?? Date.now() - 3 * HOUR_MS,
    utcOffsetMinutes: project.utcOffsetMinutes,
  });
  return saveDocument('shifts', { ...shift, ...overrides });
}

/** Returns `count` points, 30 s and `stepM` apart, that go north from `start` until `endAt`. */
export function buildWalk({
  count = 5,
  start = PROJECT_CENTER,
  stepM = 40,
  endAt = Date.now(),
  ...overrides
} = {}) {
  return Array.from({ length: count }, (_, index) => ({
    ...moveNorth(start, index * stepM),
    accuracyM: 8,
    recordedAt: endAt - (count - 1 - index) * POINT_INTERVAL_MS,
    batteryLevel: 0.64,
    isMocked: false,
    followsGap: false,
    ...overrides,
  }));
}

/** Stores up to 450 `points` of `shift` as an upload does: as track points, in segments and as its status. */
export async function savePoints(shift, points, uploadedAt = FieldValue.serverTimestamp()) {
  const database = getDatabase();
  const batch = database.batch();
  function addWrite(collection, document) {
    const reference = database.collection(collection).doc(document.id);
    batch.set(reference, encodeDocument({ ...document, uploadedAt }), { merge: true });
  }
  for (const point of points) addWrite('trackPoints', buildTrackPoint(shift, point));
  for (const segment of buildRouteSegments(shift, points)) {
    addWrite('routeSegments', { ...segment, points: FieldValue.arrayUnion(...segment.points) });
  }
  if (points.length > 0) addWrite('shiftStatuses', buildShiftStatus(shift, points));
  await batch.commit();
}

/** Saves an active shift of `user` with the points of `buildWalk(walkOptions)`, and returns it. */
export async function createRoute(user, project, walkOptions) {
  const shift = await createShift(user, project);
  await savePoints(shift, buildWalk(walkOptions));
  return shift;
}

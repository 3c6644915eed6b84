// Keeps the seeded members who are on shift walking, with the writes that their phones would make.

import { FieldValue } from 'firebase-admin/firestore';

import { encodeDocument } from '../../domain/documentCodec.js';
import { buildRouteSegments, buildTrackPoint } from '../../domain/shift/routeSegment.js';
import { buildShiftStatus } from '../../domain/shift/shiftStatus.js';
import { SECOND_MS } from '../../domain/time.js';
import { getDatabase } from '../../functions/src/database.js';

const UPLOAD_INTERVAL_MS = 20 * SECOND_MS;

function uploadNextPoints(routes) {
  const database = getDatabase();
  const batch = database.batch();
  const nowMs = Date.now();
  const uploadedAt = FieldValue.serverTimestamp();

  for (const { shift, isLive, createNextPoint } of routes) {
    if (!isLive || nowMs > shift.expiresAt) continue;
    const point = createNextPoint(nowMs);
    const trackPoint = buildTrackPoint(shift, point);
    const [segment] = buildRouteSegments(shift, [point]);
    batch.set(
      database.doc(`trackPoints/${trackPoint.id}`),
      encodeDocument({ ...trackPoint, uploadedAt }),
    );
    batch.set(
      database.doc(`routeSegments/${segment.id}`),
      encodeDocument({ ...segment, points: FieldValue.arrayUnion(...segment.points), uploadedAt }),
      { merge: true },
    );
    batch.set(
      database.doc(`shiftStatuses/${shift.id}`),
      encodeDocument({ ...buildShiftStatus(shift, [point]), uploadedAt }),
      { merge: true },
    );
  }
  return batch.commit();
}

export function startLiveRoutes(routes) {
  const timer = setInterval(() => {
    uploadNextPoints(routes).catch((error) => {
      console.error(`Uploading the seeded members' track points failed: ${error.message}`);
    });
  }, UPLOAD_INTERVAL_MS);
  return { stop: () => clearInterval(timer) };
}

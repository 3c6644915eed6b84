// The track points received for one project day, and the upload time up to which they are complete.

import { getPeriodKeys, getPeriodRange } from '../../../domain/period.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { decodeRouteSegment } from '../../../domain/shift/routeSegment.js';
import { SECOND_MS } from '../../../domain/time.js';
import { MAX_TRACKING_CLOCK_SKEW_MS } from '../../../domain/shift/trackSampling.js';

// `uploadedAt` is the time of the request, so concurrent batches can commit in the other order.
const CURSOR_OVERLAP_MS = 5 * SECOND_MS;

export function createDayRoutes({ clock, utcOffsetMinutes }) {
  const { startAt, endAt } = getPeriodRange('day', clock.now(), utcOffsetMinutes);
  const pointMapsByUserId = new Map();
  let newestUploadedAt = startAt - MAX_TRACKING_CLOCK_SKEW_MS;

  function containsTime(timestampMs) {
    return timestampMs >= startAt && timestampMs < endAt;
  }

  function buildUserRoute(userId) {
    return buildRoute([...pointMapsByUserId.get(userId).values()], clock.now());
  }

  /** Returns the routes of the users for whom `documents` held a new point, by user ID. */
  function addDocuments(documents, listPoints) {
    const changedUserIds = new Set();
    for (const document of documents) {
      const { userId, uploadedAt } = document;
      newestUploadedAt = Math.max(newestUploadedAt, uploadedAt);
      if (!pointMapsByUserId.has(userId)) pointMapsByUserId.set(userId, new Map());
      const pointsByTime = pointMapsByUserId.get(userId);
      const previousCount = pointsByTime.size;
      for (const point of listPoints(document)) {
        if (containsTime(point.recordedAt)) pointsByTime.set(point.recordedAt, point);
      }
      if (pointsByTime.size > previousCount) changedUserIds.add(userId);
    }
    return Object.fromEntries(
      [...changedUserIds].map((userId) => [userId, buildUserRoute(userId)]),
    );
  }

  return {
    dayKey: getPeriodKeys(startAt, utcOffsetMinutes).day,
    containsTime,
    /** Returns the `uploadedAt` from which the next read must start to miss no point. */
    getCursor: () => newestUploadedAt - CURSOR_OVERLAP_MS,
    addSegments: (segments) => addDocuments(segments, decodeRouteSegment),
    addPoints: (points) => addDocuments(points, (point) => [point]),
  };
}

// The track points received for one project day, and the upload time up to which they are complete.

import { groupBy } from 'es-toolkit/array/groupBy';
import { delay } from 'es-toolkit/promise/delay';

import { getPeriodKeys, getPeriodRange } from '../../../domain/period.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { decodeRouteSegment } from '../../../domain/shift/routeSegment.js';
import { listStatusPoints } from '../../../domain/shift/shiftStatus.js';
import { createUploadCursor } from './uploadCursor.js';

// A longer step on the interface thread would delay touches.
const MAX_STEP_MS = 30;

export function createDayRoutes({ clock, utcOffsetMinutes }) {
  const { startAt, endAt } = getPeriodRange('day', clock.now(), utcOffsetMinutes);
  const pointMapsByUserId = new Map();
  let routesByUserId = {};
  const cursor = createUploadCursor(startAt);

  function containsTime(timestampMs) {
    return timestampMs >= startAt && timestampMs < endAt;
  }

  function buildUserRoute(userId) {
    return buildRoute([...pointMapsByUserId.get(userId).values()], clock.now());
  }

  /** Rebuilds the routes of the users for whom `documents` hold a new point. */
  function addDocuments(documents, listPoints) {
    const changedUserIds = new Set();
    for (const document of documents) {
      const { userId } = document;
      if (!pointMapsByUserId.has(userId)) pointMapsByUserId.set(userId, new Map());
      const pointsByTime = pointMapsByUserId.get(userId);
      const previousCount = pointsByTime.size;
      for (const point of listPoints(document)) {
        if (containsTime(point.recordedAt)) pointsByTime.set(point.recordedAt, point);
      }
      if (pointsByTime.size > previousCount) changedUserIds.add(userId);
    }
    if (changedUserIds.size === 0) return;
    const entries = [...changedUserIds].map((userId) => [userId, buildUserRoute(userId)]);
    routesByUserId = { ...routesByUserId, ...Object.fromEntries(entries) };
  }

  /** Adds one member at a time, and lets other work run in between. */
  async function addSegments(segments) {
    let stepStartMs = performance.now();
    for (const userSegments of Object.values(groupBy(segments, ({ userId }) => userId))) {
      if (performance.now() - stepStartMs > MAX_STEP_MS) {
        await delay(0);
        stepStartMs = performance.now();
      }
      addDocuments(userSegments, decodeRouteSegment);
    }
    cursor.advance(segments);
  }

  return {
    dayKey: getPeriodKeys(startAt, utcOffsetMinutes).day,
    startAt,
    containsTime,
    getCursor: cursor.get,
    getRoutesByUserId: () => routesByUserId,
    addSegments,
    addPoints(points) {
      addDocuments(points, (point) => [point]);
      cursor.advance(points);
    },
    /** A status is ahead of its points, so it does not advance the cursor. */
    addStatuses: (statuses) => addDocuments(statuses, listStatusPoints),
  };
}

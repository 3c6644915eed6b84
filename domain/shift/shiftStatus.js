// A shift's status is its newest point in one small document, which Home reads in place of routes.

import { MINUTE_MS } from '../time.js';
import { buildRoute } from './route.js';
import { decodePoint, encodePoint } from './routeSegment.js';
import { buildShift } from './shift.js';

// A member who leaves their task is seen outside it by the time that this is an alert.
const STATUS_INTERVAL_MS = 5 * MINUTE_MS;
// During a backlog, the status is the only source of the member's position.
const BACKLOG_STATUS_INTERVAL_MS = MINUTE_MS;
const LOW_BATTERY_LEVEL = 0.2;

export function isBatteryLow({ batteryLevel = null }) {
  return batteryLevel !== null && batteryLevel <= LOW_BATTERY_LEVEL;
}

/**
 * Returns the status of `shift` after its `points`, without `uploadedAt`. It is merged into the
 * stored one, so `lastMockedAt` is absent unless one of `points` is mocked.
 */
export function buildShiftStatus(shift, points, { hasBacklog = false } = {}) {
  const lastMockedPoint = points.findLast((point) => point.isMocked);
  return {
    id: shift.id,
    projectId: shift.projectId,
    teamId: shift.teamId,
    userId: shift.userId,
    dayKey: shift.dayKey,
    lastPoint: encodePoint(points.at(-1), 0),
    hasBacklog,
    ...(lastMockedPoint && { lastMockedAt: lastMockedPoint.recordedAt }),
  };
}

/** Returns the last point of `status` as a list, which is empty when the point is malformed. */
export function listStatusPoints(status) {
  const point = decodePoint(status.lastPoint, { shiftId: status.id, hourStartAt: 0 });
  return point === null ? [] : [point];
}

/** Returns true when `status` must replace `writtenStatus`, the last one written for its shift. */
export function isStatusDue(status, writtenStatus) {
  if (!writtenStatus || (writtenStatus.hasBacklog && !status.hasBacklog)) return true;
  const [[point], [writtenPoint]] = [status, writtenStatus].map(listStatusPoints);
  if (!point || !writtenPoint) return true;
  const intervalMs = status.hasBacklog ? BACKLOG_STATUS_INTERVAL_MS : STATUS_INTERVAL_MS;
  return (
    // A corrected clock can move the points back.
    Math.abs(point.recordedAt - writtenPoint.recordedAt) >= intervalMs ||
    isBatteryLow(point) !== isBatteryLow(writtenPoint) ||
    ('lastMockedAt' in status && status.lastMockedAt !== writtenStatus.lastMockedAt)
  );
}

/**
 * Returns the end of a member's route, as far as alerts need it, from the `statuses` of their
 * shifts today and any `recentPoints`. `mockedTimes` has the latest time of each shift.
 */
export function buildStatusRoute({ statuses, recentPoints = [] }, now) {
  const route = buildRoute([...recentPoints, ...statuses.flatMap(listStatusPoints)], now);
  const mockedTimes = statuses
    .flatMap((status) => status.lastMockedAt ?? [])
    .sort((left, right) => left - right);
  return { ...route, mockedTimes, hasMockedPoints: mockedTimes.length > 0 };
}

/** Returns the shifts whose start is still in a phone's queue, as far as `statuses` describe them. */
export function listQueuedShifts(statuses, utcOffsetMinutes) {
  return statuses
    .filter((status) => 'shiftStartedAt' in status)
    .map(({ id, projectId, teamId, userId, shiftStartedAt: startedAt }) => {
      const user = { id: userId, projectId, teamId, displayName: '' };
      return buildShift({ id, user, startedAt, utcOffsetMinutes });
    });
}

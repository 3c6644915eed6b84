// The stops, events and positions over time of a `buildRoute` result.

import { sortBy } from 'es-toolkit/array/sortBy';
import sortedLastIndexBy from 'es-toolkit/compat/sortedLastIndexBy';

import { calculateDistanceM } from '../geo.js';
import { ROUTE_RETENTION_DAYS } from '../shift/retention.js';
import { splitSequence } from '../shift/routeOutliers.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

const MIN_STOP_DURATION_MS = 5 * MINUTE_MS;
const STOP_RADIUS_M = 20;

/** Returns the start of the oldest day of which no point has been purged. */
export function getOldestReplayDayAt(todayStartAt) {
  return todayStartAt - (ROUTE_RETENTION_DAYS - 1) * DAY_MS;
}

function interpolatePoint(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Groups consecutive `points` that stay near their running mean. */
function clusterPoints(points) {
  const clusters = [];
  let pointCount = 0;
  for (const point of points) {
    const cluster = clusters.at(-1);
    if (cluster && calculateDistanceM(cluster.point, point) <= STOP_RADIUS_M + point.accuracyM) {
      pointCount += 1;
      cluster.point = interpolatePoint(cluster.point, point, 1 / pointCount);
      cluster.durationMs = point.recordedAt - cluster.startAt;
    } else {
      pointCount = 1;
      clusters.push({ point, startAt: point.recordedAt, durationMs: 0 });
    }
  }
  return clusters;
}

/** Returns `{ point, startAt, durationMs }` for each stop. Unrecorded time is never part of one. */
export function listStops({ points, gaps }) {
  const gapEndPoints = new Set(gaps.map((gap) => gap.to));
  const isBoundary = (previous, point) =>
    gapEndPoints.has(point) || point.shiftId !== previous.shiftId;
  return splitSequence(points, isBoundary)
    .flatMap(clusterPoints)
    .filter(({ durationMs }) => durationMs >= MIN_STOP_DURATION_MS);
}

function findLastIndexAt(items, timeField, timestampMs) {
  return sortedLastIndexBy(items, { [timeField]: timestampMs }, (item) => item[timeField]) - 1;
}

/**
 * Returns the `point` and the `activity` ('moving', 'stop', 'gap', 'offShift' or 'end') at
 * `timestampMs`, which is not before the first point. It reads O(log n) of the route's points.
 */
export function getReplayFrame({ route: { points, gaps }, stops }, timestampMs) {
  const index = findLastIndexAt(points, 'recordedAt', timestampMs);
  const from = points[index];
  const to = points[index + 1];
  if (to === undefined) return { point: from, activity: 'end' };
  if (to.shiftId !== from.shiftId) return { point: from, activity: 'offShift' };
  if (gaps.some((gap) => gap.from === from)) return { point: from, activity: 'gap' };

  const stop = stops[findLastIndexAt(stops, 'startAt', timestampMs)];
  if (stop && timestampMs < stop.startAt + stop.durationMs) {
    return { point: stop.point, activity: 'stop' };
  }
  const fraction = (timestampMs - from.recordedAt) / (to.recordedAt - from.recordedAt);
  return { point: interpolatePoint(from, to, fraction), activity: 'moving' };
}

function buildPointEvent(type, point, fields) {
  return { id: `${type}/${point.recordedAt}`, type, startAt: point.recordedAt, point, ...fields };
}

function listShiftEvents(points) {
  return splitSequence(points, (previous, point) => point.shiftId !== previous.shiftId).flatMap(
    (shiftPoints) => [
      buildPointEvent('start', shiftPoints[0]),
      buildPointEvent('end', shiftPoints.at(-1)),
    ],
  );
}

function buildLeadEvent(lead) {
  const point = lead.sourceLat === null ? null : { lat: lead.sourceLat, lng: lead.sourceLng };
  return { id: lead.id, type: 'lead', startAt: lead.createdAt, point, lead };
}

function buildCheckInEvent(checkIn) {
  return { id: checkIn.id, type: 'checkIn', startAt: checkIn.createdAt, point: checkIn, checkIn };
}

/** Returns `{ id, type, startAt, point }` in time order. A lead added off shift has no `point`. */
export function listReplayEvents({ route, stops, leads, checkIns }) {
  const events = [
    ...listShiftEvents(route.points),
    ...stops.map((stop) => ({ ...stop, id: `stop/${stop.startAt}`, type: 'stop' })),
    ...route.gaps.map(({ from, durationMs }) => buildPointEvent('gap', from, { durationMs })),
    ...leads.map(buildLeadEvent),
    ...checkIns.map(buildCheckInEvent),
  ];
  return sortBy(events, ['startAt']);
}

// The stops, events and positions over time of a `buildRoute` result.

import { sortBy } from 'es-toolkit/array/sortBy';
import sortedLastIndexBy from 'es-toolkit/compat/sortedLastIndexBy';

import { ROUTE_RETENTION_DAYS } from '../shift/retention.js';
import { splitSequence } from '../shift/routeOutliers.js';
import { findStops } from '../shift/routeStops.js';
import { DAY_MS } from '../time.js';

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

/** Returns `{ point, startAt, durationMs }` for each stop. Unrecorded time is never part of one. */
export function listStops({ points, gaps }) {
  const gapEndPoints = new Set(gaps.map((gap) => gap.to));
  const isBoundary = (previous, point) =>
    gapEndPoints.has(point) || point.shiftId !== previous.shiftId;
  return splitSequence(points, isBoundary).flatMap((recordedPoints) =>
    findStops(recordedPoints).map(({ point, firstIndex, lastIndex }) => {
      const startAt = recordedPoints[firstIndex].recordedAt;
      return { point, startAt, durationMs: recordedPoints[lastIndex].recordedAt - startAt };
    }),
  );
}

function findLastIndexAt(items, timeField, timestampMs) {
  return sortedLastIndexBy(items, { [timeField]: timestampMs }, (item) => item[timeField]) - 1;
}

function isInEdgeGap({ from, to, startAt, durationMs }, timestampMs) {
  if (timestampMs < startAt) return false;
  if (to === null) return timestampMs <= startAt + durationMs;
  return from === null && timestampMs < startAt + durationMs;
}

/**
 * Returns the `point` and the `activity` ('start', 'moving', 'stop', 'gap', 'offShift' or 'end') at
 * `timestampMs`, which is not before the first span. It reads O(log n) of the route's points, of
 * which there must be one.
 */
export function getReplayFrame({ route: { points, gaps, spans }, stops }, timestampMs) {
  const span = spans[findLastIndexAt(spans, 'startAt', timestampMs)];
  const index = findLastIndexAt(points, 'recordedAt', timestampMs);
  const from = points[index];
  const to = points[index + 1];
  const hasStarted = from?.shiftId === span.shiftId;
  const point = hasStarted ? from : (span.firstPoint ?? from ?? to);

  if (timestampMs > span.endAt) return { point, activity: 'offShift' };
  if (gaps.some((gap) => isInEdgeGap(gap, timestampMs))) return { point, activity: 'gap' };
  if (!hasStarted) return { point, activity: 'start' };
  if (to?.shiftId !== from.shiftId) return { point, activity: 'end' };
  if (gaps.some((gap) => gap.from === from)) return { point, activity: 'gap' };

  const stop = stops[findLastIndexAt(stops, 'startAt', timestampMs)];
  if (stop && timestampMs < stop.startAt + stop.durationMs) {
    return { point: stop.point, activity: 'stop' };
  }
  const fraction = (timestampMs - from.recordedAt) / (to.recordedAt - from.recordedAt);
  return { point: interpolatePoint(from, to, fraction), activity: 'moving' };
}

function listSpanEvents({ shiftId, startAt, endAt, firstPoint, lastPoint, isEnded }, shifts) {
  const shift = shifts.find(({ id }) => id === shiftId);
  const events = [{ id: `start/${shiftId}`, type: 'start', startAt, point: firstPoint, shift }];
  const endEvent = { id: `end/${shiftId}`, point: lastPoint };
  if (isEnded) events.push({ ...endEvent, type: 'end', startAt: endAt });
  else if (lastPoint) events.push({ ...endEvent, type: 'latest', startAt: lastPoint.recordedAt });
  return events;
}

function buildGapEvent({ from, to, startAt, durationMs }) {
  return { id: `gap/${startAt}`, type: 'gap', startAt, durationMs, point: from ?? to };
}

function buildLeadEvent(lead) {
  const point = lead.sourceLat === null ? null : { lat: lead.sourceLat, lng: lead.sourceLng };
  return { id: lead.id, type: 'lead', startAt: lead.createdAt, point, lead };
}

function buildCheckInEvent(checkIn) {
  return { id: checkIn.id, type: 'checkIn', startAt: checkIn.createdAt, point: checkIn, checkIn };
}

/** Returns `{ id, type, startAt, point }` in time order. An unknown `point` is null. */
export function listReplayEvents({ route, stops, leads, checkIns, shifts = [] }) {
  const events = [
    ...route.spans.flatMap((span) => listSpanEvents(span, shifts)),
    ...stops.map((stop) => ({ ...stop, id: `stop/${stop.startAt}`, type: 'stop' })),
    ...route.gaps.map(buildGapEvent),
    ...leads.map(buildLeadEvent),
    ...checkIns.map(buildCheckInEvent),
  ];
  return sortBy(events, ['startAt']);
}

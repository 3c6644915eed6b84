// A route segment holds one hour of a shift's track points as compact strings, so the Live map
// reads a few documents per member in place of one per point.

import { groupBy } from 'es-toolkit/array/groupBy';

import { HOUR_MS } from '../time.js';

const RADIX = 36;
// One unit is about 0.1 m.
const COORDINATE_SCALE = 1e6;
const UNKNOWN_BATTERY_PERCENT = -1;
const FIELD_COUNT = 7;

export function getTrackPointId({ shiftId, recordedAt }) {
  return `${shiftId}_${recordedAt}`;
}

export function encodePoint(point, hourStartAt) {
  return [
    point.recordedAt - hourStartAt,
    point.lat * COORDINATE_SCALE,
    point.lng * COORDINATE_SCALE,
    point.accuracyM,
    point.batteryLevel === null ? UNKNOWN_BATTERY_PERCENT : point.batteryLevel * 100,
    Number(point.isMocked),
    Number(point.followsGap),
  ]
    .map((value) => Math.round(value).toString(RADIX))
    .join(',');
}

/** Returns null for a malformed `encodedPoint`: rules cannot validate the elements of a list. */
export function decodePoint(encodedPoint, { shiftId, hourStartAt }) {
  const values = String(encodedPoint)
    .split(',')
    .map((value) => parseInt(value, RADIX));
  if (values.length !== FIELD_COUNT || values.some(Number.isNaN)) return null;

  const [offsetMs, scaledLat, scaledLng, accuracyM, batteryPercent, isMocked, followsGap] = values;
  const lat = scaledLat / COORDINATE_SCALE;
  const lng = scaledLng / COORDINATE_SCALE;
  if (offsetMs < 0 || Math.abs(lat) > 90 || Math.abs(lng) > 180) return null;
  return {
    shiftId,
    lat,
    lng,
    accuracyM,
    recordedAt: hourStartAt + offsetMs,
    batteryLevel: batteryPercent === UNKNOWN_BATTERY_PERCENT ? null : batteryPercent / 100,
    isMocked: isMocked === 1,
    followsGap: followsGap === 1,
  };
}

/** Groups the `points` of `shift` into one segment per hour, without `uploadedAt`. */
export function buildRouteSegments(shift, points) {
  const pointsByHour = groupBy(points, (point) => Math.floor(point.recordedAt / HOUR_MS));
  return Object.entries(pointsByHour).map(([hour, hourPoints]) => {
    const hourStartAt = Number(hour) * HOUR_MS;
    return {
      id: `${shift.id}_${hour}`,
      projectId: shift.projectId,
      teamId: shift.teamId,
      userId: shift.userId,
      shiftId: shift.id,
      dayKey: shift.dayKey,
      hourStartAt,
      points: hourPoints.map((point) => encodePoint(point, hourStartAt)),
    };
  });
}

export function decodeRouteSegment(segment) {
  return segment.points
    .map((encodedPoint) => decodePoint(encodedPoint, segment))
    .filter((point) => point !== null && point.recordedAt < segment.hourStartAt + HOUR_MS);
}

/** Returns the `trackPoints` document of `point`, without `uploadedAt`. */
export function buildTrackPoint(shift, point) {
  return {
    ...point,
    id: getTrackPointId({ shiftId: shift.id, recordedAt: point.recordedAt }),
    projectId: shift.projectId,
    teamId: shift.teamId,
    userId: shift.userId,
    shiftId: shift.id,
    uploaded: true,
  };
}

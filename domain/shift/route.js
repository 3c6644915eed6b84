// Turns one person's track points into the route that is drawn and measured.

import { windowed } from 'es-toolkit/array/windowed';
import { sumBy } from 'es-toolkit/math/sumBy';

import { calculateDistanceM } from '../geo.js';
import { extractTracks, splitSequence } from './routeOutliers.js';
import { collapseStops } from './routeStops.js';
import { GAP_THRESHOLD_MS, MAX_TRACKING_CLOCK_SKEW_MS } from './trackSampling.js';

// Below the 25 m sampling distance, so each accurate point of a walk is a vertex.
const MIN_STEP_M = 20;
// In multiples of the accuracy. Sideways error lengthens a shorter step, and a longer one cuts corners.
const MEASURED_STEP_FACTOR = 2;

function orderPoints(points, now) {
  return points
    .filter((point) => point.recordedAt <= now + MAX_TRACKING_CLOCK_SKEW_MS)
    .sort((left, right) => left.recordedAt - right.recordedAt)
    .filter((point, index, all) => index === 0 || point.recordedAt !== all[index - 1].recordedAt);
}

function isInterruption(previous, point) {
  return (
    point.shiftId !== previous.shiftId ||
    point.followsGap ||
    point.recordedAt - previous.recordedAt > GAP_THRESHOLD_MS
  );
}

/** A recording is a part of one shift without a gap. */
function buildRecording(points) {
  return {
    shiftId: points[0].shiftId,
    startAt: points[0].recordedAt,
    endAt: points.at(-1).recordedAt,
    tracks: extractTracks(points),
  };
}

function listGaps(recordings) {
  return windowed(recordings, 2)
    .filter(([before, after]) => before.shiftId === after.shiftId)
    .map(([before, after]) => ({
      from: before.tracks.at(-1).at(-1),
      to: after.tracks[0][0],
      startAt: before.endAt,
      durationMs: after.startAt - before.endAt,
    }));
}

function listSpans(recordings) {
  const isNewShift = (previous, recording) => recording.shiftId !== previous.shiftId;
  return splitSequence(recordings, isNewShift).map((shiftRecordings) => ({
    shiftId: shiftRecordings[0].shiftId,
    startAt: shiftRecordings[0].startAt,
    endAt: shiftRecordings.at(-1).endAt,
    firstPoint: shiftRecordings[0].tracks[0][0],
    lastPoint: shiftRecordings.at(-1).tracks.at(-1).at(-1),
    isEnded: false,
  }));
}

function isStepToward(from, point, to) {
  return (
    calculateDistanceM(from, point) >= MIN_STEP_M &&
    calculateDistanceM(point, to) < calculateDistanceM(from, to)
  );
}

/** Movement counts once it exceeds the combined error of its two fixes. */
function removeDrift(track) {
  const vertices = [track[0]];
  for (let index = 1; index < track.length; index += 1) {
    const vertex = vertices[vertices.length - 1];
    const previous = track[index - 1];
    const point = track[index];
    const driftRadiusM = Math.max(MIN_STEP_M, vertex.accuracyM + point.accuracyM);
    if (calculateDistanceM(vertex, point) <= driftRadiusM) continue;
    // The previous point looked like drift, but was the start of this movement.
    if (previous !== vertex && isStepToward(vertex, previous, point)) vertices.push(previous);
    vertices.push(point);
  }
  return vertices;
}

function measureLegM(leg) {
  let lengthM = 0;
  let stepStart = leg[0];
  for (const point of leg) {
    const stepM = calculateDistanceM(stepStart, point);
    if (stepM < MEASURED_STEP_FACTOR * point.accuracyM) continue;
    lengthM += stepM;
    stepStart = point;
  }
  return lengthM + calculateDistanceM(stepStart, leg.at(-1));
}

/**
 * Returns the route of `trackPoints`, which can be unordered and repeated:
 * - `points`: the points in time order, without outliers.
 * - `legs`: the lines to draw, without drift. A stop is one point.
 * - `gaps`: `{ from, to, startAt, durationMs }` for each interruption between points of a shift.
 * - `spans`: `{ shiftId, startAt, endAt, firstPoint, lastPoint, isEnded }` for each shift's points.
 *   `applyShifts` extends `gaps` and `spans` to the times of the shifts.
 * - `distanceM`: the length of the legs.
 * - `lastPoint`: the newest point, at the last plausible position, or null.
 * - `hasMockedPoints`: whether the phone reported any point as mocked, and `mockedTimes`: when.
 */
export function buildRoute(trackPoints, now) {
  const orderedPoints = orderPoints(trackPoints, now);
  const recordings = splitSequence(orderedPoints, isInterruption).map(buildRecording);
  const tracks = recordings.flatMap((recording) => recording.tracks);
  const points = [].concat(...tracks);
  const legs = tracks.map((track) => removeDrift(collapseStops(track)));
  const position = points.at(-1);
  const mockedTimes = orderedPoints
    .filter((point) => point.isMocked)
    .map((point) => point.recordedAt);

  return {
    points,
    legs,
    gaps: listGaps(recordings),
    spans: listSpans(recordings),
    distanceM: sumBy(legs, measureLegM),
    lastPoint: position ? { ...orderedPoints.at(-1), lat: position.lat, lng: position.lng } : null,
    hasMockedPoints: mockedTimes.length > 0,
    mockedTimes,
  };
}

// Finds where a person stood still. A stop is recognized within a narrow radius, and then lasts
// while the points stay within a wide one, because GPS error wanders for minutes at a time.

import { calculateDistanceM } from '../geo.js';
import { MINUTE_MS } from '../time.js';

const MIN_STOP_DURATION_MS = 5 * MINUTE_MS;
const STOP_RADIUS_M = 20;
// `accuracyM` is the 68% radius, so this is 6 standard deviations: a day of noise stays inside.
const MAX_ERROR_FACTOR = 4;

/** Returns a mean position in which accurate points weigh more. */
function createMeanPoint(firstPoint) {
  const point = { lat: 0, lng: 0 };
  let totalWeight = 0;

  function add({ lat, lng, accuracyM }) {
    const weight = 1 / Math.max(1, accuracyM) ** 2;
    totalWeight += weight;
    point.lat += (lat - point.lat) * (weight / totalWeight);
    point.lng += (lng - point.lng) * (weight / totalWeight);
  }

  add(firstPoint);
  return { point, add };
}

function getNearRadiusM(point) {
  return STOP_RADIUS_M + point.accuracyM;
}

/** Returns true when `point` is a step between `center` and the `outerPoint` beyond the stop. */
function isOnApproach(center, point, outerPoint) {
  const distanceM = calculateDistanceM(center, point);
  return (
    distanceM > getNearRadiusM(point) ||
    (distanceM >= STOP_RADIUS_M && distanceM < calculateDistanceM(center, outerPoint))
  );
}

/**
 * Returns the index at which the stop around `mean` ends, going from `fromIndex` toward
 * `limitIndex`. One stray point does not end it.
 */
function findStopEdge(points, mean, fromIndex, limitIndex) {
  const step = Math.sign(limitIndex - fromIndex);
  let edgeIndex = fromIndex;
  for (let index = fromIndex; index !== limitIndex && Math.abs(index - edgeIndex) < 2;) {
    index += step;
    const point = points[index];
    const distanceM = calculateDistanceM(mean.point, point);
    const isNear = distanceM <= getNearRadiusM(point);
    if (isNear) mean.add(point);
    if (isNear || distanceM <= MAX_ERROR_FACTOR * point.accuracyM) edgeIndex = index;
  }
  if (edgeIndex === limitIndex) return edgeIndex;

  while (
    edgeIndex !== fromIndex &&
    isOnApproach(mean.point, points[edgeIndex], points[edgeIndex + step])
  ) {
    edgeIndex -= step;
  }
  return edgeIndex;
}

/** Returns `{ point, firstIndex, lastIndex }` for each stop in the uninterrupted `points`. */
export function findStops(points) {
  const stops = [];
  let startIndex = 0;
  let mean = null;
  for (let index = 0; index < points.length; index += 1) {
    if (
      mean !== null &&
      calculateDistanceM(mean.point, points[index]) <= getNearRadiusM(points[index])
    ) {
      mean.add(points[index]);
    } else {
      mean = createMeanPoint(points[index]);
      startIndex = index;
    }
    if (points[index].recordedAt - points[startIndex].recordedAt < MIN_STOP_DURATION_MS) continue;

    const lastIndex = findStopEdge(points, mean, index, points.length - 1);
    const firstFreeIndex = (stops.at(-1)?.lastIndex ?? -1) + 1;
    const firstIndex = findStopEdge(points, mean, startIndex, firstFreeIndex);
    stops.push({ point: mean.point, firstIndex, lastIndex });
    index = lastIndex;
    mean = null;
  }
  return stops;
}

/** Returns `points` with those of each stop replaced by one at its center. */
export function collapseStops(points) {
  const parts = [];
  let nextIndex = 0;
  for (const { point, firstIndex, lastIndex } of findStops(points)) {
    parts.push(points.slice(nextIndex, firstIndex), [{ ...points[firstIndex], ...point }]);
    nextIndex = lastIndex + 1;
  }
  return [].concat(...parts, points.slice(nextIndex));
}

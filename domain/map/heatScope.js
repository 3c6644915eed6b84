// The days that the heat layer covers, and the part of it that the camera shows.

import { median } from 'es-toolkit/math/median';

import { calculateDistanceM } from '../geo.js';
import { SEARCH_RADIUS_M } from '../spot/spotRadii.js';
import { DAY_MS } from '../time.js';

export const HEAT_DAY_COUNTS = [1, 7, 30, 90];
export const DEFAULT_HEAT_DAY_COUNT = 30;

// In multiples of the median distance from the center.
const MAX_DISTANCE_FACTOR = 4;

/** Returns the half-open range of the `dayCount` days that end with `today`. */
export function getHeatRange(today, dayCount) {
  return { startAt: today.endAt - dayCount * DAY_MS, endAt: today.endAt };
}

/** Returns `points` without the few remote ones, which would shrink the others to a dot. */
export function listCentralPoints(points) {
  const center = {
    lat: median(points.map(({ lat }) => lat)),
    lng: median(points.map(({ lng }) => lng)),
  };
  const distancesM = points.map((point) => calculateDistanceM(center, point));
  const maxDistanceM = Math.max(SEARCH_RADIUS_M, MAX_DISTANCE_FACTOR * median(distancesM));
  return points.filter((point, index) => distancesM[index] <= maxDistanceM);
}

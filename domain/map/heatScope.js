// The period of the heat layer, and the part of it that the camera shows.

import { median } from 'es-toolkit/math/median';

import { calculateDistanceM } from '../geo.js';
import { SEARCH_RADIUS_M } from '../spot/spotRadii.js';
import { DAY_MS } from '../time.js';

// In multiples of the median distance from the center.
const MAX_DISTANCE_FACTOR = 4;
const RECENT_DAY_COUNT = 30;

/** The current month starts out empty, so the last `dayCount` days take its place. */
export function getHeatPeriod(period, today) {
  if (period.periodType !== 'month' || period.endAt < today.endAt) return period;
  const startAt = today.endAt - RECENT_DAY_COUNT * DAY_MS;
  return { ...period, startAt, endAt: today.endAt, dayCount: RECENT_DAY_COUNT };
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

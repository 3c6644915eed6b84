// The part of the heat layer that the camera shows.

import { median } from 'es-toolkit/math/median';

import { calculateDistanceM } from '../geo.js';
import { SEARCH_RADIUS_M } from '../spot/spotRadii.js';

// In multiples of the median distance from the center.
const MAX_DISTANCE_FACTOR = 4;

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

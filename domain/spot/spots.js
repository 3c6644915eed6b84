// Ranks places to prospect by the leads and the other places around them.

import { orderBy } from 'es-toolkit/array/orderBy';
import KDBush from 'kdbush';

import { calculateDistanceM } from '../geo.js';
import { NEARBY_RADIUS_M, SEARCH_RADIUS_M } from './spotRadii.js';
import { projectCircle, projectPoint } from './spotsProjection.js';

const MAX_SPOT_COUNT = 10;

/** Returns a function that counts the `points` within NEARBY_RADIUS_M of a position. */
function createNearbyCounter(center, points) {
  const index = new KDBush(points.length);
  for (const point of points) {
    const { x, y } = projectPoint(center, point);
    index.add(x, y);
  }
  index.finish();

  const matchIndexes = new Uint32Array(points.length);
  return (position) => {
    const { x, y, radius } = projectCircle(center, position, NEARBY_RADIUS_M);
    return index.withinInto(x, y, radius, matchIndexes);
  };
}

/**
 * Returns the best `places` within SEARCH_RADIUS_M of `center`, ordered by more `leadPoints` within
 * NEARBY_RADIUS_M, then more other places within it, then less distance from `center`, then name.
 */
export function rankPlaces({ center, places, leadPoints }) {
  const countLeads = createNearbyCounter(center, leadPoints);
  const countPlaces = createNearbyCounter(center, places);
  const spots = places
    .filter((place) => calculateDistanceM(center, place) <= SEARCH_RADIUS_M)
    .map(({ name, category, lat, lng }) => ({
      name,
      category,
      lat,
      lng,
      leadCount: countLeads({ lat, lng }),
      nearbyPlaceCount: countPlaces({ lat, lng }) - 1,
      distanceM: calculateDistanceM(center, { lat, lng }),
    }));
  return orderBy(
    spots,
    ['leadCount', 'nearbyPlaceCount', 'distanceM', 'name'],
    ['desc', 'desc', 'asc', 'asc'],
  )
    .slice(0, MAX_SPOT_COUNT)
    .map((spot) => ({ ...spot, distanceM: Math.round(spot.distanceM) }));
}

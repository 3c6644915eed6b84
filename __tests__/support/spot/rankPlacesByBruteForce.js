import { calculateDistanceM } from '../../../domain/geo.js';

function countNearby(place, points) {
  let count = 0;
  for (const point of points) if (calculateDistanceM(place, point) <= 300) count += 1;
  return count;
}

/** The reference implementation of `rankPlaces`: nested haversine loops. */
export function rankPlacesByBruteForce({ center, places, leadPoints }) {
  return places
    .filter((place) => calculateDistanceM(center, place) <= 3000)
    .map((place) => ({
      ...place,
      leadCount: countNearby(place, leadPoints),
      nearbyPlaceCount: countNearby(place, places) - 1,
      distanceM: calculateDistanceM(center, place),
    }))
    .sort(
      (left, right) =>
        right.leadCount - left.leadCount ||
        right.nearbyPlaceCount - left.nearbyPlaceCount ||
        left.distanceM - right.distanceM ||
        (left.name < right.name ? -1 : 1),
    )
    .slice(0, 10)
    .map((spot) => ({ ...spot, distanceM: Math.round(spot.distanceM) }));
}

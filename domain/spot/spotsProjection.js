// A stereographic projection onto a plane in meters. It maps every circle on the sphere to a circle
// on the plane, so a planar radius search selects the same points as the haversine distance does.

import { EARTH_RADIUS_M, calculateDistanceM, toRadians } from '../geo.js';

function calculateBearing(from, to) {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  return Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta),
  );
}

function projectDistance(distanceM) {
  return 2 * EARTH_RADIUS_M * Math.tan(distanceM / (2 * EARTH_RADIUS_M));
}

function toCartesian(length, bearing) {
  return { x: length * Math.sin(bearing), y: length * Math.cos(bearing) };
}

/** Returns `{ x, y }` of `point` on the plane that touches the sphere at `origin`. */
export function projectPoint(origin, point) {
  const length = projectDistance(calculateDistanceM(origin, point));
  return toCartesian(length, calculateBearing(origin, point));
}

/** Returns `{ x, y, radius }` of the circle of `radiusM` around `point`, on the same plane. */
export function projectCircle(origin, point, radiusM) {
  const distanceM = calculateDistanceM(origin, point);
  const nearEdge = projectDistance(distanceM - radiusM);
  const farEdge = projectDistance(distanceM + radiusM);
  const { x, y } = toCartesian((nearEdge + farEdge) / 2, calculateBearing(origin, point));
  return { x, y, radius: (farEdge - nearEdge) / 2 };
}

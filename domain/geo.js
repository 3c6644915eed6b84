// Spherical geometry on WGS-84 `{ lat, lng }` points.

export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between `from` and `to`. */
export function calculateDistanceM(from, to) {
  const latSine = Math.sin(toRadians(to.lat - from.lat) / 2);
  const lngSine = Math.sin(toRadians(to.lng - from.lng) / 2);
  const haversine =
    latSine ** 2 + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

// Fits a route into a box, for drawing it without a map.

import { EARTH_RADIUS_M, toRadians } from '../../domain/geo.js';

// Keeps a few steps from being magnified to fill the box.
const MIN_SPAN_M = 150;

function getExtent(values) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_M) };
}

/** Returns a function from a point to `{ x, y }` that fits the non-empty `points`, north up. */
export function createBoxProjection(points, { width, height, padding }) {
  const lngScale = Math.cos(toRadians(points[0].lat));
  const getEastM = ({ lng }) => toRadians(lng) * EARTH_RADIUS_M * lngScale;
  const getNorthM = ({ lat }) => toRadians(lat) * EARTH_RADIUS_M;
  const east = getExtent(points.map(getEastM));
  const north = getExtent(points.map(getNorthM));
  const scale = Math.min((width - 2 * padding) / east.span, (height - 2 * padding) / north.span);

  return (point) => ({
    x: width / 2 + (getEastM(point) - east.center) * scale,
    y: height / 2 - (getNorthM(point) - north.center) * scale,
  });
}

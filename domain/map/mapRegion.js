// A region is `{ lat, lng, latDelta, lngDelta }`: a center and the span of degrees around it.

import simplify from 'simplify-js';

// About 450 m, so that a single point is shown with its streets.
const MIN_DELTA = 0.004;
const MARGIN_FACTOR = 1.25;
const TILE_SIZE = 256;

function measureAxis(values) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, delta: Math.max(MIN_DELTA, (max - min) * MARGIN_FACTOR) };
}

/** Returns the region that shows one or more `points` with a margin. */
export function getEnclosingRegion(points) {
  const latAxis = measureAxis(points.map(({ lat }) => lat));
  const lngAxis = measureAxis(points.map(({ lng }) => lng));
  return {
    lat: latAxis.middle,
    lng: lngAxis.middle,
    latDelta: latAxis.delta,
    lngDelta: lngAxis.delta,
  };
}

/** Returns the whole Web Mercator zoom level at which `region` spans `width` screen points. */
export function getZoomLevel(region, width) {
  return Math.floor(Math.log2((360 * width) / (TILE_SIZE * region.lngDelta)));
}

/** Returns the degrees of longitude that one screen point spans at `zoomLevel`. */
export function getDegreesPerPoint(zoomLevel) {
  return 360 / (TILE_SIZE * 2 ** zoomLevel);
}

/** Drops the `points` of a line that move it by less than one screen point at `zoomLevel`. */
export function simplifyLine(points, zoomLevel) {
  const toleranceDegrees = getDegreesPerPoint(zoomLevel);
  const vertices = points.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(vertices, toleranceDegrees).map(({ x, y }) => ({ lat: y, lng: x }));
}

// A task's polygon: a list of `{ lat, lng }` vertices, stored as a GeoJSON string.

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kinks } from '@turf/kinks';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { round } from 'es-toolkit/math/round';

const MIN_VERTEX_COUNT = 3;
/** Keeps the GeoJSON string below the 8,000 characters that the rules allow. */
export const MAX_VERTEX_COUNT = 100;
// About 0.1 m.
const COORDINATE_PRECISION = 6;

function toPosition({ lat, lng }) {
  return [round(lng, COORDINATE_PRECISION), round(lat, COORDINATE_PRECISION)];
}

// A vertex that was tapped twice would count as an intersection.
function toDistinctPositions(vertices) {
  return uniqBy(vertices.map(toPosition), String);
}

function toPolygon(vertices) {
  const positions = toDistinctPositions(vertices);
  return { type: 'Polygon', coordinates: [[...positions, positions[0]]] };
}

export function serializeArea(vertices) {
  return JSON.stringify(toPolygon(vertices));
}

/** Returns the vertices of `area`, without the repeated one that closes a GeoJSON ring. */
export function parseArea(area) {
  const [ring] = JSON.parse(area).coordinates;
  return ring.slice(0, -1).map(([lng, lat]) => ({ lat, lng }));
}

export function isInsideArea(area, point) {
  return booleanPointInPolygon(toPosition(point), JSON.parse(area));
}

/** Returns 'tooFewVertices' or 'selfIntersecting', or null when `vertices` form a valid polygon. */
export function getPolygonProblem(vertices) {
  if (toDistinctPositions(vertices).length < MIN_VERTEX_COUNT) return 'tooFewVertices';
  return kinks(toPolygon(vertices)).features.length > 0 ? 'selfIntersecting' : null;
}

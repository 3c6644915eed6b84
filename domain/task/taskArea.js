// A task's polygon: a list of `{ lat, lng }` vertices, stored as a GeoJSON string.

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kinks } from '@turf/kinks';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import { EARTH_RADIUS_M, calculateDistanceM, toRadians } from '../geo.js';

const MIN_VERTEX_COUNT = 3;
/** Keeps the GeoJSON string below the 8,000 characters that the rules allow. */
export const MAX_VERTEX_COUNT = 100;
// About 0.1 m.
const COORDINATE_PRECISION = 6;
// A GPS position cannot be placed inside anything narrower.
const MIN_MEAN_WIDTH_M = 5;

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

/** Returns twice the area over the perimeter, which is the width of a long strip. */
function calculateMeanWidthM(vertices) {
  const [origin] = vertices;
  const edges = vertices.map((vertex, index) => [vertices.at(index - 1), vertex]);
  const getNorthM = ({ lat }) => toRadians(lat - origin.lat) * EARTH_RADIUS_M;
  const getEastM = ({ lng }) =>
    toRadians(lng - origin.lng) * EARTH_RADIUS_M * Math.cos(toRadians(origin.lat));
  // The shoelace formula.
  const doubleAreaM2 = sumBy(
    edges,
    ([from, to]) => getEastM(from) * getNorthM(to) - getEastM(to) * getNorthM(from),
  );
  return Math.abs(doubleAreaM2) / sumBy(edges, ([from, to]) => calculateDistanceM(from, to));
}

/** Returns 'tooFewVertices', 'selfIntersecting' or 'tooNarrow', or null for a valid polygon. */
export function getPolygonProblem(vertices) {
  if (toDistinctPositions(vertices).length < MIN_VERTEX_COUNT) return 'tooFewVertices';
  if (kinks(toPolygon(vertices)).features.length > 0) return 'selfIntersecting';
  return calculateMeanWidthM(vertices) < MIN_MEAN_WIDTH_M ? 'tooNarrow' : null;
}

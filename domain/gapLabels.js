// Chooses the route gaps whose labels fit on the map together.

import { orderBy } from 'es-toolkit/array/orderBy';

import { toRadians } from './geo.js';
import { getDegreesPerPoint } from './mapRegion.js';

export const MAX_LABEL_COUNT = 30;

// The longest label and its margin, in screen points.
const LABEL_WIDTH = 124;
const LABEL_HEIGHT = 28;

function areOverlapping(left, right, zoomLevel) {
  const lngPerPoint = getDegreesPerPoint(zoomLevel);
  const latPerPoint = lngPerPoint * Math.cos(toRadians(left.lat));
  return (
    Math.abs(left.lng - right.lng) < LABEL_WIDTH * lngPerPoint &&
    Math.abs(left.lat - right.lat) < LABEL_HEIGHT * latPerPoint
  );
}

/** Returns `{ lat, lng, durationMs }` labels. Of two that would overlap, the longer gap's is kept. */
export function listGapLabels(gaps, zoomLevel) {
  const labels = [];
  for (const { from, to, durationMs } of orderBy(gaps, ['durationMs'], ['desc'])) {
    const label = { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2, durationMs };
    if (!labels.some((other) => areOverlapping(label, other, zoomLevel))) labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}

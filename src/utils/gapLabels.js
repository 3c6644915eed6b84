// Places the labels of route gaps so that they overlap neither each other nor a marker. Sizes and
// offsets are in screen points, with `y` increasing downward.

import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { toRadians } from '../../domain/geo.js';
import { getDegreesPerPoint } from '../../domain/map/mapRegion.js';

export const MAX_LABEL_COUNT = 30;

const LABEL_SIZE = { x: 104, y: 24 };
const MARKER_SIZE = { x: 40, y: 40 };
// Above and below the gap's line. Each clears a marker on that line.
const LABEL_OFFSETS_Y = [-34, 34];
// Positions along the gap, in order of preference.
const GAP_FRACTIONS = [0.5, 0.25, 0.75, 0, 1];
// `zoomLevel` is rounded down, so a distance on screen is up to twice the calculated one.
const SCALE_LIMITS = [1, 2];

function getLatPerPoint(lat, zoomLevel) {
  return getDegreesPerPoint(zoomLevel) * Math.cos(toRadians(lat));
}

/** A box is `{ lat, lng, offsetY, size }`. */
function areOverlapping(box, otherBox, zoomLevel) {
  const lngPerPoint = getDegreesPerPoint(zoomLevel);
  const latPerPoint = getLatPerPoint(box.lat, zoomLevel);

  function isOverlappingOnAxis(axis, anchorDelta, offsetDelta) {
    const clearance = (box.size[axis] + otherBox.size[axis]) / 2;
    const centerDeltas = SCALE_LIMITS.map((scale) => anchorDelta * scale + offsetDelta);
    return Math.min(...centerDeltas) < clearance && Math.max(...centerDeltas) > -clearance;
  }

  return (
    isOverlappingOnAxis('x', (otherBox.lng - box.lng) / lngPerPoint, 0) &&
    isOverlappingOnAxis('y', (box.lat - otherBox.lat) / latPerPoint, otherBox.offsetY - box.offsetY)
  );
}

/** Controls and a panel cover what is north and south of the `region` that the camera fits. */
function isCovered(box, region, zoomLevel) {
  const latPerPoint = getLatPerPoint(box.lat, zoomLevel);
  const centerY = (region.lat - box.lat) / latPerPoint + box.offsetY;
  return Math.abs(centerY) + box.size.y / 2 > region.latDelta / latPerPoint / 2;
}

function listCandidateBoxes({ from, to }) {
  return GAP_FRACTIONS.flatMap((fraction) =>
    LABEL_OFFSETS_Y.map((offsetY) => ({
      lat: from.lat + (to.lat - from.lat) * fraction,
      lng: from.lng + (to.lng - from.lng) * fraction,
      offsetY,
      size: LABEL_SIZE,
    })),
  );
}

/**
 * Returns `{ lat, lng, offsetY, durationMs }` labels. Of gaps that are close together only the
 * longest has a label. For a single route, pass its enclosing `routeRegion`: labels then stay inside
 * it where they can, and a gap that is surrounded by markers has one too.
 */
export function listGapLabels({ gaps, markerPoints, zoomLevel, routeRegion = null }) {
  const markers = markerPoints.map(({ lat, lng }) => ({ lat, lng, offsetY: 0, size: MARKER_SIZE }));
  const labels = [];
  const countOverlaps = (box, otherBoxes) =>
    otherBoxes.filter((otherBox) => areOverlapping(box, otherBox, zoomLevel)).length;
  const isNearLabelledGap = (box) =>
    labels.some((label) => areOverlapping({ ...box, offsetY: label.offsetY }, label, zoomLevel));

  for (const gap of orderBy(gaps, ['durationMs'], ['desc'])) {
    const candidates = listCandidateBoxes(gap);
    if (isNearLabelledGap(candidates[0])) continue;
    const unusedBoxes = candidates.filter((candidate) => countOverlaps(candidate, labels) === 0);
    const box = routeRegion
      ? sortBy(unusedBoxes, [
          (candidate) => isCovered(candidate, routeRegion, zoomLevel),
          (candidate) => countOverlaps(candidate, markers),
        ])[0]
      : unusedBoxes.find((candidate) => countOverlaps(candidate, markers) === 0);
    if (box) labels.push({ ...box, durationMs: gap.durationMs });
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels.map(({ size, ...label }) => label);
}

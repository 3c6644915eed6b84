// Places the labels of route gaps so that they overlap neither each other nor a marker.

import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { countOverlaps, getLatPerPoint, toMarkerBox } from './mapBoxes.js';

export const MAX_LABEL_COUNT = 30;

const LABEL_SIZE = { x: 104, y: 24 };
// Above and below the gap's line. Each clears a marker on that line.
const LABEL_OFFSETS_Y = [-34, 34];
// Positions along the gap, in order of preference.
const GAP_FRACTIONS = [0.5, 0.25, 0.75, 0, 1];

/** Controls and a panel cover what is north and south of the `region` that the camera fits. */
function isCovered(box, region, zoomLevel) {
  const latPerPoint = getLatPerPoint(box.lat, zoomLevel);
  const centerY = (region.lat - box.lat) / latPerPoint + box.offsetY;
  return Math.abs(centerY) + box.size.y / 2 > region.latDelta / latPerPoint / 2;
}

/** The first and the last gap of a shift have only one point. */
function listCandidateBoxes(gap) {
  const from = gap.from ?? gap.to;
  const to = gap.to ?? gap.from;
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
  const markers = markerPoints.map(toMarkerBox);
  const labels = [];
  const isNearLabelledGap = (box) =>
    labels.some(
      (label) => countOverlaps({ ...box, offsetY: label.offsetY }, [label], zoomLevel) > 0,
    );

  for (const gap of orderBy(gaps, ['durationMs'], ['desc'])) {
    const candidates = listCandidateBoxes(gap);
    if (isNearLabelledGap(candidates[0])) continue;
    const unusedBoxes = candidates.filter(
      (candidate) => countOverlaps(candidate, labels, zoomLevel) === 0,
    );
    const box = routeRegion
      ? sortBy(unusedBoxes, [
          (candidate) => isCovered(candidate, routeRegion, zoomLevel),
          (candidate) => countOverlaps(candidate, markers, zoomLevel),
        ])[0]
      : unusedBoxes.find((candidate) => countOverlaps(candidate, markers, zoomLevel) === 0);
    if (box) labels.push({ ...box, durationMs: gap.durationMs });
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels.map(({ size, ...label }) => label);
}

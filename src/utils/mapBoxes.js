// A box is something of a fixed size on the map: `{ lat, lng, offsetY, size }`. Sizes and offsets
// are in screen points, with `y` increasing downward.

import { minBy } from 'es-toolkit/array/minBy';

import { toRadians } from '../../domain/geo.js';
import { getDegreesPerPoint } from '../../domain/map/mapRegion.js';

const MARKER_SIZE = { x: 40, y: 40 };
// In order of preference. A step clears the halo of a selected member.
const MARKER_OFFSETS_Y = [0, -52, 52, -104, 104];
// `zoomLevel` is rounded down, so a distance on screen is up to twice the calculated one.
const SCALE_LIMITS = [1, 2];

export function getLatPerPoint(lat, zoomLevel) {
  return getDegreesPerPoint(zoomLevel) * Math.cos(toRadians(lat));
}

export function toMarkerBox({ lat, lng, offsetY = 0 }) {
  return { lat, lng, offsetY, size: MARKER_SIZE };
}

function isOverlappingOnAxis(clearance, anchorDelta, offsetDelta) {
  const centerDeltas = SCALE_LIMITS.map((scale) => anchorDelta * scale + offsetDelta);
  return Math.min(...centerDeltas) < clearance && Math.max(...centerDeltas) > -clearance;
}

export function countOverlaps(box, otherBoxes, zoomLevel) {
  const lngPerPoint = getDegreesPerPoint(zoomLevel);
  const latPerPoint = getLatPerPoint(box.lat, zoomLevel);
  const isOverlapping = ({ lat, lng, offsetY, size }) =>
    isOverlappingOnAxis((box.size.x + size.x) / 2, (lng - box.lng) / lngPerPoint, 0) &&
    isOverlappingOnAxis(
      (box.size.y + size.y) / 2,
      (box.lat - lat) / latPerPoint,
      offsetY - box.offsetY,
    );
  return otherBoxes.filter(isOverlapping).length;
}

/** Returns a box for each of `points`, moved clear of the markers on `fixedPoints` and the others. */
export function arrangeMarkers({ points, fixedPoints, zoomLevel }) {
  const boxes = fixedPoints.map(toMarkerBox);
  for (const { lat, lng } of points) {
    const candidates = MARKER_OFFSETS_Y.map((offsetY) => toMarkerBox({ lat, lng, offsetY }));
    const getOverlapCount = (candidate) => countOverlaps(candidate, boxes, zoomLevel);
    const freeBox = candidates.find((candidate) => getOverlapCount(candidate) === 0);
    boxes.push(freeBox ?? minBy(candidates, getOverlapCount));
  }
  return boxes.slice(fixedPoints.length);
}

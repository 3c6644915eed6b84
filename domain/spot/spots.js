// Ranks places to prospect. They are grouped in square tiles, and the leads around a tile are an
// upper bound for each of its places, so a tile that cannot enter the result is skipped whole.

import { groupBy } from 'es-toolkit/array/groupBy';

import { calculateDistanceM } from '../geo.js';
import { createPointCounter } from './pointGrid.js';
import { NEARBY_RADIUS_M, SEARCH_RADIUS_M } from './spotRadii.js';
import { projectCircle, projectPoint } from './spotsProjection.js';

const MAX_SPOT_COUNT = 10;
// Exceeds the projection's distortion within the search radius.
const MARGIN_M = 1;
const MAX_COUNTED_OFFSET_M = SEARCH_RADIUS_M + NEARBY_RADIUS_M + MARGIN_M;
const TILE_SIZE_M = 100;
const TILE_COLUMN_COUNT = Math.ceil((2 * MAX_COUNTED_OFFSET_M) / TILE_SIZE_M);
const TILE_NEARBY_RADIUS_M = NEARBY_RADIUS_M + TILE_SIZE_M * Math.SQRT1_2 + MARGIN_M;

function compareText(left, right) {
  return Number(left > right) - Number(left < right);
}

function compareSpots(left, right) {
  return (
    right.leadCount - left.leadCount ||
    right.nearbyPlaceCount - left.nearbyPlaceCount ||
    left.distanceM - right.distanceM ||
    compareText(left.name, right.name)
  );
}

function listCandidates(center, places) {
  return places.flatMap((place) => {
    const distanceM = calculateDistanceM(center, place);
    if (distanceM > SEARCH_RADIUS_M) return [];
    return { place, distanceM, circle: projectCircle(center, place, NEARBY_RADIUS_M) };
  });
}

/** Returns `{ candidates, maxLeadCount }` for each tile, with the highest bound first. */
function listTiles(allCandidates, countLeads) {
  const toTileIndex = (value) => Math.floor((value + MAX_COUNTED_OFFSET_M) / TILE_SIZE_M);
  const toTileCenter = (value) => (toTileIndex(value) + 0.5) * TILE_SIZE_M - MAX_COUNTED_OFFSET_M;
  const getTileId = ({ circle }) =>
    toTileIndex(circle.y) * TILE_COLUMN_COUNT + toTileIndex(circle.x);
  return Object.values(groupBy(allCandidates, getTileId))
    .map((candidates) => {
      const { x, y } = candidates[0].circle;
      const circle = { x: toTileCenter(x), y: toTileCenter(y), radius: TILE_NEARBY_RADIUS_M };
      return { candidates, maxLeadCount: countLeads(circle) };
    })
    .sort((left, right) => right.maxLeadCount - left.maxLeadCount);
}

/**
 * Returns the best `places` within SEARCH_RADIUS_M of `center`, ordered by more `leadPoints` within
 * NEARBY_RADIUS_M, then more other places within it, then less distance from `center`, then name.
 */
export function rankPlaces({ center, places, leadPoints }) {
  const getPosition = (point) => projectPoint(center, point);
  const countLeads = createPointCounter(leadPoints, getPosition, MAX_COUNTED_OFFSET_M);
  const countPlaces = createPointCounter(places, getPosition, MAX_COUNTED_OFFSET_M);

  let bestSpots = [];
  const getMinLeadCount = () => bestSpots[MAX_SPOT_COUNT - 1]?.leadCount ?? 0;

  function rankCandidate({ place: { name, category, lat, lng }, distanceM, circle }) {
    const leadCount = countLeads(circle);
    if (leadCount < getMinLeadCount()) return;
    const nearbyPlaceCount = countPlaces(circle) - 1;
    const spot = { name, category, lat, lng, leadCount, nearbyPlaceCount, distanceM };
    bestSpots = [...bestSpots, spot].sort(compareSpots).slice(0, MAX_SPOT_COUNT);
  }

  for (const tile of listTiles(listCandidates(center, places), countLeads)) {
    if (tile.maxLeadCount < getMinLeadCount()) break;
    tile.candidates.forEach(rankCandidate);
  }
  return bestSpots.map((spot) => ({ ...spot, distanceM: Math.round(spot.distanceM) }));
}

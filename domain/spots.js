// Ranks places to prospect by branch and bound. The counts in a circle that encloses the
// neighborhoods of a group of places are upper bounds for each of them, so a group whose bounds
// cannot enter the result is skipped whole.

import { minBy, partition } from 'es-toolkit/array';
import KDBush from 'kdbush';

import { calculateDistanceM } from './geo.js';
import { projectCircle, projectPoint } from './spotsProjection.js';

export const SEARCH_RADIUS_M = 3000;
export const NEARBY_RADIUS_M = 300;
const MAX_SPOT_COUNT = 10;

/** Returns a function that counts the `points` inside a projected circle. */
function createCounter(center, points) {
  const index = new KDBush(points.length);
  for (const point of points) {
    const { x, y } = projectPoint(center, point);
    index.add(x, y);
  }
  index.finish();
  const matchBuffer = new Uint32Array(points.length);
  return ({ x, y, radius }) => index.withinInto(x, y, radius, matchBuffer);
}

function compareText(left, right) {
  return Number(left > right) - Number(left < right);
}

/** Returns the places in the search radius, each with its neighborhood circle and tie-break rank. */
function listCandidates(center, places) {
  return places
    .map((place) => ({ place, distanceM: calculateDistanceM(center, place) }))
    .filter(({ distanceM }) => distanceM <= SEARCH_RADIUS_M)
    .sort(
      (left, right) =>
        left.distanceM - right.distanceM || compareText(left.place.name, right.place.name),
    )
    .map(({ place, distanceM }, tieBreakRank) => {
      const { x, y, radius } = projectCircle(center, place, NEARBY_RADIUS_M);
      return { place, distanceM, tieBreakRank, x, y, radius };
    });
}

function measureExtent(values) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { middle: (min + max) / 2, size: max - min };
}

function getEnclosingCircle(circles) {
  const x = measureExtent(circles.map((circle) => circle.x)).middle;
  const y = measureExtent(circles.map((circle) => circle.y)).middle;
  let radius = 0;
  for (const circle of circles) {
    radius = Math.max(radius, Math.hypot(circle.x - x, circle.y - y) + circle.radius);
  }
  return { x, y, radius };
}

/** Splits two or more `candidates` into two non-empty groups across their longer extent. */
function splitCandidates(candidates) {
  const xExtent = measureExtent(candidates.map(({ x }) => x));
  const yExtent = measureExtent(candidates.map(({ y }) => y));
  const groups = partition(candidates, ({ x, y }) =>
    xExtent.size > yExtent.size ? x < xExtent.middle : y < yExtent.middle,
  );
  if (groups[0].length > 0) return groups;
  // All candidates have the same position.
  const middleIndex = Math.floor(candidates.length / 2);
  return [candidates.slice(0, middleIndex), candidates.slice(middleIndex)];
}

function compareGroups(left, right) {
  return (
    right.leadCount - left.leadCount ||
    right.nearbyPlaceCount - left.nearbyPlaceCount ||
    left.tieBreakRank - right.tieBreakRank
  );
}

function toSpot({ candidates: [{ place, distanceM }], leadCount, nearbyPlaceCount }) {
  const { name, category, lat, lng } = place;
  return {
    name,
    category,
    lat,
    lng,
    leadCount,
    nearbyPlaceCount,
    distanceM: Math.round(distanceM),
  };
}

/**
 * Returns the best `places` within SEARCH_RADIUS_M of `center`, ordered by more `leadPoints` within
 * NEARBY_RADIUS_M, then more other places within it, then less distance from `center`, then name.
 */
export function rankSpots({ center, places, leadPoints }) {
  const countLeads = createCounter(center, leadPoints);
  const countPlaces = createCounter(center, places);
  let bestGroups = [];

  // The bounds of a group of one candidate are its exact values.
  function calculateBounds(candidates) {
    const circle = getEnclosingCircle(candidates);
    return {
      candidates,
      leadCount: countLeads(circle),
      nearbyPlaceCount: countPlaces(circle) - 1,
      tieBreakRank: minBy(candidates, (candidate) => candidate.tieBreakRank).tieBreakRank,
    };
  }

  function searchGroup(group) {
    const isResultFull = bestGroups.length === MAX_SPOT_COUNT;
    if (isResultFull && compareGroups(group, bestGroups.at(-1)) > 0) return;
    if (group.candidates.length === 1) {
      bestGroups = [...bestGroups, group].sort(compareGroups).slice(0, MAX_SPOT_COUNT);
      return;
    }
    splitCandidates(group.candidates).map(calculateBounds).sort(compareGroups).forEach(searchGroup);
  }

  const candidates = listCandidates(center, places);
  if (candidates.length > 0) searchGroup(calculateBounds(candidates));
  return bestGroups.map(toSpot);
}

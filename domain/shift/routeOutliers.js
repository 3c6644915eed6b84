// Separates real movement from GPS jumps. A run is a sequence of points without a jump.

import { maxBy } from 'es-toolkit/array/maxBy';

import { calculateDistanceM } from '../geo.js';
import { SECOND_MS } from '../time.js';
import { MAX_ACCURACY_M } from './trackSampling.js';

const MAX_DRIVING_SPEED_MPS = 45;
const MAX_WALKING_SPEED_MPS = 3;
const MIN_TRUSTED_RUN_LENGTH = 3;

/** Splits `items` before each `index` for which `isBoundary(previous, item, index)` is true. */
export function splitSequence(items, isBoundary) {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1], item, index)) groups.push([item]);
    else groups[groups.length - 1].push(item);
  });
  return groups;
}

function isReachable(from, to, speedMps) {
  const elapsedSeconds = Math.abs(to.recordedAt - from.recordedAt) / SECOND_MS;
  return calculateDistanceM(from, to) <= Math.max(MAX_ACCURACY_M, speedMps * elapsedSeconds);
}

/** A spike is a point that is far from both of its neighbors, which are close to each other. */
function isSpike(points, index) {
  if (index === 0 || index === points.length - 1) return false;
  const [previous, point, next] = points.slice(index - 1, index + 2);
  return (
    !isReachable(previous, point, MAX_WALKING_SPEED_MPS) &&
    !isReachable(point, next, MAX_WALKING_SPEED_MPS) &&
    isReachable(previous, next, MAX_WALKING_SPEED_MPS)
  );
}

function splitAtJumps(points) {
  return splitSequence(points, (previous, point, index) => {
    if (isReachable(previous, point, MAX_WALKING_SPEED_MPS)) return false;
    if (!isReachable(previous, point, MAX_DRIVING_SPEED_MPS)) return true;
    return isSpike(points, index - 1) || isSpike(points, index);
  });
}

/** `left` and `right` can be in either time order. */
function areRunsConnected(left, right, speedMps) {
  const [earlier, later] = left[0].recordedAt < right[0].recordedAt ? [left, right] : [right, left];
  return isReachable(earlier.at(-1), later[0], speedMps);
}

/** Keeps each of `runs` that is long, or a short walk from the run that was kept before it. */
function selectRuns(trustedRun, runs) {
  const keptRuns = [];
  for (const run of runs) {
    const isLong = run.length >= MIN_TRUSTED_RUN_LENGTH;
    const neighborRun = keptRuns.at(-1) ?? trustedRun;
    if (isLong || areRunsConnected(neighborRun, run, MAX_WALKING_SPEED_MPS)) keptRuns.push(run);
  }
  return keptRuns;
}

/**
 * Returns the time-ordered `points` without their outliers, as continuous tracks. A jump after
 * which the fixes stay in the new position starts a new track.
 */
export function extractTracks(points) {
  const runs = splitAtJumps(points);
  if (runs.length === 1) return runs;

  // The first fix can be the outlier, so selection proceeds outward from the longest run.
  const longestRun = maxBy(runs, (run) => run.length);
  const longestIndex = runs.indexOf(longestRun);
  const keptRuns = [
    ...selectRuns(longestRun, runs.slice(0, longestIndex).reverse()).reverse(),
    longestRun,
    ...selectRuns(longestRun, runs.slice(longestIndex + 1)),
  ];
  const isRelocation = (previous, run) => !areRunsConnected(previous, run, MAX_DRIVING_SPEED_MPS);
  return splitSequence(keptRuns, isRelocation).map((connectedRuns) => connectedRuns.flat());
}

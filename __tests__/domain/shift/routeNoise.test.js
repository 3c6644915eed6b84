import { range } from 'es-toolkit/math';

import { listStops } from '../../../domain/replay/routeReplay.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { getStreetPosition, simulateTrackPoints } from '../../support/shift/simulateGps.js';

const SEEDS = range(1, 61).map((index) => index * 104_729);
const WALK_SPEED_MPS = 1.2;
const WALK_SECONDS = 2500;

function buildRoutes(options) {
  return SEEDS.map((seed) => buildRoute(simulateTrackPoints({ seed, ...options }), Infinity));
}

function getMaxErrorM(routes, expectedM) {
  return Math.max(...routes.map(({ distanceM }) => Math.abs(distanceM - expectedM)));
}

describe.each([
  [10, 0.9],
  [20, 0.9],
  [35, 0.98],
])('4 hours at a booth, at %d m accuracy and correlation %d', (accuracyM, correlation) => {
  const routes = buildRoutes({
    accuracyM,
    correlation,
    durationSeconds: 4 * 3600,
    getPosition: () => getStreetPosition(0),
  });

  test('measure at most 100 m', () => {
    expect(getMaxErrorM(routes, 0)).toBeLessThanOrEqual(100);
  });

  test('are one stop', () => {
    expect(routes.map((route) => listStops(route).length)).toEqual(SEEDS.map(() => 1));
  });
});

describe.each([
  [5, 0.9],
  [10, 0.9],
  [20, 0.9],
  [20, 0.98],
])('a 3 km walk, at %d m accuracy and correlation %d', (accuracyM, correlation) => {
  const routes = buildRoutes({
    accuracyM,
    correlation,
    durationSeconds: WALK_SECONDS,
    getPosition: (seconds) => getStreetPosition(seconds * WALK_SPEED_MPS),
  });

  test('measures within 10%', () => {
    expect(getMaxErrorM(routes, 3000)).toBeLessThanOrEqual(300);
  });

  test('has no stop', () => {
    expect(routes.flatMap(listStops)).toEqual([]);
  });
});

describe('an hour at a booth halfway along a 3 km walk', () => {
  const routes = buildRoutes({
    accuracyM: 10,
    correlation: 0.9,
    durationSeconds: WALK_SECONDS + 3600,
    getPosition(seconds) {
      const walkedSeconds = Math.min(seconds, Math.max(WALK_SECONDS / 2, seconds - 3600));
      return getStreetPosition(walkedSeconds * WALK_SPEED_MPS);
    },
  });

  test('does not shorten the walk', () => {
    expect(getMaxErrorM(routes, 3000)).toBeLessThanOrEqual(300);
  });

  test('is timed to within 2 minutes', () => {
    const stops = routes.flatMap(listStops);
    const errorsMs = stops.map(({ durationMs }) => Math.abs(durationMs - 60 * MINUTE_MS));

    expect(stops).toHaveLength(SEEDS.length);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(2 * MINUTE_MS);
  });
});

test('one stray fix does not end a stop', () => {
  const points = simulateTrackPoints({
    seed: SEEDS[0],
    accuracyM: 5,
    correlation: 0.9,
    durationSeconds: 1800,
    getPosition: (seconds) => getStreetPosition(seconds === 900 ? 80 : 0),
  });

  expect(buildRoute(points, Infinity).distanceM).toBe(0);
});

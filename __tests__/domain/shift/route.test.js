import * as fc from 'fast-check';

import { calculateDistanceM } from '../../../domain/geo.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { PROJECT_CENTER } from '../../support/fixtures.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';

const START_AT = Date.parse('2027-01-09T09:00:00+08:00');
const NOW = START_AT + DAY_MS / 2;
const PROPERTY_OPTIONS = { seed: 4, numRuns: 50 };

function buildPoint(northM, seconds, overrides) {
  return {
    ...moveNorth(PROJECT_CENTER, northM),
    shiftId: 'morning',
    accuracyM: 8,
    recordedAt: START_AT + seconds * SECOND_MS,
    batteryLevel: 0.8,
    isMocked: false,
    followsGap: false,
    ...overrides,
  };
}

/** Returns one point for each of `positionsM`, which are meters north of the project. */
function buildPoints(positionsM, { intervalSeconds = 30, startSeconds = 0, ...overrides } = {}) {
  return positionsM.map((northM, index) =>
    buildPoint(northM, startSeconds + index * intervalSeconds, overrides),
  );
}

function getPositionM(point) {
  return Math.round(calculateDistanceM(PROJECT_CENTER, point));
}

function listLegPositionsM(points) {
  return buildRoute(points, NOW).legs.map((leg) => leg.map(getPositionM));
}

test('no points give an empty route', () => {
  expect(buildRoute([], NOW)).toMatchObject({ legs: [], gaps: [], distanceM: 0, lastPoint: null });
});

test('measures a walk', () => {
  expect(buildRoute(buildPoints([0, 25, 50, 75, 100]), NOW).distanceM).toBeCloseTo(100);
});

test.each([5, 15, 24])('draws each point of a walk at an accuracy of %d m', (accuracyM) => {
  const points = buildPoints([0, 25, 50, 75, 100], { accuracyM });

  expect(listLegPositionsM(points)).toEqual([[0, 25, 50, 75, 100]]);
});

test('order and repetition of the points change nothing', () => {
  const points = buildPoints([0, 30, 2000, 60, 62, 90, 120, 150]);
  const repeatedPoints = [...points, ...points.slice(2)];
  const permutations = fc.shuffledSubarray(repeatedPoints, { minLength: repeatedPoints.length });

  fc.assert(
    fc.property(permutations, (permutation) => {
      expect(buildRoute(permutation, NOW)).toEqual(buildRoute(points, NOW));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the last point follows the valid points after one dated next year', () => {
  const futurePoint = buildPoint(900, 0, { recordedAt: NOW + 365 * DAY_MS });
  const points = buildPoints([0, 30, 60]);

  expect(buildRoute([futurePoint, ...points], NOW).lastPoint).toEqual(points[2]);
});

test('flags a mocked point even when it is dropped as a jump', () => {
  const points = [...buildPoints([0, 30, 60]), buildPoint(9000, 45, { isMocked: true })];

  expect(buildRoute(points, NOW).hasMockedPoints).toBe(true);
});

describe('interruptions', () => {
  const before = buildPoints([0, 30]);

  test('more than 2 minutes without a point is a gap', () => {
    const after = buildPoints([400, 430], { startSeconds: 390 });

    expect(buildRoute([...before, ...after], NOW).gaps).toEqual([
      { from: before[1], to: after[0], startAt: before[1].recordedAt, durationMs: 6 * MINUTE_MS },
    ]);
  });

  test('exactly 2 minutes without a point is no gap', () => {
    expect(buildRoute([...before, buildPoint(60, 150)], NOW).gaps).toEqual([]);
  });

  test('a shorter pause that the phone marked is a gap', () => {
    const points = [...before, buildPoint(90, 100, { followsGap: true })];

    expect(buildRoute(points, NOW).gaps).toHaveLength(1);
  });

  test('the distance across a gap is not counted', () => {
    const after = buildPoints([400, 430], { startSeconds: 390 });

    expect(buildRoute([...before, ...after], NOW).distanceM).toBeCloseTo(60);
  });

  test('a second shift starts a new leg without a gap', () => {
    const after = buildPoints([400, 430], { startSeconds: 3600, shiftId: 'afternoon' });

    expect(buildRoute([...before, ...after], NOW)).toMatchObject({
      legs: [before, after],
      gaps: [],
    });
  });
});

describe('standing still', () => {
  test('drift within the reported accuracy adds no distance', () => {
    const positions = fc.array(fc.integer({ min: -29, max: 29 }), { minLength: 20, maxLength: 60 });

    fc.assert(
      fc.property(positions, (positionsM) => {
        expect(buildRoute(buildPoints(positionsM, { accuracyM: 30 }), NOW).distanceM).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the last point has the time of the newest fix', () => {
    const points = buildPoints(Array(23).fill(0));

    expect(buildRoute(points, NOW).lastPoint.recordedAt).toBe(START_AT + 11 * MINUTE_MS);
  });
});

describe('jumps', () => {
  test.each([
    ['fixes that alternate 2 km apart', [0, 2000, 0, 2000, 0, 2000], [[0]]],
    ['pairs of fixes that alternate', [0, 0, 2000, 2000, 0, 0, 2000, 2000], [[0]]],
    ['an outlier after each step', [0, 2000, 60, 2000, 120, 2000], [[0, 60, 120]]],
    ['a first fix that is the outlier', [2000, 0, 30, 60], [[0, 30, 60]]],
    ['alternation that starts with the outlier', [2000, 0, 2000, 60, 90, 120], [[0, 60, 90, 120]]],
    ['two different outliers in a row', [0, 30, 5000, 2000, 90, 120], [[0, 30, 90, 120]]],
    ['a spike that a car could have driven', [0, 30, 700, 90, 120], [[0, 30, 90, 120]]],
  ])('ignores %s', (description, positionsM, expectedLegs) => {
    expect(listLegPositionsM(buildPoints(positionsM))).toEqual(expectedLegs);
  });

  test('ignores an outlier that is the first fix after a gap', () => {
    const after = buildPoints([2000, 100, 130], { startSeconds: 600 });

    expect(listLegPositionsM([...buildPoints([0, 30]), ...after])).toEqual([
      [0, 30],
      [100, 130],
    ]);
  });

  test('a newest fix that is an outlier renews the time but not the position', () => {
    const points = buildPoints([0, 30, 60, 2000]);

    expect(buildRoute(points, NOW).lastPoint).toMatchObject({
      lat: points[2].lat,
      recordedAt: points[3].recordedAt,
    });
  });

  test('follows a relocation without drawing the jump', () => {
    expect(listLegPositionsM(buildPoints([0, 30, 60, 90, 5000, 5030, 5060]))).toEqual([
      [0, 30, 60, 90],
      [5000, 5030, 5060],
    ]);
  });

  test('follows a car ride at 120 km/h', () => {
    const points = buildPoints([0, 30, 1030, 2030, 3030, 3060]);

    expect(buildRoute(points, NOW).distanceM).toBeCloseTo(3060);
  });

  test('continues a car ride across an outlier', () => {
    const points = buildPoints([0, 150, 300, 9000, 600, 750, 900], { intervalSeconds: 5 });

    expect(listLegPositionsM(points)).toEqual([[0, 150, 300, 600, 750, 900]]);
  });
});

import { range } from 'es-toolkit/math';

import { calculateDistanceM } from '../../../domain/geo.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { getReplayFrame, listReplayEvents, listStops } from '../../../domain/replay/routeReplay.js';
import { applyShifts } from '../../../domain/shift/shiftRoute.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { PROJECT_CENTER } from '../../support/fixtures.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';

const START_AT = Date.UTC(2027, 0, 9, 1);

function getTime(minute) {
  return START_AT + minute * MINUTE_MS;
}

/** Returns a point every 30 s from `minute` on, at each of `northDistancesM`. */
function buildPoints(minute, northDistancesM, shiftId = 'first') {
  return northDistancesM.map((distanceM, index) => ({
    ...moveNorth(PROJECT_CENTER, distanceM),
    shiftId,
    accuracyM: 8,
    recordedAt: getTime(minute + index / 2),
  }));
}

function repeatPosition(distanceM, minutes) {
  return Array(minutes * 2 + 1).fill(distanceM);
}

function buildDay(...pointLists) {
  const route = buildRoute(pointLists.flat(), Infinity);
  return { route, stops: listStops(route) };
}

describe('listStops', () => {
  test('reports a stop of 5 minutes', () => {
    const { stops } = buildDay(buildPoints(0, [0, 40, ...repeatPosition(80, 5), 120]));

    expect(stops).toMatchObject([{ startAt: getTime(1), durationMs: 5 * MINUTE_MS }]);
  });

  test('ignores a shorter stop', () => {
    expect(buildDay(buildPoints(0, [0, 40, ...repeatPosition(80, 4.5), 120])).stops).toEqual([]);
  });

  test('reports one stop through GPS drift', () => {
    const driftM = range(41).map((index) => [0, 14, -14][index % 3]);

    expect(buildDay(buildPoints(0, driftM)).stops).toMatchObject([{ durationMs: 20 * MINUTE_MS }]);
  });

  test('does not report a slow walk', () => {
    const distancesM = range(0, 600, 10);

    expect(buildDay(buildPoints(0, distancesM)).stops).toEqual([]);
  });

  test('does not count a gap that ends where it began', () => {
    expect(buildDay(buildPoints(0, [0, 0]), buildPoints(30, [0, 0])).stops).toEqual([]);
  });
});

describe('a day with a stop, a gap and two shifts', () => {
  const day = buildDay(
    buildPoints(0, [0, 40, ...repeatPosition(80, 6), 120]),
    buildPoints(20, [400, 440]),
    buildPoints(60, [900, 940], 'second'),
  );

  test.each([
    [0, 'moving', 0],
    [0.25, 'moving', 20],
    [3, 'stop', 80],
    [15, 'gap', 120],
    [40, 'offShift', 440],
    [60.5, 'end', 940],
  ])('the frame at minute %s is %s at %s m', (minute, expectedActivity, expectedDistanceM) => {
    const { activity, point } = getReplayFrame(day, getTime(minute));

    expect(activity).toBe(expectedActivity);
    expect(calculateDistanceM(PROJECT_CENTER, point)).toBeCloseTo(expectedDistanceM);
  });

  test('lists events in time order', () => {
    const leads = [{ id: 'lead', createdAt: getTime(2), sourceLat: 31, sourceLng: 121 }];
    const checkIns = [{ id: 'checkIn', createdAt: getTime(20), ...PROJECT_CENTER }];

    const types = listReplayEvents({ ...day, leads, checkIns }).map((event) => event.type);

    expect(types).toEqual(['start', 'stop', 'lead', 'gap', 'checkIn', 'latest', 'start', 'latest']);
  });

  test('gives no point to a lead that was added off shift', () => {
    const leads = [{ id: 'lead', createdAt: getTime(-5), sourceLat: null, sourceLng: null }];

    const [event] = listReplayEvents({ ...day, leads, checkIns: [] });

    expect(event).toMatchObject({ type: 'lead', point: null });
  });
});

describe('a shift with points only from minute 10 to 11 of 60', () => {
  const shift = { id: 'first', status: 'ended', startedAt: getTime(0), endedAt: getTime(60) };
  const { route, stops } = buildDay(buildPoints(10, [100, 140, 180]));
  const day = { route: applyShifts(route, [shift], getTime(90)), stops };

  test.each([
    [5, 100],
    [30, 180],
    [60, 180],
  ])('the frame at minute %s is a gap at %s m', (minute, expectedDistanceM) => {
    const { activity, point } = getReplayFrame(day, getTime(minute));

    expect(activity).toBe('gap');
    expect(calculateDistanceM(PROJECT_CENTER, point)).toBeCloseTo(expectedDistanceM);
  });

  test("lists the shift's own start and end around its gaps", () => {
    expect(listReplayEvents({ ...day, leads: [], checkIns: [] })).toMatchObject([
      { type: 'start', startAt: getTime(0) },
      { type: 'gap', startAt: getTime(0) },
      { type: 'gap', startAt: getTime(11) },
      { type: 'end', startAt: getTime(60) },
    ]);
  });
});

test('a frame of a 3,000-point day reads fewer than 20 points', () => {
  const distancesM = range(3000).map((index) => index * 30);
  const day = buildDay(buildPoints(0, distancesM));
  const readKeys = new Set();
  const points = new Proxy(day.route.points, {
    get(target, key) {
      readKeys.add(key);
      return target[key];
    },
  });

  getReplayFrame({ ...day, route: { ...day.route, points } }, getTime(1000));

  expect(readKeys.size).toBeLessThan(20);
});

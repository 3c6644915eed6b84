import {
  evaluateFix,
  getLastCheckInDayAt,
  getTaskProblem,
  mergeCheckIns,
} from '../../../domain/checkIn/checkIn.js';
import { EARTH_RADIUS_M, toRadians } from '../../../domain/geo.js';

const USER = { id: 'li-na', teamId: 'east' };
const FIX = { lat: 31.231, lng: 121.47, accuracyM: 8, isMocked: false };
const TASK = {
  teamId: 'east',
  assigneeIds: ['li-na'],
  mode: 'checkin',
  status: 'open',
  area: null,
  pointLat: 31.23,
  pointLng: 121.47,
  radiusM: 111,
  startAt: 100,
  endAt: 200,
};

test.each([
  [{}, null],
  [{ startAt: 150 }, null],
  [{ endAt: 150 }, null],
  [{ startAt: 151 }, 'notStarted'],
  [{ endAt: 149 }, 'windowEnded'],
  [{ status: 'done' }, 'taskFinished'],
  [{ status: 'cancelled' }, 'taskCancelled'],
  [{ mode: 'route' }, 'notCheckInTask'],
  [{ assigneeIds: ['zhang-wei'] }, 'notAssigned'],
  [{ teamId: 'west' }, 'notAssigned'],
])('at time 150, a task with %o has the problem %s', (fields, expected) => {
  expect(getTaskProblem({ ...TASK, ...fields }, USER, 150)).toBe(expected);
});

test('accepts a fix whose displayed distance equals the radius', () => {
  expect(evaluateFix(TASK, FIX)).toEqual({ problem: null, distanceM: 111 });
});

test('refuses a fix 1 m outside the radius, with its distance', () => {
  expect(evaluateFix({ ...TASK, radiusM: 110 }, FIX)).toEqual({
    problem: 'outsideRadius',
    distanceM: 111,
  });
});

test.each([
  ['noFix', 'a missing fix', null],
  ['mocked', 'a mocked fix', { ...FIX, isMocked: true }],
  ['inaccurate', 'an accuracy of 101 m', { ...FIX, accuracyM: 101 }],
  ['inaccurate', 'an unknown accuracy', { ...FIX, accuracyM: null }],
])('reports %s and no distance for %s', (problem, description, fix) => {
  expect(evaluateFix(TASK, fix)).toEqual({ problem, distanceM: null });
});

test.each([
  [500, 20, 150, null],
  [200, 50, 150, null],
  [200, 51, 150, 'inaccurate'],
  [200, 120, 150, 'inaccurate'],
  [200, 190, 30, null],
  [200, 3000, 150, 'outsideRadius'],
  [2000, 20, 50_000, 'inaccurate'],
])(
  'with radiusM %i, a fix %i m away with accuracyM %i has the problem %s',
  (radiusM, distanceM, accuracyM, expected) => {
    const lat = TASK.pointLat + distanceM / (toRadians(1) * EARTH_RADIUS_M);

    expect(evaluateFix({ ...TASK, radiusM }, { ...FIX, lat, accuracyM }).problem).toBe(expected);
  },
);

test.each([
  ['2027-01-09T09:00', '2027-01-09T18:00', '2027-01-09'],
  ['2027-01-09T09:00', '2027-01-11T18:00', '2027-01-11'],
  ['2027-01-09T18:00', '2027-01-10T17:00', '2027-01-09'],
  ['2027-01-09T00:00', '2027-01-10T00:00', '2027-01-09'],
])('a task from %s to %s asks for its last check-in on %s', (start, end, expectedDay) => {
  const task = { startAt: Date.parse(`${start}+08:00`), endAt: Date.parse(`${end}+08:00`) };

  expect(getLastCheckInDayAt(task, 480)).toBe(Date.parse(`${expectedDay}T00:00+08:00`));
});

test("the server's copy of a check-in replaces the queued one", () => {
  const serverCheckIn = { id: 'a', status: 'uploaded', createdAt: 1 };

  expect(mergeCheckIns([serverCheckIn], [{ ...serverCheckIn, status: 'pending' }])).toEqual([
    serverCheckIn,
  ]);
});

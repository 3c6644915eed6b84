import { evaluateFix, getTaskProblem, mergeCheckIns } from '../../../domain/checkIn/checkIn.js';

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

test("the server's copy of a check-in replaces the queued one", () => {
  const serverCheckIn = { id: 'a', status: 'uploaded', createdAt: 1 };

  expect(mergeCheckIns([serverCheckIn], [{ ...serverCheckIn, status: 'pending' }])).toEqual([
    serverCheckIn,
  ]);
});

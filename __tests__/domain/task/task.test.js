import {
  getTaskDayGroup,
  getTaskPhase,
  isInsideTask,
  selectCurrentTask,
  selectFeaturedTask,
  sortBySchedule,
} from '../../../domain/task/task.js';
import {
  MAX_VERTEX_COUNT,
  getPolygonProblem,
  parseArea,
  serializeArea,
} from '../../../domain/task/taskArea.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import {
  calculateQualifiedPercent,
  calculateTeamTarget,
  countTaskResults,
} from '../../../domain/task/taskResults.js';

const SOUTHWEST = { lat: 31.23, lng: 121.47 };
const SOUTHEAST = { lat: 31.23, lng: 121.48 };
const NORTHEAST = { lat: 31.24, lng: 121.48 };
const NORTHWEST = { lat: 31.24, lng: 121.47 };
const SQUARE = [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST];
const TASK = { type: 'assigned', title: 'Booth', status: 'open', startAt: 100, endAt: 200 };

describe('polygons', () => {
  test('parses the vertices that it serialized', () => {
    expect(parseArea(serializeArea(SQUARE))).toEqual(SQUARE);
  });

  test('the largest polygon fits the stored field', () => {
    const vertices = Array.from({ length: MAX_VERTEX_COUNT }, (_, index) => ({
      lat: -31.123456789 - index / 1000,
      lng: -121.123456789,
    }));

    expect(serializeArea(vertices).length).toBeLessThanOrEqual(8000);
  });

  test.each([
    ['a square', null, SQUARE],
    ['a triangle', null, SQUARE.slice(1)],
    ['two vertices', 'tooFewVertices', SQUARE.slice(2)],
    ['a repeated tap on one vertex', null, [SOUTHWEST, SOUTHEAST, SOUTHEAST, NORTHEAST]],
    ['three taps on one position', 'tooFewVertices', [SOUTHWEST, SOUTHWEST, SOUTHWEST]],
    [
      'three corners on one line',
      'tooNarrow',
      [SOUTHWEST, moveNorth(SOUTHWEST, 100), moveNorth(SOUTHWEST, 300)],
    ],
    [
      'three corners 3 m off one line',
      'tooNarrow',
      [SOUTHWEST, SOUTHEAST, moveNorth(SOUTHEAST, 3)],
    ],
    [
      'a street 10 m wide',
      null,
      [SOUTHWEST, SOUTHEAST, moveNorth(SOUTHEAST, 10), moveNorth(SOUTHWEST, 10)],
    ],
    ['crossing edges', 'selfIntersecting', [SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST]],
  ])('%s has the problem %s', (description, expected, vertices) => {
    expect(getPolygonProblem(vertices)).toBe(expected);
  });
});

describe('isInsideTask', () => {
  const polygonTask = { area: serializeArea(SQUARE) };
  const circleTask = { area: null, pointLat: 31.23, pointLng: 121.47, radiusM: 200 };

  test.each([
    ['the center of a polygon', true, polygonTask, { lat: 31.235, lng: 121.475 }],
    ['a point north of a polygon', false, polygonTask, { lat: 31.241, lng: 121.475 }],
    ['111 m from a point', true, circleTask, { lat: 31.231, lng: 121.47 }],
    ['222 m from a point', false, circleTask, { lat: 31.232, lng: 121.47 }],
  ])('%s is %s', (description, expected, task, point) => {
    expect(isInsideTask(task, point)).toBe(expected);
  });
});

test.each([
  [99, 'upcoming'],
  [100, 'active'],
  [200, 'active'],
  [201, 'ended'],
])('a task from 100 to 200 is, at %d, %s', (now, expected) => {
  expect(getTaskPhase(TASK, now)).toBe(expected);
});

test.each([
  ['ends at midnight', 'past', 0, 1000],
  ['spans several days', 'today', 0, 3000],
  ['starts at the next midnight', 'upcoming', 2000, 2500],
])('a task that %s is in the group %s', (description, expected, startAt, endAt) => {
  expect(getTaskDayGroup({ startAt, endAt }, { startAt: 1000, endAt: 2000 })).toBe(expected);
});

test('sorts finished tasks after open ones', () => {
  const finishedTask = { ...TASK, status: 'done', startAt: 0 };

  expect(sortBySchedule([finishedTask, TASK])).toEqual([TASK, finishedTask]);
});

describe('selectCurrentTask', () => {
  test('prefers the task that started last', () => {
    const laterTask = { ...TASK, startAt: 120 };

    expect(selectCurrentTask([TASK, laterTask], 150)).toBe(laterTask);
  });

  test('prefers a task that contains the point to one that started later', () => {
    const containingTask = { ...TASK, area: serializeArea(SQUARE) };
    const distantTask = {
      ...TASK,
      startAt: 120,
      area: null,
      pointLat: 31.3,
      pointLng: 121.5,
      radiusM: 200,
    };

    const task = selectCurrentTask([containingTask, distantTask], 150, {
      lat: 31.235,
      lng: 121.475,
    });

    expect(task).toBe(containingTask);
  });

  test.each([{ status: 'cancelled' }, { startAt: 160 }, { type: 'major_account' }])(
    'ignores a task with %o',
    (fields) => {
      expect(selectCurrentTask([{ ...TASK, ...fields }], 150)).toBeNull();
    },
  );
});

describe('selectFeaturedTask', () => {
  test('prefers a running check-in task to a route that started later', () => {
    const checkInTask = { ...TASK, mode: 'checkin' };
    const routeTask = { ...TASK, mode: 'route', startAt: 120 };

    expect(selectFeaturedTask([routeTask, checkInTask], 150)).toBe(checkInTask);
  });

  test('prefers a running route to a check-in task that has not started', () => {
    const checkInTask = { ...TASK, mode: 'checkin', startAt: 160 };
    const routeTask = { ...TASK, mode: 'route' };

    expect(selectFeaturedTask([checkInTask, routeTask], 150)).toBe(routeTask);
  });

  test('returns the next task to start when none is running', () => {
    const laterTask = { ...TASK, startAt: 120 };

    expect(selectFeaturedTask([laterTask, TASK], 50)).toBe(TASK);
  });

  test('returns null after the last task', () => {
    expect(selectFeaturedTask([TASK], TASK.endAt + 1)).toBeNull();
  });
});

describe('results', () => {
  test('counts a signing without inferring a visit', () => {
    const leads = [
      { intention: 'A', subscribedAt: null, visitedAt: 1, signedAt: null },
      { intention: 'B', subscribedAt: null, visitedAt: null, signedAt: 2 },
      { intention: 'C', subscribedAt: null, visitedAt: null, signedAt: null },
    ];

    expect(countTaskResults(leads)).toEqual({
      leadCount: 3,
      qualifiedCount: 2,
      visitCount: 1,
      subscriptionCount: 0,
      signingCount: 1,
    });
  });

  test('the A/B share of no leads is 0', () => {
    expect(calculateQualifiedPercent(countTaskResults([]))).toBe(0);
  });

  test('the lead target applies to each assignee', () => {
    expect(calculateTeamTarget({ leadTarget: 8, assigneeIds: ['a', 'b', 'c'] })).toBe(24);
  });
});

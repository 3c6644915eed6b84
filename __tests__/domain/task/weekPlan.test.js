import { buildDirectionsUrl } from '../../../domain/map/directions.js';
import { listEarlierPlaces } from '../../../domain/task/earlierPlaces.js';
import { getTaskCenter, isInsideTask } from '../../../domain/task/task.js';
import { serializeArea } from '../../../domain/task/taskArea.js';
import { getDailyEndAt, getNewTaskValues } from '../../../domain/task/taskForm.js';
import { listRemainingTasks } from '../../../domain/task/taskSeries.js';
import { planWeekCopy } from '../../../domain/task/weekCopy.js';
import { WEEK_MS, buildWeekRows, listWorkdayStartTimes } from '../../../domain/task/weekPlan.js';

const LI = { id: 'li', displayName: 'Li Na' };
const ZHANG = { id: 'zhang', displayName: 'Zhang Wei' };
const POINT = { lat: 31.2304, lng: 121.4737 };

function parseTime(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}:00+08:00`);
}

const FIRST_MONDAY = parseTime('04T00:00');
const SECOND_MONDAY = parseTime('11T00:00');

function buildDayTask(day, { hours = ['09:00', '18:00'], assignees = [LI], ...overrides } = {}) {
  return {
    id: `booth-${day}`,
    seriesId: 'booth',
    title: 'Booth',
    scenario: 'mall',
    instructions: 'Bring the banner',
    mode: 'checkin',
    area: null,
    pointLat: POINT.lat,
    pointLng: POINT.lng,
    radiusM: 200,
    leadTarget: 5,
    status: 'open',
    createdAt: 1,
    startAt: parseTime(`${day}T${hours[0]}`),
    endAt: parseTime(`${day}T${hours[1]}`),
    assigneeIds: assignees.map(({ id }) => id),
    assigneeNames: assignees.map(({ displayName }) => displayName),
    ...overrides,
  };
}

describe('Copy last week', () => {
  function planCopy(sourceTasks, overrides) {
    const defaults = { plannedTasks: [], members: [LI, ZHANG], now: SECOND_MONDAY };
    return planWeekCopy({ ...defaults, sourceTasks, weekStartAt: SECOND_MONDAY, ...overrides });
  }

  test('repeats a finished task on the same weekday, with its details', () => {
    expect(planCopy([buildDayTask('05', { status: 'done' })]).copies).toMatchObject([
      { scenario: 'mall', instructions: 'Bring the banner', startAt: parseTime('12T09:00') },
    ]);
  });

  test('skips and names a person who has left', () => {
    const plan = planCopy([buildDayTask('05', { assignees: [LI, ZHANG] })], { members: [LI] });

    expect(plan).toMatchObject({ copies: [{ assigneeIds: ['li'] }], formerAssignees: [ZHANG] });
  });

  test.each([
    ['a cancelled task', { status: 'cancelled' }, {}],
    ['a task whose people have all left', {}, { members: [ZHANG] }],
    ['a day that has passed', {}, { now: parseTime('12T18:01') }],
    ['a task that was already planned by hand', {}, { plannedTasks: [buildDayTask('12')] }],
  ])('skips %s', (description, taskOverrides, overrides) => {
    expect(planCopy([buildDayTask('05', taskOverrides)], overrides).copies).toEqual([]);
  });

  test('does not bring back a copy that was cancelled', () => {
    const [copy] = planCopy([buildDayTask('05')]).copies;

    const plan = planCopy([buildDayTask('05')], {
      plannedTasks: [{ ...copy, status: 'cancelled' }],
    });

    expect(plan.copies).toEqual([]);
  });

  test('gives a copy of a copy a new ID of the same length', () => {
    const [copy] = planCopy([buildDayTask('05')]).copies;

    const [nextCopy] = planCopy([{ ...copy, createdAt: 2 }], {
      weekStartAt: SECOND_MONDAY + WEEK_MS,
    }).copies;

    expect(nextCopy.id).not.toBe(copy.id);
    expect(nextCopy.id).toHaveLength(copy.id.length);
  });
});

describe('the week view', () => {
  function buildRows(tasks) {
    return buildWeekRows({ members: [LI], tasks, weekStartAt: FIRST_MONDAY });
  }

  test('leaves the day of a cancelled task empty', () => {
    const [{ cells }] = buildRows([
      buildDayTask('05'),
      buildDayTask('06', { status: 'cancelled' }),
    ]);

    expect(cells.map(({ tasks }) => tasks.length)).toEqual([0, 1, 0, 0, 0, 0, 0]);
  });

  test.each([
    ['17:59', true],
    ['18:00', false],
  ])('a task from %s after one until 18:00 has hasOverlap %s', (startTime, expected) => {
    const eveningTask = buildDayTask('04', { id: 'evening', hours: [startTime, '21:00'] });

    const [{ cells }] = buildRows([buildDayTask('04'), eveningTask]);

    expect(cells[0].hasOverlap).toBe(expected);
  });

  test('keeps a row for an assignee who has left', () => {
    expect(buildRows([buildDayTask('05', { assignees: [ZHANG] })])).toMatchObject([
      { member: LI, isFormer: false },
      { member: ZHANG, isFormer: true },
    ]);
  });
});

describe('the schedule', () => {
  test('a week that is planned on Wednesday evening starts with Thursday to Saturday', () => {
    const dayStartTimes = listWorkdayStartTimes(FIRST_MONDAY);

    const values = getNewTaskValues({ dayStartTimes, now: parseTime('06T19:00') });

    expect(values).toMatchObject({ startAt: parseTime('04T09:00'), dayOffsets: [3, 4, 5] });
  });

  test.each([
    ['04T09:00', '20T17:00', '04T17:00'],
    ['04T20:00', '04T01:00', '05T01:00'],
    ['04T09:00', '04T08:00', '04T08:00'],
  ])('a task from %s with the picked end %s ends at %s', (start, picked, expected) => {
    expect(getDailyEndAt(parseTime(start), parseTime(picked), 480)).toBe(parseTime(expected));
  });

  test('the remaining days omit earlier, ended and cancelled days, and other series', () => {
    const tasks = [
      ...['04', '05', '06', '09'].map((day) => buildDayTask(day)),
      buildDayTask('07', { status: 'cancelled' }),
      buildDayTask('08', { seriesId: 'other' }),
    ];

    const remainingTasks = listRemainingTasks(tasks[1], tasks, parseTime('06T19:00'));

    expect(remainingTasks.map(({ id }) => id)).toEqual(['booth-05', 'booth-09']);
  });

  test('tasks without a series have no remaining days', () => {
    const tasks = ['04', '05'].map((day) => buildDayTask(day, { seriesId: null }));

    expect(listRemainingTasks(tasks[0], tasks, FIRST_MONDAY)).toEqual([tasks[0]]);
  });
});

test('earlier places list each title once, with matches of the typed title first', () => {
  const tasks = [buildDayTask('04'), buildDayTask('05'), buildDayTask('06', { title: 'Park' })];

  expect(listEarlierPlaces(tasks, 'boo').map(({ id }) => id)).toEqual(['booth-05', 'booth-06']);
});

describe('directions', () => {
  test.each([
    ['amap', 'android', 'gcj02', /^amapuri:.*dlat=31\.22845\d&dlon=121\.47822\d&.*dev=0/],
    ['amap', 'ios', 'gcj02', /^iosamap:.*dlat=31\.22845\d&dlon=121\.47822\d&.*dev=0/],
    ['baidu', 'android', 'gcj02', /destination=31\.22845\d,121\.47822\d&coord_type=gcj02/],
    ['system', 'ios', 'gcj02', /apple\.com\/\?daddr=31\.22845\d,121\.47822\d$/],
    ['system', 'ios', 'wgs84', /apple\.com\/\?daddr=31\.230400,121\.473700$/],
    ['system', 'android', 'wgs84', /^geo:31\.230400,121\.473700\?q=.*\(A%26B%20%20east\)$/],
  ])('%s on %s gets the point in %s', (app, platform, mapDatum, expected) => {
    const url = buildDirectionsUrl({ app, platform, mapDatum, point: POINT, title: 'A&B (east)' });

    expect(url).toMatch(expected);
  });

  test('lead to a point inside an L-shaped area', () => {
    const vertices = [
      [0, 0],
      [0, 9],
      [1, 9],
      [1, 1],
      [9, 1],
      [9, 0],
    ];
    const task = { area: serializeArea(vertices.map(([lat, lng]) => ({ lat, lng }))) };

    expect(isInsideTask(task, getTaskCenter(task))).toBe(true);
  });
});

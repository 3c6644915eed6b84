import { listAlerts } from '../../../domain/alert/alerts.js';
import { getPeriodRange } from '../../../domain/period.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { buildShift } from '../../../domain/shift/shift.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { PROJECT_CENTER } from '../../support/fixtures.js';
import { buildTestLead } from '../../support/lead/leadFixtures.js';
import { buildWalk } from '../../support/shift/routeFixtures.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import { buildTestTask } from '../../support/task/taskFixtures.js';

const NOW = Date.parse('2027-01-09T14:00:00+08:00');
const MEMBER = { id: 'li-na', displayName: 'Li Na', projectId: 'lakeview', teamId: 'east' };
const REMOTE_POINT = moveNorth(PROJECT_CENTER, 900);

const subtractMinutes = (minutes) => NOW - minutes * MINUTE_MS;

function buildTask(overrides) {
  const startAt = subtractMinutes(120);
  const schedule = { startAt, createdAt: NOW - 2 * DAY_MS, endAt: NOW + HOUR_MS };
  return buildTestTask(MEMBER, [MEMBER], { id: 'task', mode: 'route', ...schedule, ...overrides });
}

function buildActiveShift(startedAt = subtractMinutes(120)) {
  return buildShift({ id: 'shift', user: MEMBER, startedAt, utcOffsetMinutes: 480 });
}

function buildStaleLead(overrides) {
  return buildTestLead(MEMBER, { createdAt: NOW - 3 * DAY_MS, ...overrides });
}

/** By default the member is on shift, inside the area of a route task, with a current signal. */
function listTestAlerts({ shift = buildActiveShift(), walk = {}, task, ...overrides }) {
  return listAlerts({
    members: [MEMBER],
    shiftsByUserId: { [MEMBER.id]: shift },
    routesByUserId: { [MEMBER.id]: walk && buildRoute(buildWalk({ endAt: NOW, ...walk }), NOW) },
    tasks: [buildTask(task)],
    checkIns: [],
    leads: [],
    today: getPeriodRange('day', NOW, 480),
    now: NOW,
    ...overrides,
  });
}

function listKinds(records) {
  return listTestAlerts(records).map((alert) => alert.kind);
}

const ENDED_SHIFT = { ...buildActiveShift(), status: 'ended' };
const NOT_STARTED = { shift: null, walk: null };

test.each([
  ['mockedLocation', 'a mocked point', { walk: { isMocked: true } }],
  ['noSignal', '11 minutes without a point', { walk: { endAt: subtractMinutes(11) } }],
  ['noSignal', 'a shift that never sent a point', { walk: null }],
  ['notOnShift', 'an assignee who has not started', NOT_STARTED],
  ['notOnShift', 'an assignee who stopped before the end of the task', { shift: ENDED_SHIFT }],
  ['outsideArea', 'a position 900 m from the task', { walk: { start: REMOTE_POINT } }],
  ['missedCheckIn', 'two hours without a check-in', { task: { mode: 'checkin' } }],
  [
    'missedCheckIn',
    'a short task that ended without a check-in',
    { task: { mode: 'checkin', startAt: subtractMinutes(20), endAt: subtractMinutes(1) } },
  ],
  [
    'missedCheckIn',
    "only a teammate's check-in",
    {
      task: { mode: 'checkin' },
      checkIns: [{ taskId: 'task', userId: 'zhang-wei', createdAt: NOW }],
    },
  ],
  ['lowBattery', 'a battery at 20%', { walk: { batteryLevel: 0.2 } }],
  [
    'staleLead',
    'an A lead that was only edited or transferred',
    { leads: [buildStaleLead({ updatedAt: NOW })] },
  ],
  ['staleLead', 'an A lead untouched for 3 days', { leads: [buildStaleLead()] }],
])('raises %s for %s', (expectedKind, description, records) => {
  expect(listKinds(records)).toEqual([expectedKind]);
});

test.each([
  ['a member who works as assigned', {}],
  ['exactly 10 minutes without a point', { walk: { endAt: subtractMinutes(10) } }],
  ['a new shift without a point', { shift: buildActiveShift(subtractMinutes(2)), walk: null }],
  ['a member without a task who is off shift', { ...NOT_STARTED, tasks: [] }],
  ['the first minutes of a task', { ...NOT_STARTED, task: { startAt: subtractMinutes(14) } }],
  ['a task assigned a minute ago', { ...NOT_STARTED, task: { createdAt: subtractMinutes(1) } }],
  ['a finished task', { ...NOT_STARTED, task: { mode: 'checkin', status: 'done' } }],
  ["a former team's task", { ...NOT_STARTED, task: { teamId: 'west' } }],
  ['a major account', { ...NOT_STARTED, task: { type: 'major_account', mode: 'checkin' } }],
  [
    'a task of several days before its daily start time',
    {
      ...NOT_STARTED,
      task: { mode: 'checkin', startAt: NOW - 23 * HOUR_MS, endAt: NOW + 29 * HOUR_MS },
    },
  ],
  [
    'the end of one day of a task of several days',
    { shift: ENDED_SHIFT, task: { endAt: NOW + DAY_MS } },
  ],
  ['a member who left the area two minutes ago', { walk: { count: 10 } }],
  [
    'a member on the way to the area at the start of a shift',
    { shift: buildActiveShift(subtractMinutes(5)), walk: { start: REMOTE_POINT } },
  ],
  [
    'a member inside the second of two tasks',
    { tasks: [buildTask({ id: 'remote', pointLat: REMOTE_POINT.lat }), buildTask()] },
  ],
  [
    'a member who checked in',
    {
      task: { mode: 'checkin' },
      checkIns: [{ taskId: 'task', userId: MEMBER.id, createdAt: NOW }],
    },
  ],
  ['an unknown battery level', { walk: { batteryLevel: null } }],
  ['a low battery off shift', { shift: ENDED_SHIFT, tasks: [], walk: { batteryLevel: 0.1 } }],
  [
    'an A lead contacted 2 days ago',
    { leads: [buildStaleLead({ lastContactAt: NOW - 2 * DAY_MS })] },
  ],
  ['an untouched B lead', { leads: [buildStaleLead({ intention: 'B' })] }],
  ['a signed A lead', { leads: [buildStaleLead({ status: 'signed' })] }],
  ['a lost A lead', { leads: [buildStaleLead({ status: 'lost' })] }],
])('raises nothing for %s', (description, records) => {
  expect(listKinds(records)).toEqual([]);
});

test('does not judge position or battery from a stale point', () => {
  const walk = { start: REMOTE_POINT, batteryLevel: 0.1, endAt: subtractMinutes(30) };

  expect(listKinds({ walk })).toEqual(['noSignal']);
});

test('lists the most urgent alert first', () => {
  const kinds = listKinds({
    walk: { start: REMOTE_POINT, batteryLevel: 0.1, isMocked: true },
    task: { mode: 'checkin' },
    leads: [buildStaleLead()],
  });

  expect(kinds).toEqual([
    'mockedLocation',
    'missedCheckIn',
    'outsideArea',
    'lowBattery',
    'staleLead',
  ]);
});

test.each([
  [1, []],
  [15, ['notOnShift']],
  [31, ['notOnShift', 'missedCheckIn']],
])('an assignee who was added to a running task %i minutes ago raises %j', (minutes, expected) => {
  const task = { mode: 'checkin', assignedAtByUserId: { [MEMBER.id]: subtractMinutes(minutes) } };

  expect(listKinds({ ...NOT_STARTED, task })).toEqual(expected);
});

describe('simulated location', () => {
  const walk = { isMocked: true, count: 2, endAt: subtractMinutes(90) };
  const getAlert = (overrides) => listTestAlerts({ walk: { ...walk, ...overrides } })[0];

  test('gives the time of the last mocked point', () => {
    expect(getAlert()).toMatchObject({ kind: 'mockedLocation', sinceAt: walk.endAt });
  });

  test('is a new alert once another mocked point arrives', () => {
    expect(getAlert({ count: 3 }).id).not.toBe(getAlert().id);
  });
});

describe('tasks that span days', () => {
  const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}:00+08:00`);
  const WEEKEND = { startAt: parseTime('09T18:00'), endAt: parseTime('10T17:00') };
  const WEEK = { startAt: parseTime('11T09:00'), endAt: parseTime('15T17:00') };
  const NIGHT = { startAt: parseTime('09T22:00'), endAt: parseTime('10T02:00') };

  function listKindsAt(dayAndTime, records) {
    const now = parseTime(dayAndTime);
    return listKinds({ ...NOT_STARTED, now, today: getPeriodRange('day', now, 480), ...records });
  }

  function buildEndedShift(start, end) {
    return { ...buildActiveShift(parseTime(start)), status: 'ended', endedAt: parseTime(end) };
  }

  test.each([
    ['09T18:30', WEEKEND],
    ['10T10:00', WEEKEND],
    ['10T16:30', WEEKEND],
    ['13T09:15', WEEK],
    ['10T01:00', NIGHT],
  ])('flags an absent assignee at %s', (dayAndTime, task) => {
    expect(listKindsAt(dayAndTime, { task })).toEqual(['notOnShift']);
  });

  test.each([
    ['10T03:00', WEEKEND],
    ['10T17:30', WEEKEND],
    ['13T08:00', WEEK],
    ['13T18:00', WEEK],
    ['10T00:10', NIGHT],
  ])('expects nobody at %s', (dayAndTime, task) => {
    expect(listKindsAt(dayAndTime, { task })).toEqual([]);
  });

  test('flags an assignee who was on shift for one minute', () => {
    const shift = buildEndedShift('13T09:00', '13T09:01');

    expect(listKindsAt('13T11:00', { task: WEEK, shift })).toEqual(['notOnShift']);
  });

  test("flags an assignee whose only shift preceded the evening's task", () => {
    const shift = buildEndedShift('09T09:00', '09T12:00');

    expect(listKindsAt('09T19:00', { task: WEEKEND, shift })).toEqual(['notOnShift']);
  });

  test.each([
    ['a night task without a check-in', NIGHT, '10T09:00', [], ['missedCheckIn']],
    ['a night task with one before midnight', NIGHT, '10T09:00', ['09T22:05'], []],
    ['a weekend task with one on its first day', WEEKEND, '10T18:00', ['09T18:05'], []],
    ["a day with only yesterday's check-in", WEEK, '13T18:00', ['12T09:05'], ['missedCheckIn']],
  ])('judges the check-in of %s', (description, schedule, dayAndTime, times, expectedKinds) => {
    const checkIns = times.map((time) => ({
      taskId: 'task',
      userId: MEMBER.id,
      createdAt: parseTime(time),
    }));

    expect(listKindsAt(dayAndTime, { task: { ...schedule, mode: 'checkin' }, checkIns })).toEqual(
      expectedKinds,
    );
  });
});

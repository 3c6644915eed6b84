import { listAlerts } from '../../../domain/alert/alerts.js';
import { buildAttendance } from '../../../domain/attendance/attendance.js';
import { listAttendanceLines } from '../../../domain/attendance/attendanceExport.js';
import { listMonthWeeks } from '../../../domain/attendance/monthWeeks.js';
import { getPeriodRange } from '../../../domain/period.js';
import { buildShift } from '../../../domain/shift/shift.js';
import { buildTaskRevision } from '../../../domain/task/taskRevision.js';

const UTC_OFFSET_MINUTES = 480;
const MEMBER = { id: 'li-na', displayName: 'Li Na', role: 'prospector', teamId: 'east' };

/** `time` is a day of March 2025 and a wall-clock time, such as '04 09:00'. */
function parseTime(time) {
  return Date.parse(`2025-03-${time.replace(' ', 'T')}:00+08:00`);
}

const MONTH = getPeriodRange('month', parseTime('01 12:00'), UTC_OFFSET_MINUTES);

function createShift(start, end, fields) {
  const startedAt = parseTime(start);
  const shift = buildShift({
    id: start,
    user: MEMBER,
    startedAt,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
  });
  return { ...shift, ...(end && { status: 'ended', endedAt: parseTime(end) }), ...fields };
}

function createTask(start, end, fields) {
  return {
    id: start,
    teamId: MEMBER.teamId,
    type: 'assigned',
    mode: 'route',
    status: 'open',
    startAt: parseTime(start),
    endAt: parseTime(end),
    createdAt: MONTH.startAt,
    assigneeIds: [MEMBER.id],
    ...fields,
  };
}

function createCheckIn(task, time) {
  return { userId: MEMBER.id, taskId: task.id, createdAt: parseTime(time) };
}

function buildMarch(records) {
  const defaults = { shifts: [], checkIns: [], tasks: [], revisions: [], now: MONTH.endAt };
  return buildAttendance({ month: MONTH, members: [MEMBER], ...defaults, ...records });
}

function getFigures(records) {
  return buildMarch(records).figures;
}

describe('hours', () => {
  test('a shift inside another counts once', () => {
    const shifts = [createShift('04 09:00', '04 17:00'), createShift('04 10:00', '04 11:00')];

    expect(getFigures({ shifts }).workedMinutes).toBe(480);
  });

  test('a shift counts from its shown start to its shown end', () => {
    const shifts = [
      createShift('04 09:03', '04 09:08', { startedAt: parseTime('04 09:03') + 50_000 }),
    ];

    expect(getFigures({ shifts }).workedMinutes).toBe(5);
  });

  test('a running shift counts until now and is not marked', () => {
    const figures = getFigures({ shifts: [createShift('04 09:00')], now: parseTime('04 11:00') });

    expect(figures).toMatchObject({ workedMinutes: 120, leftRunningCount: 0 });
  });

  test.each([
    ['its last point', '04 19:30', [['04 09:00', '04 17:00']], 630],
    [
      'its last task if the phone recorded all evening',
      '04 23:58',
      [['04 09:00', '04 18:00']],
      540,
    ],
    ['8 hours if the phone recorded all evening without a task', '04 23:58', [], 480],
    ['8 hours if the phone stopped recording at 22:30', '04 22:30', [], 480],
    ['its last point during a night task', '04 23:58', [['04 20:00', '05 02:00']], 898],
  ])('a shift left running counts to %s', (description, lastPoint, hours, workedMinutes) => {
    const shifts = [createShift('04 09:00', '04 23:59', { workedUntilAt: parseTime(lastPoint) })];
    const tasks = hours.map(([start, end]) => createTask(start, end));

    expect(getFigures({ shifts, tasks })).toMatchObject({ workedMinutes, leftRunningCount: 1 });
  });

  test('a shift whose last point is not known yet counts no evening and no absence', () => {
    const tasks = [createTask('04 14:00', '04 17:00')];

    const figures = getFigures({ shifts: [createShift('04 09:00')], tasks });

    expect(figures).toMatchObject({ workedMinutes: 0, leftRunningCount: 1, absenceCount: 0 });
  });
});

describe('late starts', () => {
  test.each([
    ['04 09:14', 0],
    ['04 09:16', 1],
  ])('a start at %s is late exactly when Needs attention had flagged it', (start, count) => {
    const tasks = [createTask('04 09:00', '04 17:00')];
    const now = parseTime(start) - 1;
    const today = getPeriodRange('day', now, UTC_OFFSET_MINUTES);
    const noRecords = { shiftsByUserId: {}, routesByUserId: {}, checkIns: [], leads: [] };

    const figures = getFigures({ shifts: [createShift(start, '04 17:00')], tasks });

    expect(figures.lateStartCount).toBe(count);
    expect(listAlerts({ ...noRecords, members: [MEMBER], tasks, today, now })).toHaveLength(count);
  });

  test('the grace runs from the assignment for someone who is added to a running task', () => {
    const assignedAtByUserId = { [MEMBER.id]: parseTime('04 13:00') };
    const tasks = [createTask('04 09:00', '04 17:00', { assignedAtByUserId })];

    const figures = getFigures({ shifts: [createShift('04 13:10', '04 17:00')], tasks });

    expect(figures.lateStartCount).toBe(0);
  });

  test('a check-in within the grace is on time, although the shift starts later', () => {
    const task = createTask('04 09:00', '04 17:00', { mode: 'checkin' });
    const shifts = [createShift('04 10:00', '04 17:00')];

    const figures = getFigures({
      shifts,
      tasks: [task],
      checkIns: [createCheckIn(task, '04 09:05')],
    });

    expect(figures.lateStartCount).toBe(0);
  });

  test('hours that begin with an assignment start at its minute, as the arrival does', () => {
    const createdAt = parseTime('04 10:00') + 40_000;
    const tasks = [createTask('04 09:00', '04 17:00', { createdAt })];

    const { rows } = buildMarch({ shifts: [createShift('04 11:00', '04 17:00')], tasks });

    expect(rows[0].days[3].assignments).toMatchObject([{ startAt: parseTime('04 10:00') }]);
  });

  test('one start that is late for two tasks counts once', () => {
    const tasks = [createTask('04 09:00', '04 17:00'), createTask('04 10:00', '04 18:00')];

    const figures = getFigures({ shifts: [createShift('04 11:00', '04 18:00')], tasks });

    expect(figures.lateStartCount).toBe(1);
  });
});

describe('absences', () => {
  const closeAt = (status, time) => ({ status, updatedAt: parseTime(time) });

  test.each([
    ['open', {}, 3],
    ['finished on its second day', closeAt('done', '05 12:00'), 2],
    ['finished within the grace of its second day', closeAt('done', '05 09:10'), 1],
    ['cancelled on its second day', closeAt('cancelled', '05 12:00'), 1],
    ['cancelled after its end', closeAt('cancelled', '07 12:00'), 3],
    ['created on its third day', { createdAt: parseTime('06 08:00') }, 1],
  ])('a task of three days that is %s', (description, fields, absenceCount) => {
    const tasks = [createTask('04 09:00', '06 17:00', fields)];

    expect(getFigures({ tasks }).absenceCount).toBe(absenceCount);
  });

  test("nothing is missed before a task's hours have ended", () => {
    const tasks = [createTask('04 09:00', '04 17:00', { mode: 'checkin' })];

    const figures = getFigures({ tasks, now: parseTime('04 16:59') });

    expect(figures).toMatchObject({ absenceCount: 0, missedCheckInCount: 0 });
  });

  test("a shift outside a task's hours does not attend it", () => {
    const tasks = [createTask('04 14:00', '04 17:00')];

    const figures = getFigures({ shifts: [createShift('04 09:00', '04 12:00')], tasks });

    expect(figures.absenceCount).toBe(1);
  });

  test('a night task is one absence, not one for each date', () => {
    expect(getFigures({ tasks: [createTask('04 22:00', '05 02:00')] }).absenceCount).toBe(1);
  });

  test('a check-in without a shift is a day worked, with no hours', () => {
    const task = createTask('04 09:00', '04 17:00', { mode: 'checkin' });

    const figures = getFigures({ tasks: [task], checkIns: [createCheckIn(task, '04 09:05')] });

    expect(figures).toMatchObject({ absenceCount: 0, workedDayCount: 1, workedMinutes: 0 });
  });
});

describe('an edited task', () => {
  const TASK = createTask('04 09:00', '06 17:00');

  /** Returns the member's records after `edits` of `task`, each `[time, changes]`. */
  function applyEdits(task, ...edits) {
    let editedTask = task;
    const revisions = [];
    for (const [time, changes] of edits) {
      revisions.push(buildTaskRevision(editedTask, parseTime(time)));
      editedTask = { ...editedTask, ...changes };
    }
    return { tasks: [editedTask], revisions, userId: MEMBER.id };
  }

  test.each([
    ['removing the member', { assigneeIds: ['wu'] }, 2],
    ['renaming it', { title: 'West Gate' }, 3],
    [
      'moving it to a later day',
      { startAt: parseTime('10 09:00'), endAt: parseTime('10 17:00') },
      3,
    ],
    ['starting it earlier', { startAt: parseTime('02 09:00') }, 3],
  ])('%s on its third day changes no earlier absence', (description, changes, absenceCount) => {
    expect(getFigures(applyEdits(TASK, ['06 08:00', changes])).absenceCount).toBe(absenceCount);
  });

  test('a later start time does not excuse an earlier late start', () => {
    const records = applyEdits(TASK, ['05 08:00', { startAt: parseTime('04 10:00') }]);
    const shifts = [createShift('04 10:00', '04 17:00'), createShift('05 10:00', '05 17:00')];

    expect(getFigures({ ...records, shifts }).lateStartCount).toBe(1);
  });

  test.each([
    ['during the hours makes nobody late', '04 15:00', '04 14:00', 0],
    ['during the hours excuses no late start', '04 15:00', '04 14:30', 1],
    ['that has passed applies from the edit', '05 11:00', '05 11:10', 0],
    ['that is still ahead applies in full', '05 08:00', '05 11:10', 1],
  ])('an earlier start time %s', (description, editTime, shiftStart, lateStartCount) => {
    const task = createTask('04 14:00', '06 17:00');
    const records = applyEdits(task, [editTime, { startAt: parseTime('04 09:00') }]);
    const shifts = [createShift(shiftStart, `${shiftStart.slice(0, 2)} 17:00`)];

    expect(getFigures({ ...records, shifts }).lateStartCount).toBe(lateStartCount);
  });

  test('a change to check-in mode misses no earlier check-in', () => {
    const records = applyEdits(TASK, ['06 08:00', { mode: 'checkin' }]);

    expect(getFigures(records).missedCheckInCount).toBe(1);
  });

  test.each([
    ['a change to check-in mode', 'route', { mode: 'checkin' }, 0],
    ['a new title of a check-in task', 'checkin', { title: 'East gate' }, 1],
  ])('%s just before the end', (description, mode, changes, missedCheckInCount) => {
    const task = createTask('04 09:00', '04 17:00', { mode });

    const records = applyEdits(task, ['04 16:55', changes]);

    expect(getFigures(records).missedCheckInCount).toBe(missedCheckInCount);
  });

  test('a member who is removed and added again is not expected in between', () => {
    const assignedAtByUserId = { [MEMBER.id]: parseTime('06 08:00') };
    const records = applyEdits(
      TASK,
      ['05 08:00', { assigneeIds: ['wu'] }],
      ['06 08:00', { assigneeIds: [MEMBER.id], assignedAtByUserId }],
    );

    expect(getFigures(records).absenceCount).toBe(2);
  });

  test('a member who is removed after checking in keeps the day', () => {
    const task = createTask('04 09:00', '04 17:00', { mode: 'checkin' });
    const records = applyEdits(task, ['04 12:00', { assigneeIds: ['wu'] }]);

    const figures = getFigures({ ...records, checkIns: [createCheckIn(task, '04 09:05')] });

    expect(figures).toMatchObject({ workedDayCount: 1, absenceCount: 0 });
  });

  test('a member who is removed before arriving is excused', () => {
    const task = createTask('04 09:00', '04 17:00', { mode: 'checkin' });
    const records = applyEdits(task, ['04 12:00', { assigneeIds: ['wu'] }]);

    const figures = getFigures({ ...records, shifts: [createShift('04 13:00', '04 17:00')] });

    expect(figures).toMatchObject({ absenceCount: 0, lateStartCount: 0, missedCheckInCount: 0 });
  });

  test('a start time that is corrected during the hours applies to them', () => {
    const task = createTask('04 09:00', '04 17:00');
    const records = applyEdits(task, ['04 11:00', { startAt: parseTime('04 10:00') }]);

    const figures = getFigures({ ...records, shifts: [createShift('04 10:00', '04 17:00')] });

    expect(figures.lateStartCount).toBe(0);
  });

  test('hours that are extended after their end are one absence', () => {
    const task = createTask('04 09:00', '04 12:00');

    const records = applyEdits(task, ['04 13:00', { endAt: parseTime('04 17:00') }]);

    expect(getFigures(records).absenceCount).toBe(1);
  });
});

describe('missed check-ins', () => {
  test('a task that is finished within the grace needs none', () => {
    const fields = { mode: 'checkin', status: 'done', updatedAt: parseTime('04 09:10') };

    const figures = getFigures({ tasks: [createTask('04 09:00', '04 17:00', fields)] });

    expect(figures.missedCheckInCount).toBe(0);
  });

  test('a task that is assigned within the grace before its end needs none', () => {
    const fields = { mode: 'checkin', createdAt: parseTime('04 16:55') };

    const figures = getFigures({ tasks: [createTask('04 09:00', '04 17:00', fields)] });

    expect(figures.missedCheckInCount).toBe(0);
  });

  test('a task of three days needs one on each', () => {
    const task = createTask('04 09:00', '06 17:00', { mode: 'checkin' });

    const figures = getFigures({ tasks: [task], checkIns: [createCheckIn(task, '05 09:05')] });

    expect(figures.missedCheckInCount).toBe(2);
  });

  test('one after midnight satisfies a night task', () => {
    const task = createTask('04 22:00', '05 02:00', { mode: 'checkin' });

    const figures = getFigures({ tasks: [task], checkIns: [createCheckIn(task, '05 00:30')] });

    expect(figures.missedCheckInCount).toBe(0);
  });
});

test('the exported total of a member who changed team names both teams', () => {
  const shifts = [
    createShift('04 09:00', '04 17:00', { teamId: 'west' }),
    createShift('20 09:00', '20 17:00'),
  ];

  const lines = listAttendanceLines({ ...buildMarch({ shifts }), now: MONTH.endAt });

  expect(lines.at(-2)).toMatchObject({ teamIds: ['west', 'east'], workedMinutes: 960 });
});

test("a month's weeks start on Monday and are padded", () => {
  const weeks = listMonthWeeks(MONTH, UTC_OFFSET_MINUTES);

  expect([weeks[0], weeks.at(-1)]).toEqual([
    [null, null, null, null, null, 0, 1],
    [30, null, null, null, null, null, null],
  ]);
});

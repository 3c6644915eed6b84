// A month of attendance: one row per person, one entry per day.

import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { isUploadedLate } from '../clock/lateUpload.js';
import { groupTasksByAssignee } from '../task/taskAssignees.js';
import { listTaskVersions } from '../task/taskRevision.js';
import { addMemberLabels } from '../team/memberLabels.js';
import { DAY_MS } from '../time.js';
import { evaluateAssignment, isInterrupted, listDayWindows } from './assignment.js';
import { buildWorkedSpan, countWorkedMinutes } from './workedTime.js';

/** What a day can be marked for, most serious first. */
export const MARK_FIELDS = [
  'absenceCount',
  'lateStartCount',
  'missedCheckInCount',
  'leftRunningCount',
  'lateUploadCount',
];
const FIGURE_FIELDS = ['workedMinutes', 'workedDayCount', ...MARK_FIELDS];

/** Returns the `{ startAt, endAt }` of each day of a range of whole days. */
export function listDays({ startAt, endAt }) {
  return range(startAt, endAt, DAY_MS).map((dayAt) => ({ startAt: dayAt, endAt: dayAt + DAY_MS }));
}

/** A night task's shifts and check-ins can lie one day outside its month. */
export function getRecordRange(month) {
  return { startAt: month.startAt - DAY_MS, endAt: month.endAt + DAY_MS };
}

function sumFigures(entries) {
  return Object.fromEntries(
    FIGURE_FIELDS.map((field) => [field, sumBy(entries, ({ figures }) => figures[field])]),
  );
}

function isOnDay(time, day) {
  return time >= day.startAt && time < day.endAt;
}

function countFigures({ spans, checkIns, assignments }) {
  const listOutcomes = (outcome) => assignments.filter((entry) => entry.outcome === outcome);
  const shifts = spans.map(({ shift }) => shift);
  return {
    workedMinutes: countWorkedMinutes(spans),
    workedDayCount: Number(spans.length > 0 || assignments.some(({ checkIn }) => checkIn !== null)),
    absenceCount: listOutcomes('absent').length,
    // One start can be late for two tasks.
    lateStartCount: uniq(listOutcomes('late').map(({ arrivedAt }) => arrivedAt)).length,
    missedCheckInCount: assignments.filter(({ isCheckInMissed }) => isCheckInMissed).length,
    leftRunningCount: spans.filter(({ isLeftRunning }) => isLeftRunning).length,
    lateUploadCount: [...shifts, ...checkIns].filter(isUploadedLate).length,
  };
}

function buildDays({ shifts, checkIns, tasks }, month, now) {
  const taskWindows = listDays(getRecordRange(month)).flatMap((day) =>
    listDayWindows(
      tasks.filter((task) => task.startAt < day.endAt && task.endAt > day.startAt),
      day,
    ),
  );
  const spans = sortBy(shifts, ['startedAt']).map((shift) => {
    const earlierWindows = taskWindows.filter(
      (taskWindow) => taskWindow.startAt < shift.expiresAt && !isInterrupted(taskWindow),
    );
    return buildWorkedSpan(shift, earlierWindows, now);
  });

  return listDays(month).map((day) => {
    const dayWindows = taskWindows.filter(({ startAt }) => isOnDay(startAt, day));
    const records = {
      spans: spans.filter(({ startAt }) => isOnDay(startAt, day)),
      checkIns: sortBy(
        checkIns.filter(({ createdAt }) => isOnDay(createdAt, day)),
        ['createdAt'],
      ),
      assignments: sortBy(dayWindows, ['startAt']).flatMap(
        (taskWindow) => evaluateAssignment(taskWindow, { spans, checkIns, day, now }) ?? [],
      ),
    };
    return { ...day, ...records, figures: countFigures(records) };
  });
}

export function hasRecords({ spans, checkIns, assignments }) {
  return spans.length + checkIns.length + assignments.length > 0;
}

/** A former member's user document is not readable, so their latest record names them. */
function findStoredName(userId, { shifts, checkIns, tasks }) {
  const record = maxBy([...shifts, ...checkIns], (entry) => entry.startedAt ?? entry.createdAt);
  return record?.userName ?? tasks[0].assigneeNames[tasks[0].assigneeIds.indexOf(userId)];
}

/**
 * Returns `{ rows, figures }` for `month`. A row is `{ userId, name, teamId, isFormerMember, days,
 * figures }`, for everyone with a shift, check-in or task in it, and for every prospector among
 * `members` until the month has ended. `userId` limits it to one member, whose tasks also name
 * others. The records, and the tasks' `revisions`, must cover `getRecordRange(month)`.
 */
export function buildAttendance({
  month,
  members,
  shifts,
  checkIns,
  tasks,
  revisions,
  now,
  userId: onlyUserId,
}) {
  const membersById = new Map(addMemberLabels(members).map((member) => [member.id, member]));
  const shiftsByUserId = groupBy(shifts, ({ userId }) => userId);
  const checkInsByUserId = groupBy(checkIns, ({ userId }) => userId);
  const tasksByUserId = groupTasksByAssignee(listTaskVersions(tasks, revisions));
  const listedIds = members
    .filter(({ role }) => role === 'prospector' && now < month.endAt)
    .map(({ id }) => id);
  const recordedIds = [shiftsByUserId, checkInsByUserId, tasksByUserId].flatMap(Object.keys);

  function buildRow(userId) {
    const member = membersById.get(userId);
    const records = {
      shifts: shiftsByUserId[userId] ?? [],
      checkIns: checkInsByUserId[userId] ?? [],
      tasks: tasksByUserId[userId] ?? [],
    };
    const days = buildDays(records, month, now);
    return {
      userId,
      name: member?.label ?? findStoredName(userId, records),
      teamId: member?.teamId ?? null,
      isFormerMember: member === undefined,
      days,
      figures: sumFigures(days),
    };
  }

  const rows = (onlyUserId ? [onlyUserId] : uniq([...listedIds, ...recordedIds]))
    .map(buildRow)
    .filter(({ userId, days }) => listedIds.includes(userId) || days.some(hasRecords));
  return { rows, figures: sumFigures(rows) };
}

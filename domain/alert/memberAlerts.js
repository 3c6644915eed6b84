// The rules that flag one member for a supervisor.

import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';

import { getMemberState } from '../map/memberState.js';
import { isShiftActive } from '../shift/shift.js';
import { getTaskPhase, isInsideTask, isMajorAccount } from '../task/task.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

const ARRIVAL_GRACE_MS = 15 * MINUTE_MS;
const CHECK_IN_GRACE_MS = 30 * MINUTE_MS;
const MIN_OUTSIDE_DURATION_MS = 5 * MINUTE_MS;
const LOW_BATTERY_LEVEL = 0.2;

/**
 * Returns when assignees are expected at `task` today. A task of several days starts at the same
 * time each day, and nobody is expected before they were assigned.
 */
function getExpectedAt(task, today) {
  const elapsedDayCount = Math.max(0, Math.ceil((today.startAt - task.startAt) / DAY_MS));
  return Math.max(task.startAt + elapsedDayCount * DAY_MS, task.assignedAt);
}

function findRequiredTask({ tasks, today, now }) {
  return tasks.find(
    (task) =>
      !isMajorAccount(task) &&
      getTaskPhase(task, now) === 'active' &&
      now >= getExpectedAt(task, today) + ARRIVAL_GRACE_MS,
  );
}

/** Returns the last point of the member's active shift while it is recent, otherwise null. */
function getLivePoint({ shift, route, now }) {
  const lastPoint = route?.lastPoint;
  if (getMemberState({ shift, lastPoint }, now) !== 'onShift') return null;
  return lastPoint && lastPoint.recordedAt >= shift.startedAt ? lastPoint : null;
}

function checkMockedLocation({ route }) {
  return route?.hasMockedPoints ? [{ kind: 'mockedLocation' }] : [];
}

function checkSignal({ shift, route, now }) {
  const lastPoint = route?.lastPoint;
  if (getMemberState({ shift, lastPoint }, now) !== 'noSignal') return [];
  return [{ kind: 'noSignal', sinceAt: Math.max(shift.startedAt, lastPoint?.recordedAt ?? 0) }];
}

function checkAttendance(memberDay) {
  const { shift, today, now } = memberDay;
  const task = findRequiredTask(memberDay);
  if (!task || (shift !== null && isShiftActive(shift, now))) return [];
  const hasFinishedForToday = shift !== null && task.endAt > today.endAt;
  if (hasFinishedForToday) return [];
  return [{ kind: 'notOnShift', task, sinceAt: getExpectedAt(task, today) }];
}

function checkArea(memberDay) {
  const { shift, route, tasks, now } = memberDay;
  const task = findRequiredTask(memberDay);
  const livePoint = getLivePoint(memberDay);
  if (!task || livePoint === null || now < shift.startedAt + ARRIVAL_GRACE_MS) return [];

  // One fix across the boundary is GPS drift or a street crossing.
  const recentPoints = takeRightWhile(
    route.points,
    (point) => livePoint.recordedAt - point.recordedAt <= MIN_OUTSIDE_DURATION_MS,
  );
  const wasInsideAnyTask = tasks
    .filter((ownTask) => getTaskPhase(ownTask, now) === 'active')
    .some((ownTask) => [livePoint, ...recentPoints].some((point) => isInsideTask(ownTask, point)));
  return wasInsideAnyTask ? [] : [{ kind: 'outsideArea', task }];
}

function checkCheckIns({ tasks, checkIns, today, now }) {
  function isMissed(task) {
    const expectedAt = getExpectedAt(task, today);
    return (
      expectedAt < task.endAt &&
      now > Math.min(expectedAt + CHECK_IN_GRACE_MS, task.endAt) &&
      !checkIns.some((checkIn) => checkIn.taskId === task.id)
    );
  }
  return tasks
    .filter((task) => task.mode === 'checkin' && task.status === 'open' && !isMajorAccount(task))
    .filter(isMissed)
    .map((task) => ({ kind: 'missedCheckIn', task, sinceAt: getExpectedAt(task, today) }));
}

function checkBattery(memberDay) {
  const batteryLevel = getLivePoint(memberDay)?.batteryLevel ?? null;
  const isLow = batteryLevel !== null && batteryLevel <= LOW_BATTERY_LEVEL;
  return isLow ? [{ kind: 'lowBattery', batteryLevel }] : [];
}

const RULES = [
  checkMockedLocation,
  checkSignal,
  checkAttendance,
  checkArea,
  checkCheckIns,
  checkBattery,
];

/**
 * `memberDay` has the member's latest `shift` and `route` (each can be null), their `tasks`, each with
 * `assignedAt`, their `checkIns` of `today`, and `now`.
 */
export function listMemberAlerts(memberDay) {
  return RULES.flatMap((checkRule) => checkRule(memberDay));
}

// The rules that flag one member for a supervisor.

import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';
import { sum } from 'es-toolkit/math/sum';

import { getLastSignalAt, getMemberState } from '../map/memberState.js';
import { isShiftActive } from '../shift/shift.js';
import { isBatteryLow } from '../shift/shiftStatus.js';
import { getTaskPhase, isInsideTask, isMajorAccount } from '../task/task.js';
import { MINUTE_MS } from '../time.js';
import { ARRIVAL_GRACE_MS, getOwnWindow, listWindowCheckIns } from './attendanceWindow.js';

const CHECK_IN_GRACE_MS = 30 * MINUTE_MS;
export const MIN_OUTSIDE_DURATION_MS = 5 * MINUTE_MS;

/** Returns each open assigned task that has a window today, as `{ task, startAt, endAt }`. */
function listTaskWindows(memberDay) {
  return memberDay.tasks
    .filter((task) => task.status === 'open' && !isMajorAccount(task))
    .flatMap((task) => {
      const ownWindow = getOwnWindow(task, memberDay);
      return ownWindow ? [{ task, ...ownWindow }] : [];
    });
}

function findRequiredWindow(memberDay) {
  const { today, now } = memberDay;
  // Every shift ends at 23:59, so a night window has a second grace after midnight.
  return listTaskWindows(memberDay).find(
    ({ startAt, endAt }) =>
      now >= Math.max(startAt, today.startAt) + ARRIVAL_GRACE_MS && now < endAt,
  );
}

/** Returns the last point of the member's active shift while it is recent, otherwise null. */
function getLivePoint({ shift, route, now }) {
  const lastPoint = route?.lastPoint;
  if (getMemberState({ shift, lastPoint }, now) !== 'onShift') return null;
  return lastPoint && lastPoint.recordedAt >= shift.startedAt ? lastPoint : null;
}

/** A further mocked point, also a late one of another shift, is a `revision` that is not dismissed. */
function checkMockedLocation({ route }) {
  if (!route?.hasMockedPoints) return [];
  const { mockedTimes } = route;
  const sinceAt = mockedTimes.at(-1);
  return [{ kind: 'mockedLocation', sinceAt, revision: sum(mockedTimes) }];
}

function checkSignal({ shift, route, now }) {
  const lastPoint = route?.lastPoint;
  if (getMemberState({ shift, lastPoint }, now) !== 'noSignal') return [];
  return [{ kind: 'noSignal', sinceAt: getLastSignalAt({ shift, lastPoint }) }];
}

function checkAttendance(memberDay) {
  const { shift, now } = memberDay;
  const requiredWindow = findRequiredWindow(memberDay);
  if (!requiredWindow || (shift !== null && isShiftActive(shift, now))) return [];
  return [{ kind: 'notOnShift', task: requiredWindow.task, sinceAt: requiredWindow.startAt }];
}

function checkArea(memberDay) {
  const { shift, route, tasks, now } = memberDay;
  const task = findRequiredWindow(memberDay)?.task;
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

function checkCheckIns(memberDay) {
  function isMissed({ task, startAt, endAt }) {
    return (
      memberDay.now > Math.min(startAt + CHECK_IN_GRACE_MS, endAt) &&
      listWindowCheckIns(task, memberDay).length === 0
    );
  }
  return listTaskWindows(memberDay)
    .filter(({ task }) => task.mode === 'checkin')
    .filter(isMissed)
    .map(({ task, startAt }) => ({ kind: 'missedCheckIn', task, sinceAt: startAt }));
}

function checkBattery(memberDay) {
  const livePoint = getLivePoint(memberDay);
  if (livePoint === null || !isBatteryLow(livePoint)) return [];
  return [{ kind: 'lowBattery', batteryLevel: livePoint.batteryLevel }];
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
 * `assignedAt`, their `checkIns` since `getCheckInStartAt`, `today` and `now`.
 */
export function listMemberAlerts(memberDay) {
  return RULES.flatMap((checkRule) => checkRule(memberDay));
}

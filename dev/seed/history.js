// The two previous months, and this month until last week: tasks, shifts, check-ins and leads. They
// have no routes, which would take longer to write than the rest of the seed.

import { range } from 'es-toolkit/math';

import { getPeriodRange, toProjectDate } from '../../domain/period.js';
import { buildShift } from '../../domain/shift/shift.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { convertFromGrid } from '../device/map/streetGrid.js';
import { WORKDAY_OFFSETS, getDailyId } from './calendar.js';
import { DISTRICTS, HISTORY_PLACES } from './locations.js';
import { createRandom } from './random.js';
import { getUser } from './staff.js';
import { buildAssignedTask } from './tasks.js';

const LAST_DAY_OFFSET = -6;
const REST_WEEKDAY = 1;
const TASK_HOURS = [9, 17];
// Each member's workdays repeat this cycle, so that every month has each kind of day.
const CYCLE_LENGTH = 17;
const INCIDENTS_BY_CYCLE_DAY = {
  2: 'late',
  5: 'leftRunning',
  8: 'absent',
  11: 'late',
  13: 'lateUpload',
};
const CHECK_IN_PROBABILITY = 0.9;
// He worked in East Team until the middle of last month.
const FORMER_MEMBER = { ...getUser('guo-tao'), id: 'deng-chao', displayName: 'Deng Chao' };

function listDayOffsets({ nowMs, utcOffsetMinutes, getTime }) {
  const getMonthStartAt = (time) => getPeriodRange('month', time, utcOffsetMinutes).startAt;
  const startAt = getMonthStartAt(getMonthStartAt(getMonthStartAt(nowMs) - 1) - 1);
  return range((startAt - getTime(0, 0)) / DAY_MS, LAST_DAY_OFFSET + 1).filter(
    (dayOffset) =>
      !WORKDAY_OFFSETS.includes(dayOffset) &&
      toProjectDate(getTime(dayOffset, 0), utcOffsetMinutes).getDay() !== REST_WEEKDAY,
  );
}

function buildPastShift({ user, task, dayOffset, incident }, { calendar, random }) {
  const delayMinutes =
    incident === 'late' ? random.nextInteger(20, 70) : random.nextInteger(-15, 10);
  const startedAt = task.startAt + delayMinutes * MINUTE_MS;
  const workedUntilAt = task.endAt + random.nextInteger(-20, 45) * MINUTE_MS;
  const id = getDailyId(user.id, dayOffset);
  const shift = buildShift({ id, user, startedAt, utcOffsetMinutes: calendar.utcOffsetMinutes });
  return {
    ...shift,
    status: 'ended',
    endedAt: incident === 'leftRunning' ? shift.expiresAt : workedUntilAt,
    workedUntilAt,
    uploadedAt: incident === 'lateUpload' ? startedAt + 3 * HOUR_MS : startedAt,
  };
}

function buildDistrictDay({ district, dayOffset, dayIndex }, { calendar, random }) {
  const places = HISTORY_PLACES.filter(({ districtId }) => districtId === district.id);
  const { districtId, leadRate, ...place } = places[dayIndex % places.length];
  const assigneeIds = Object.keys(district.boundsByUserId);
  const { teamId, leadTarget } = district;
  const id = getDailyId(districtId, dayOffset);
  const task = buildAssignedTask(
    { ...place, id, teamId, leadTarget, dayOffset, hours: TASK_HOURS, assigneeIds },
    calendar,
  );
  const fix = { ...convertFromGrid(place.gridPoint), accuracyM: 8 };

  const workdays = assigneeIds.flatMap((userId, memberIndex) => {
    const cycleDay = (dayIndex + 4 * memberIndex + DISTRICTS.indexOf(district)) % CYCLE_LENGTH;
    const incident = INCIDENTS_BY_CYCLE_DAY[cycleDay];
    if (incident === 'absent') return [];
    const user = getUser(userId);
    const shift = buildPastShift({ user, task, dayOffset, incident }, { calendar, random });
    const hasCheckIn = task.mode === 'checkin' && random.nextBoolean(CHECK_IN_PROBABILITY);
    const recordedAt = Math.max(shift.startedAt, task.startAt) + 5 * MINUTE_MS;
    return [{ user, task, shift, dayOffset, leadRate, hasCheckIn, fix: { ...fix, recordedAt } }];
  });
  return { task, workdays };
}

/**
 * Returns the `tasks`, the `shifts`, and the `workdays` from which check-ins and leads are built:
 * `{ user, task, shift, dayOffset, leadRate, hasCheckIn, fix }`.
 */
export function buildHistory(calendar) {
  const context = { calendar, random: createRandom(7_000_003) };
  const dayOffsets = listDayOffsets(calendar);
  const districtDays = dayOffsets.flatMap((dayOffset, dayIndex) =>
    DISTRICTS.map((district) => buildDistrictDay({ district, dayOffset, dayIndex }, context)),
  );
  const workdays = districtDays.flatMap((districtDay) => districtDay.workdays);
  const departureDayOffset = dayOffsets[0] + 45;
  const formerShifts = workdays
    .filter(({ user, dayOffset }) => user.id === 'guo-tao' && dayOffset < departureDayOffset)
    .map((workday) => buildPastShift({ ...workday, user: FORMER_MEMBER }, context));

  return {
    tasks: districtDays.map(({ task }) => task),
    shifts: [...workdays.map(({ shift }) => shift), ...formerShifts],
    workdays,
  };
}

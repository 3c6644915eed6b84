// One shift per member and workday, with a route along the streets.

import { buildShift } from '../../domain/shift/shift.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time.js';
import { WORKDAY_OFFSETS, getDailyId } from './calendar.js';
import { DISTRICTS } from './locations.js';
import { createRandom } from './random.js';
import { getUser } from './staff.js';
import { createStreetWalker } from './streetWalker.js';

const SAMPLE_INTERVAL_MS = 30 * SECOND_MS;
const STEP_DISTANCE_M = 29;
const STOP_PROBABILITY = 0.08;

// How today differs from an ordinary day. Guo Tao is assigned but has not started a shift.
const ABSENT_USER_ID = 'guo-tao';
const TODAY_OPTIONS_BY_USER_ID = {
  'li-na': { startHour: 9.04, endHour: 11.95, gapHours: [11.1, 11.2] },
  'zhang-wei': { startHour: 12.05, start: { column: 4, row: 1 }, gapHours: [12.75, 12.85] },
  'yang-fan': { startHour: 10.5, start: { column: -1, row: 4 }, lastPointAgeMs: 18 * MINUTE_MS },
  'luo-xin': { startHour: 10.8, initialBatteryLevel: 0.26 },
  'liu-jia': { startHour: 11.2, start: { column: 0, row: 3 }, mockedHours: [12.6, 12.9] },
  'chen-siyuan': { startHour: 11.5, bounds: { west: 5, east: 7, north: 4, south: 9 } },
};

function buildRoute({ user, district, dayOffset, calendar, random }) {
  const isToday = dayOffset === 0;
  const {
    bounds = district.boundsByUserId[user.id],
    start = {
      column: random.nextInteger(bounds.west, bounds.east + 1),
      row: random.nextInteger(bounds.north, bounds.south + 1),
    },
    startHour = random.nextFloat(9, 10),
    endHour = isToday ? null : random.nextFloat(13, 15),
    initialBatteryLevel = random.nextFloat(0.8, 1),
    gapHours = [0, 0],
    mockedHours = [0, 0],
    lastPointAgeMs = 0,
  } = (isToday && TODAY_OPTIONS_BY_USER_ID[user.id]) || {};

  const getTime = (hour) => calendar.getTime(dayOffset, hour);
  const isInHours = (timeMs, hours) => timeMs >= getTime(hours[0]) && timeMs < getTime(hours[1]);
  const walker = createStreetWalker({ start, bounds, random });
  const shift = {
    ...buildShift({
      id: getDailyId(user.id, dayOffset),
      user,
      startedAt: getTime(startHour),
      utcOffsetMinutes: calendar.utcOffsetMinutes,
    }),
    endedAt: endHour === null ? null : getTime(endHour),
    workedUntilAt: endHour === null ? null : getTime(endHour),
    status: endHour === null ? 'active' : 'ended',
  };

  function createNextPoint(recordedAt, distanceM = STEP_DISTANCE_M) {
    const elapsedHours = (recordedAt - shift.startedAt) / HOUR_MS;
    return {
      ...walker.moveForward(distanceM),
      accuracyM: random.nextInteger(5, 14),
      recordedAt,
      batteryLevel: Math.max(0.05, initialBatteryLevel - 0.06 * elapsedHours),
      isMocked: isInHours(recordedAt, mockedHours),
      followsGap: isInHours(recordedAt - SAMPLE_INTERVAL_MS, gapHours),
    };
  }

  const points = [];
  const lastPointAt = shift.endedAt ?? calendar.nowMs - lastPointAgeMs;
  let stopEndAt = 0;
  for (let timeMs = shift.startedAt; timeMs <= lastPointAt; timeMs += SAMPLE_INTERVAL_MS) {
    const isInGap = isInHours(timeMs, gapHours);
    const isWalking = isInGap || timeMs >= stopEndAt;
    const point = createNextPoint(timeMs, isWalking ? STEP_DISTANCE_M : 0);
    if (!isInGap) points.push(point);
    if (isWalking && random.nextBoolean(STOP_PROBABILITY)) {
      stopEndAt = timeMs + random.nextInteger(4, 36) * MINUTE_MS;
    }
  }

  return {
    shift,
    points,
    dayOffset,
    taskId: getDailyId(district.id, dayOffset),
    isLive: shift.status === 'active' && lastPointAgeMs === 0,
    createNextPoint,
  };
}

/** Returns routes, `{ shift, points, dayOffset, taskId, isLive, createNextPoint(recordedAt) }`. */
export function buildRoutes(calendar) {
  const assignments = DISTRICTS.flatMap((district) =>
    Object.keys(district.boundsByUserId).flatMap((userId) =>
      WORKDAY_OFFSETS.map((dayOffset) => ({ user: getUser(userId), district, dayOffset })),
    ),
  ).filter(({ user, dayOffset }) => user.id !== ABSENT_USER_ID || dayOffset !== 0);

  // Each route has its own generator, because the length of today's routes depends on the minute.
  return assignments.map((assignment, index) =>
    buildRoute({ ...assignment, calendar, random: createRandom(104_729 * (index + 1)) }),
  );
}

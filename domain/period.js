// Calendar periods in a project's time zone, independent of the phone's and the server's zone.

import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { MINUTE_MS } from './time.js';

const PERIOD_FUNCTIONS = {
  day: { getStart: startOfDay, addPeriods: addDays },
  week: { getStart: startOfISOWeek, addPeriods: addWeeks },
  month: { getStart: startOfMonth, addPeriods: addMonths },
};

export const PERIOD_TYPES = Object.keys(PERIOD_FUNCTIONS);

/** Returns a date whose getters, and therefore date-fns, read the project's wall clock. */
export function toProjectDate(timestampMs, utcOffsetMinutes) {
  return new UTCDateMini(timestampMs + utcOffsetMinutes * MINUTE_MS);
}

/** Inverse of `toProjectDate`. */
export function toTimestampMs(projectDate, utcOffsetMinutes) {
  return projectDate.getTime() - utcOffsetMinutes * MINUTE_MS;
}

function formatDayKey(projectDate) {
  return projectDate.toISOString().slice(0, 10);
}

/** Returns the keys of the day, the week (its Monday) and the month that contain `timestampMs`. */
export function getPeriodKeys(timestampMs, utcOffsetMinutes) {
  const projectDate = toProjectDate(timestampMs, utcOffsetMinutes);
  const day = formatDayKey(projectDate);
  return { day, week: formatDayKey(startOfISOWeek(projectDate)), month: day.slice(0, 7) };
}

/** Returns the half-open range of the period of `periodType` that contains `timestampMs`. */
export function getPeriodRange(periodType, timestampMs, utcOffsetMinutes) {
  const { getStart, addPeriods } = PERIOD_FUNCTIONS[periodType];
  const startDate = getStart(toProjectDate(timestampMs, utcOffsetMinutes));
  return {
    startAt: toTimestampMs(startDate, utcOffsetMinutes),
    endAt: toTimestampMs(addPeriods(startDate, 1), utcOffsetMinutes),
  };
}

/** Returns `{ periodType, periodKey, startAt, endAt }` of the period that contains `timestampMs`. */
export function getPeriod(periodType, timestampMs, utcOffsetMinutes) {
  return {
    periodType,
    periodKey: getPeriodKeys(timestampMs, utcOffsetMinutes)[periodType],
    ...getPeriodRange(periodType, timestampMs, utcOffsetMinutes),
  };
}

export function getPreviousPeriod({ periodType, startAt }, utcOffsetMinutes) {
  return getPeriod(periodType, startAt - 1, utcOffsetMinutes);
}

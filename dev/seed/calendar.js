import { getPeriodRange } from '../../domain/period.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';

/** The days on which the seeded teams worked, relative to today. */
export const WORKDAY_OFFSETS = [0, -1, -2, -3, -5, -8, -12, -17];

/** Converts days relative to `nowMs`, and hours on the project's wall clock, to timestamps. */
export function createCalendar(nowMs, utcOffsetMinutes) {
  const { startAt } = getPeriodRange('day', nowMs, utcOffsetMinutes);
  const getTime = (dayOffset, hour) => startAt + dayOffset * DAY_MS + Math.round(hour * HOUR_MS);
  return { nowMs, utcOffsetMinutes, getTime };
}

/** Returns the ID of a daily document, such as "riverside-today" or "riverside-2-days-ago". */
export function getDailyId(prefix, dayOffset) {
  return dayOffset === 0 ? `${prefix}-today` : `${prefix}-${-dayOffset}-days-ago`;
}

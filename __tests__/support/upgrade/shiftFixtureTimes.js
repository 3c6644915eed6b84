// Moves the frozen fixtures to the present, so that no clock needs to be pinned. Every time moves by
// whole hours, until the capture lies within the last hour. The project's time zone moves by the
// same hours, so each record keeps its local time of day, and the capture's day becomes today.

import { getPeriodKeys } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';

// Real time zones start at about -11:00.
const MIN_UTC_OFFSET_HOURS = -11;

const EPOCH_MS_PATTERN = /(?<![\d.+])[12]\d{12}(?!\d)/g;
// The suffix of a route segment's ID: hours since the Unix epoch.
const EPOCH_HOUR_PATTERN = /(?<=_)\d{6}(?=")/g;
const PERIOD_KEY_PATTERN = /(?<![\da-z-])\d{4}-\d\d(-\d\d)?(?![\da-z-])/gi;
const UTC_OFFSET_PATTERN = /(?<="utcOffsetMinutes": )\d+/g;

function calculateShift({ capturedAt, utcOffsetMinutes }, nowMs) {
  const hourCount = Math.floor((nowMs - capturedAt) / HOUR_MS);
  const unwrappedOffsetHours = utcOffsetMinutes / 60 - hourCount;
  const dayCount = Math.ceil((MIN_UTC_OFFSET_HOURS - unwrappedOffsetHours) / 24);
  return { hourCount, dayCount, offsetMinutes: (unwrappedOffsetHours + dayCount * 24) * 60 };
}

function shiftDayKey(dayKey, dayCount) {
  return getPeriodKeys(Date.parse(dayKey) + dayCount * DAY_MS, 0).day;
}

/** Each ranked day has a week and a month to itself, which therefore follow that day. */
function mapRankedPeriodKeys(rankedDayKeys, dayCount) {
  return new Map(
    rankedDayKeys.flatMap((dayKey) => {
      const keys = getPeriodKeys(Date.parse(dayKey), 0);
      const shiftedKeys = getPeriodKeys(Date.parse(dayKey) + dayCount * DAY_MS, 0);
      return ['week', 'month'].map((periodType) => [keys[periodType], shiftedKeys[periodType]]);
    }),
  );
}

/** Returns the fixture text `json` as if it had been captured within the hour before `nowMs`. */
export function shiftFixtureTimes(json, manifest, nowMs) {
  const { hourCount, dayCount, offsetMinutes } = calculateShift(manifest, nowMs);
  const rankedPeriodKeys = mapRankedPeriodKeys(manifest.rankedDayKeys, dayCount);
  return json
    .replace(EPOCH_MS_PATTERN, (timeMs) => Number(timeMs) + hourCount * HOUR_MS)
    .replace(EPOCH_HOUR_PATTERN, (hour) => Number(hour) + hourCount)
    .replace(PERIOD_KEY_PATTERN, (key) => rankedPeriodKeys.get(key) ?? shiftDayKey(key, dayCount))
    .replace(UTC_OFFSET_PATTERN, offsetMinutes);
}

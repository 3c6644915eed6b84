// Conversion between the stages of the sales funnel, and the days that its charts cover.

import { range } from 'es-toolkit/math/range';

import { getPeriodKeys, getPeriodRange } from '../period.js';
import { COUNT_FIELDS, decodeCounts, sumCounts } from './ranking.js';
import { DAY_MS } from '../time.js';

const RECENT_DAY_COUNT = 7;

/**
 * Returns `{ field, rate }` for each stage after the first: its count over the previous stage's,
 * or null when that is zero. A rate can exceed 1, because a stage counts in the period in which
 * it happens and a customer can skip one.
 */
export function listConversions(counts) {
  return COUNT_FIELDS.slice(1).map((field, index) => {
    const previousCount = counts[COUNT_FIELDS[index]];
    return { field, rate: previousCount === 0 ? null : counts[field] / previousCount };
  });
}

/** Returns the `getPeriodKeys` of each day of the week or month, or of the 7 days up to a day. */
export function listChartDays(periodType, now, utcOffsetMinutes) {
  const { startAt, endAt } = getPeriodRange(periodType, now, utcOffsetMinutes);
  const firstDayAt = periodType === 'day' ? endAt - RECENT_DAY_COUNT * DAY_MS : startAt;
  return range(firstDayAt, endAt, DAY_MS).map((dayAt) => getPeriodKeys(dayAt, utcOffsetMinutes));
}

/** Returns the four counts of `dayKey`, totalled over `rankings`. */
export function sumDayCounts(rankings, dayKey) {
  return sumCounts(
    rankings.flatMap((ranking) => ranking.dailyCounts[dayKey] ?? []).map(decodeCounts),
  );
}

// The days that the charts of the sales funnel cover.

import { range } from 'es-toolkit/math/range';

import { getPeriodKeys, getPeriodRange } from '../period.js';
import { decodeCounts, sumCounts } from './ranking.js';
import { DAY_MS } from '../time.js';

const RECENT_DAY_COUNT = 7;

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

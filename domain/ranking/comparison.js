// A figure's change compares the same part of two periods. Rankings store their counts by interval:
// a day's by hour, a week's or a month's by day. A running period is compared through its last
// whole interval.

import { pickBy } from 'es-toolkit/object/pickBy';

import { getPeriodKeys } from '../period.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { updateCohorts } from './cohort.js';
import { calculateScore, decodeCounts, sumCounts } from './ranking.js';

/** Returns a key that sorts by time: the UTC hour within a day, and otherwise `dayKey`. */
export function getIntervalKey(periodType, { dayKey, occurredAt }) {
  return periodType === 'day' ? new Date(occurredAt).toISOString().slice(0, 13) : dayKey;
}

/** Returns how much of each period is compared at `now`: Infinity once `period` has ended. */
export function getComparedDurationMs({ period, previousPeriod }, now) {
  if (period.endAt <= now) return Infinity;
  const elapsedMs = now - period.startAt;
  const intervalElapsedMs = period.periodType === 'day' ? now % HOUR_MS : elapsedMs % DAY_MS;
  return Math.min(elapsedMs - intervalElapsedMs, previousPeriod.endAt - previousPeriod.startAt);
}

/**
 * Returns `{ untilAt, endKeys }`, or null before the first whole interval. `untilAt` ends the
 * compared part of `period`, and `endKeys` are the first interval after it in each period. Both are
 * null when whole periods are compared.
 */
export function buildComparison({ period, previousPeriod }, durationMs, utcOffsetMinutes) {
  if (durationMs <= 0) return null;
  if (durationMs === Infinity) return { untilAt: null, endKeys: null };
  const endKeys = [period, previousPeriod].map(({ periodType, startAt }) => {
    const occurredAt = startAt + durationMs;
    const dayKey = getPeriodKeys(occurredAt, utcOffsetMinutes).day;
    return getIntervalKey(periodType, { dayKey, occurredAt });
  });
  return { untilAt: period.startAt + durationMs, endKeys };
}

function getIntervals({ subjectType, periodType, ...ranking }) {
  if (subjectType === 'source') return ranking.intervalCohorts ?? {};
  return periodType === 'day' ? (ranking.hourlyCounts ?? {}) : ranking.dailyCounts;
}

// An encoded cohort starts with the four counts.
function sumIntervals(intervals) {
  return sumCounts(Object.values(intervals).map(decodeCounts));
}

/** A ranking that was stored without its intervals lacks some until it is rebuilt. */
function hasAllIntervals(ranking) {
  const counts = sumIntervals(getIntervals(ranking));
  return ranking.subjectType === 'source'
    ? counts.leadCount === ranking.leadCount
    : calculateScore(counts) === ranking.score;
}

function truncateRanking(ranking, endKey) {
  const intervals = pickBy(getIntervals(ranking), (counts, key) => key < endKey);
  if (ranking.subjectType !== 'source') return { ...ranking, ...sumIntervals(intervals) };
  const added = Object.entries(intervals).map(([key, cohort]) => ({
    groupKey: key.slice(key.indexOf('/') + 1),
    cohort,
  }));
  return { ...ranking, cohorts: updateCohorts({}, { added, removed: [] }) };
}

/**
 * Limits `[rankings, previousRankings]` to the parts that `comparison` covers: a member's or a
 * team's counts, and a source's cohorts. Returns null when either part is unknown.
 */
export function selectComparedRankings(comparison, rankingsByPeriod) {
  if (comparison === null || rankingsByPeriod.some((rankings) => !rankings)) return null;
  if (comparison.endKeys === null) return rankingsByPeriod;
  if (!rankingsByPeriod.flat().every(hasAllIntervals)) return null;
  return rankingsByPeriod.map((rankings, index) =>
    rankings.map((ranking) => truncateRanking(ranking, comparison.endKeys[index])),
  );
}

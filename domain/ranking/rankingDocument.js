// A ranking document totals the activities of one subject in one team and period, so a team's
// member documents add up to its own. Its key is
// `{ projectId, periodType, periodKey, subjectType, subjectId, teamId }`.
//
// Its `cohorts` follow the leads that were added in the period. The subjects 'task' and 'source'
// exist for these, and count no stage as an activity. `hourlyCounts` and `intervalCohorts` serve
// comparison.js.

import { memoize } from 'es-toolkit/function/memoize';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';

import { PERIOD_TYPES, getPeriodKeys, getPeriodRange } from '../period.js';
import { updateCohorts } from './cohort.js';
import { getIntervalKey } from './comparison.js';
import { encodeSource } from './leadSource.js';
import { calculateScore, decodeCounts, encodeCounts, sumCounts } from './ranking.js';
import { findLatestActivity, getSourceSubjectId } from './rankingActivity.js';

/** The period of a task's ranking. */
export const ALL_TIME = { periodType: 'all', periodKey: 'all' };

const COHORT_GROUP_KEY_GETTERS = {
  member: () => 'all',
  team: () => 'all',
  task: (activity) => activity.memberId,
  source: (activity) => encodeSource(activity.source),
};

// A dayKey is already in the project's time zone, so no offset applies.
const getPeriodKeysOfDay = memoize((dayKey) => getPeriodKeys(Date.parse(dayKey), 0));

export function getRankingId({ projectId, periodType, periodKey, subjectType, subjectId, teamId }) {
  const subjectParts = subjectType === 'team' ? [subjectId] : [subjectId, teamId];
  return [projectId, periodType, periodKey, subjectType, ...subjectParts].join('_');
}

export function getSourceRankingKey({ projectId, periodType, periodKey, teamId }) {
  const subjectId = getSourceSubjectId(teamId);
  return { projectId, periodType, periodKey, subjectType: 'source', subjectId, teamId };
}

export function getTaskRankingKey({ projectId, teamId, taskId }) {
  return { projectId, ...ALL_TIME, subjectType: 'task', subjectId: taskId, teamId };
}

/** Returns the keys of the rankings in which `activity` counts. */
function listRankingKeys({ projectId, memberId, teamId, dayKey, source }) {
  const periodKeys = getPeriodKeysOfDay(dayKey);
  const keys = PERIOD_TYPES.flatMap((periodType) => {
    const teamPeriod = { projectId, periodType, periodKey: periodKeys[periodType], teamId };
    return [
      { ...teamPeriod, subjectType: 'member', subjectId: memberId },
      { ...teamPeriod, subjectType: 'team', subjectId: teamId },
      ...(source ? [getSourceRankingKey(teamPeriod)] : []),
    ];
  });
  if (!source?.taskId) return keys;
  return [...keys, getTaskRankingKey({ projectId, teamId, taskId: source.taskId })];
}

/** Returns a Map from ranking ID to `{ key, activities }`. */
export function groupByRanking(activities) {
  const groups = new Map();
  for (const activity of activities) {
    for (const key of listRankingKeys(activity)) {
      const rankingId = getRankingId(key);
      if (!groups.has(rankingId)) groups.set(rankingId, { key, activities: [] });
      groups.get(rankingId).activities.push(activity);
    }
  }
  return groups;
}

/** Returns the first and the last dayKey of a period. */
export function getDayKeyRange({ periodType, periodKey }) {
  if (periodType === ALL_TIME.periodType) return { firstDayKey: '0000', lastDayKey: '9999' };
  const { startAt, endAt } = getPeriodRange(periodType, Date.parse(periodKey), 0);
  return {
    firstDayKey: getPeriodKeys(startAt, 0).day,
    lastDayKey: getPeriodKeys(endAt - 1, 0).day,
  };
}

/** Returns encoded counts by `getKey(activity)`, after `change` and without empty entries. */
function updateCounts(encodedCounts, { added, removed }, getKey) {
  const countsByKey = mapValues(encodedCounts ?? {}, decodeCounts);
  function addCount(activity, delta) {
    const counts = (countsByKey[getKey(activity)] ??= sumCounts([]));
    counts[activity.countField] += delta;
  }
  for (const activity of added) addCount(activity, 1);
  for (const activity of removed) addCount(activity, -1);
  return mapValues(
    pickBy(countsByKey, (counts) => calculateScore(counts) > 0),
    encodeCounts,
  );
}

/** Returns encoded cohorts by `getKey(activity)`, after `change`. */
function updateActivityCohorts(cohorts, change, getKey) {
  const listEntries = (activities) =>
    activities
      .filter((activity) => activity.cohort)
      .map((activity) => ({ groupKey: getKey(activity), cohort: activity.cohort }));
  return updateCohorts(cohorts ?? {}, mapValues(change, listEntries));
}

/**
 * Returns the encoded counts and cohorts of the ranking of `key`: those of `stored`, which can be
 * null, after the `added` and `removed` activities of `change`.
 */
export function updateTotals({ periodType, subjectType }, stored, change) {
  const getGroupKey = COHORT_GROUP_KEY_GETTERS[subjectType];
  const getInterval = (activity) => getIntervalKey(periodType, activity);
  const totals = {
    dailyCounts: updateCounts(stored?.dailyCounts, change, (activity) => activity.dayKey),
    cohorts: updateActivityCohorts(stored?.cohorts, change, getGroupKey),
  };
  if (subjectType === 'source') {
    const getKey = (activity) => `${getInterval(activity)}/${getGroupKey(activity)}`;
    totals.intervalCohorts = updateActivityCohorts(stored?.intervalCohorts, change, getKey);
  } else if (periodType === 'day') {
    totals.hourlyCounts = updateCounts(stored?.hourlyCounts, change, getInterval);
  }
  return totals;
}

function getSubjectName(key, subject, latestActivity) {
  if (key.subjectType === 'team') return subject?.name ?? key.subjectId;
  if (key.subjectType === 'member') return subject?.displayName ?? latestActivity.memberName;
  return null;
}

/**
 * Returns the ranking document of `key`, or null when the period has no activity. `subject` is the
 * current user or team document, or null, and `totals` come from `updateTotals`.
 */
export function buildRanking({ key, subject, totals, latestActivity }) {
  if (latestActivity === null) return null;
  const counts = sumCounts(Object.values(totals.dailyCounts).map(decodeCounts));
  return {
    id: getRankingId(key),
    ...key,
    subjectName: getSubjectName(key, subject, latestActivity),
    ...counts,
    score: calculateScore(counts),
    lastActivityAt: latestActivity.occurredAt,
    ...totals,
  };
}

/** Like `buildRanking`, from all `activities` that count in the ranking. */
export function buildRankingFromActivities({ key, subject, activities }) {
  return buildRanking({
    key,
    subject,
    totals: updateTotals(key, null, { added: activities, removed: [] }),
    latestActivity: findLatestActivity(activities),
  });
}

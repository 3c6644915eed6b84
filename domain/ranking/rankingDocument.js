// A ranking document totals the activities of one subject (a member or a team) in one team and
// period, so a team's member documents add up to its own. Its key is
// `{ projectId, periodType, periodKey, subjectType, subjectId, teamId }`.

import { memoize } from 'es-toolkit/function/memoize';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';

import { PERIOD_TYPES, getPeriodKeys, getPeriodRange } from '../period.js';
import { calculateScore, encodeCounts, sumCounts } from './ranking.js';
import { findLatestActivity } from './rankingActivity.js';

// A dayKey is already in the project's time zone, so no offset applies.
const getPeriodKeysOfDay = memoize((dayKey) => getPeriodKeys(Date.parse(dayKey), 0));

export function getRankingId({ projectId, periodType, periodKey, subjectType, subjectId, teamId }) {
  const subjectParts = subjectType === 'team' ? [subjectId] : [subjectId, teamId];
  return [projectId, periodType, periodKey, subjectType, ...subjectParts].join('_');
}

/** Returns the keys of the six rankings in which `activity` counts. */
function listRankingKeys({ projectId, memberId, teamId, dayKey }) {
  const periodKeys = getPeriodKeysOfDay(dayKey);
  return PERIOD_TYPES.flatMap((periodType) => {
    const periodKey = periodKeys[periodType];
    return [
      { projectId, periodType, periodKey, subjectType: 'member', subjectId: memberId, teamId },
      { projectId, periodType, periodKey, subjectType: 'team', subjectId: teamId, teamId },
    ];
  });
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
  const { startAt, endAt } = getPeriodRange(periodType, Date.parse(periodKey), 0);
  return {
    firstDayKey: getPeriodKeys(startAt, 0).day,
    lastDayKey: getPeriodKeys(endAt - 1, 0).day,
  };
}

/** Returns `dailyCounts` with the `added` and `removed` activities applied and no empty day. */
export function updateDailyCounts(dailyCounts, { added, removed }) {
  const updatedCounts = { ...dailyCounts };
  function addCount({ dayKey, countField }, delta) {
    const counts = updatedCounts[dayKey] ?? sumCounts([]);
    updatedCounts[dayKey] = { ...counts, [countField]: counts[countField] + delta };
  }
  for (const activity of added) addCount(activity, 1);
  for (const activity of removed) addCount(activity, -1);
  return pickBy(updatedCounts, (counts) => calculateScore(counts) > 0);
}

function getSubjectName(key, subject, latestActivity) {
  if (key.subjectType === 'team') return subject?.name ?? key.subjectId;
  return subject?.displayName ?? latestActivity.memberName;
}

/**
 * Returns the ranking document of `key`, or null when the period has no activity. `subject` is the
 * current user or team document, or null.
 */
export function buildRanking({ key, subject, dailyCounts, latestActivity }) {
  if (latestActivity === null) return null;
  const counts = sumCounts(Object.values(dailyCounts));
  return {
    id: getRankingId(key),
    ...key,
    subjectName: getSubjectName(key, subject, latestActivity),
    ...counts,
    score: calculateScore(counts),
    lastActivityAt: latestActivity.occurredAt,
    dailyCounts: mapValues(dailyCounts, encodeCounts),
  };
}

/** Like `buildRanking`, from all `activities` that count in the ranking. */
export function buildRankingFromActivities({ key, subject, activities }) {
  return buildRanking({
    key,
    subject,
    dailyCounts: updateDailyCounts({}, { added: activities, removed: [] }),
    latestActivity: findLatestActivity(activities),
  });
}

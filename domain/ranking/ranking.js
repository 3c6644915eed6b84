// The ranking score and order.

import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';

export const SCORE_WEIGHTS = {
  leadCount: 1,
  visitCount: 3,
  subscriptionCount: 5,
  signingCount: 10,
};

export const COUNT_FIELDS = Object.keys(SCORE_WEIGHTS);

export const STAGES_BY_COUNT_FIELD = {
  visitCount: 'visited',
  subscriptionCount: 'subscribed',
  signingCount: 'signed',
};

/** Returns the weighted sum of `{ leadCount, visitCount, subscriptionCount, signingCount }`. */
export function calculateScore(counts) {
  return COUNT_FIELDS.reduce((score, field) => score + counts[field] * SCORE_WEIGHTS[field], 0);
}

/** Returns the functions that total, encode and decode records of the numeric `fields`. */
export function createCounter(fields) {
  const buildCounts = (getCount) =>
    Object.fromEntries(fields.map((field, index) => [field, getCount(field, index)]));
  return {
    sum: (rows) => buildCounts((field) => rows.reduce((total, row) => total + row[field], 0)),
    // Counts are stored as one string, because the SDK decodes nested maps slowly.
    encode: (counts) => fields.map((field) => counts[field]).join(','),
    decode(encodedCounts) {
      const values = encodedCounts.split(',');
      return buildCounts((field, index) => Number(values[index]));
    },
  };
}

export const {
  sum: sumCounts,
  encode: encodeCounts,
  decode: decodeCounts,
} = createCounter(COUNT_FIELDS);

/** Returns a copy of `rankings` ordered by higher score, then earlier last activity, then ID. */
export function sortRankings(rankings) {
  return [...rankings].sort(
    (left, right) =>
      right.score - left.score ||
      left.lastActivityAt - right.lastActivityAt ||
      (left.subjectId < right.subjectId ? -1 : 1),
  );
}

/** Returns `rankings` in the order of `sortRankings`, each with its `rank` from 1. */
export function assignRanks(rankings) {
  return sortRankings(rankings).map((ranking, index) => ({ ...ranking, rank: index + 1 }));
}

/**
 * Returns one row for each subject of `rankings`, with the totals of its documents. A member who
 * scored in several teams has their `teamIds`, latest first, and the other fields of the latest.
 */
export function mergeRankingsBySubject(rankings) {
  const latestFirst = orderBy(rankings, ['lastActivityAt'], ['desc']);
  return Object.values(groupBy(latestFirst, (ranking) => ranking.subjectId)).map((documents) => {
    const counts = sumCounts(documents);
    const teamIds = documents.map((document) => document.teamId);
    return { ...documents[0], ...counts, score: calculateScore(counts), teamIds };
  });
}

/**
 * Returns whose results `profile` answers for, and the `teamId` within which they are ranked, or
 * null for the project. A null `subjectId` stands for every team.
 */
export function getOwnSubject({ id, role, teamId }) {
  return role === 'prospector'
    ? { subjectType: 'member', subjectId: id, teamId }
    : { subjectType: 'team', subjectId: teamId, teamId: null };
}

/** Returns `rankedRows`, then a row with a null `rank` for each other one of `subjects`. */
export function addUnrankedRows(rankedRows, subjects) {
  const rankedIds = new Set(rankedRows.map((row) => row.subjectId));
  const emptyResults = { ...sumCounts([]), score: 0, rank: null, teamIds: [] };
  const otherSubjects = subjects.filter(({ subjectId }) => !rankedIds.has(subjectId));
  return [...rankedRows, ...otherSubjects.map((subject) => ({ ...emptyResults, ...subject }))];
}

/** Returns the `rankedRows` of `teams`, then a row with a null `rank` for each other team. */
export function listTeamStandings(teams, rankedRows) {
  const teamIds = new Set(teams.map((team) => team.id));
  return addUnrankedRows(
    rankedRows.filter((row) => teamIds.has(row.subjectId)),
    teams.map((team) => ({ subjectId: team.id, subjectName: team.name })),
  );
}

/**
 * Returns `rows`, each with the `change` of `field` in `comparedRows`, which are the rows of the
 * period and of the previous one. It is null without them.
 */
export function addChanges(rows, comparedRows, field) {
  if (!comparedRows) return rows.map((row) => ({ ...row, change: null }));
  const [values, previousValues] = comparedRows.map(
    (periodRows) => new Map(periodRows.map((row) => [row.subjectId, row[field]])),
  );
  return rows.map((row) => ({
    ...row,
    change: (values.get(row.subjectId) ?? 0) - (previousValues.get(row.subjectId) ?? 0),
  }));
}

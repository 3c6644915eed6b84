// Recalculates ranking documents from `rankingActivities`. Each transaction covers one subject and
// one month, so the lead trigger can run at the same time.

import { chunk, groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

import { findLatestActivity } from '../../../domain/rankingActivity.js';
import {
  buildRanking,
  getDayKeyRange,
  getRankingId,
  groupByRanking,
  updateDailyCounts,
} from '../../../domain/rankingDocument.js';
import { getDatabase, readDocuments } from '../database.js';
import { buildSubjectActivitiesQuery } from './rankings.query.js';
import { readDocumentsById, readSubject, writeDocument } from './rankingStore.js';

const PARALLEL_TRANSACTION_COUNT = 8;

function getPartitionKey({ projectId, subjectId, periodKey }) {
  return [projectId, subjectId, periodKey.slice(0, 'YYYY-MM'.length)].join('_');
}

function readPartitionActivities(transaction, keys) {
  const dayKeys = keys.flatMap((key) => Object.values(getDayKeyRange(key))).sort();
  const range = { firstDayKey: dayKeys[0], lastDayKey: dayKeys.at(-1) };
  return readDocuments(buildSubjectActivitiesQuery({ ...keys[0], ...range }), transaction);
}

function aggregateActivities({ key, activities }, subject) {
  return buildRanking({
    key,
    subject,
    dailyCounts: updateDailyCounts({}, { added: activities, removed: [] }),
    latestActivity: findLatestActivity(activities),
  });
}

function recalculatePartition(keys) {
  return getDatabase().runTransaction(async (transaction) => {
    const rankingIds = keys.map(getRankingId);
    const storedRankings = await readDocumentsById(transaction, 'rankings', rankingIds);
    const subject = await readSubject(transaction, keys[0]);
    const groups = groupByRanking(await readPartitionActivities(transaction, keys));

    const result = { writtenCount: 0, deletedCount: 0 };
    for (const [index, rankingId] of rankingIds.entries()) {
      const group = groups.get(rankingId);
      const ranking = group ? aggregateActivities(group, subject) : null;
      if (isEqual(ranking, storedRankings[index])) continue;
      writeDocument(transaction, 'rankings', rankingId, ranking);
      if (ranking === null) result.deletedCount += 1;
      else result.writtenCount += 1;
    }
    return result;
  });
}

/** Writes each ranking of the distinct `keys` that is wrong, and deletes each that is empty. */
export async function recalculateRankings(keys) {
  const partitions = Object.values(groupBy(keys, getPartitionKey));
  const results = [];
  for (const batch of chunk(partitions, PARALLEL_TRANSACTION_COUNT)) {
    results.push(...(await Promise.all(batch.map(recalculatePartition))));
  }
  return {
    writtenCount: sumBy(results, (result) => result.writtenCount),
    deletedCount: sumBy(results, (result) => result.deletedCount),
  };
}

// Recalculates ranking documents from `rankingActivities`. A ranking's snapshot is read before its
// activities, so a lead that is counted in between makes the write fail with a conflict.

import { chunk } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { decodeSnapshot } from '../../../domain/documentCodec.js';
import {
  buildRankingFromActivities,
  getDayKeyRange,
  groupByRanking,
} from '../../../domain/ranking/rankingDocument.js';
import { getDatabase } from '../database.js';
import { isConflict, retryOnConflict, writeIfUnchanged } from './conditionalWrite.js';
import { buildProjectActivitiesQuery, buildSubjectActivitiesQuery } from './rankings.query.js';
import { readRankingSnapshots, readSubjects, scanDocuments } from './rankingStore.js';

const RANKINGS_PER_BATCH = 100;
const PARALLEL_QUERY_COUNT = 20;

/** Writes the rankings of `keys` from the activity `groups`, and returns the IDs that changed. */
async function commitRankings(keys, snapshots, groups) {
  const subjectsById = await readSubjects(getDatabase(), keys);
  const batch = getDatabase().batch();
  const changedIds = [];
  for (const [index, key] of keys.entries()) {
    const snapshot = snapshots[index];
    const subject = subjectsById.get(key.subjectId);
    const activities = groups.get(snapshot.id)?.activities ?? [];
    const ranking = buildRankingFromActivities({ key, subject, activities });
    // An equal ranking is written too, for the precondition.
    writeIfUnchanged(batch, snapshot, ranking);
    if (!isEqual(ranking, decodeSnapshot(snapshot))) changedIds.push(snapshot.id);
  }
  await batch.commit();
  return changedIds;
}

function recalculateRanking(key) {
  return retryOnConflict(async () => {
    const snapshots = await readRankingSnapshots([key]);
    const descriptor = buildSubjectActivitiesQuery({ ...key, ...getDayKeyRange(key) });
    return commitRankings([key], snapshots, groupByRanking(await scanDocuments(descriptor)));
  });
}

/** Recalculates the rankings of `keys` with one query each, and returns the IDs that changed. */
export async function recalculateRankings(keys) {
  const results = [];
  for (const parallelKeys of chunk(keys, PARALLEL_QUERY_COUNT)) {
    results.push(...(await Promise.all(parallelKeys.map(recalculateRanking))));
  }
  return results.flat();
}

/** Like `recalculateRankings` for all `keys` of a project, with one scan of its activities. */
export async function recalculateProjectRankings(projectId, keys) {
  const batches = [];
  for (const batchKeys of chunk(keys, RANKINGS_PER_BATCH)) {
    batches.push({ batchKeys, snapshots: await readRankingSnapshots(batchKeys) });
  }
  const groups = groupByRanking(await scanDocuments(buildProjectActivitiesQuery({ projectId })));

  const results = [];
  for (const { batchKeys, snapshots } of batches) {
    try {
      results.push(await commitRankings(batchKeys, snapshots, groups));
    } catch (error) {
      if (!isConflict(error)) throw error;
      results.push(await recalculateRankings(batchKeys));
    }
  }
  return results.flat();
}

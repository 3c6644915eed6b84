// Keeps the rankings current. `rankingActivities` records what is already counted, and each
// transaction applies the difference between that and the lead's current state. A repeated or late
// event therefore finds no difference.

import { differenceWith } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';

import { COUNT_FIELDS } from '../../../domain/ranking.js';
import {
  RANKED_LEAD_FIELDS,
  findLatestActivity,
  getActivityId,
  listActivities,
} from '../../../domain/rankingActivity.js';
import {
  buildRanking,
  getDayKeyRange,
  groupByRanking,
  updateDailyCounts,
} from '../../../domain/rankingDocument.js';
import { readDocument, readDocuments } from '../database.js';
import { buildSubjectActivitiesQuery } from './rankings.query.js';
import {
  readDocumentsById,
  readSubject,
  runRankingTransaction,
  writeDocument,
} from './rankingStore.js';

async function readActivityChange(transaction, leadId, utcOffsetMinutes) {
  const activityIds = COUNT_FIELDS.map((countField) => getActivityId(leadId, countField));
  const lead = await readDocument(`leads/${leadId}`, transaction);
  const documents = await readDocumentsById(transaction, 'rankingActivities', activityIds);
  const counted = documents.filter((activity) => activity !== null);
  const expected = listActivities(lead, utcOffsetMinutes);
  return {
    added: differenceWith(expected, counted, isEqual),
    removed: differenceWith(counted, expected, isEqual),
  };
}

/** Returns the latest activity of the `stored` ranking once the change is applied, or null. */
async function readLatestActivity(transaction, stored, { added, removed }) {
  if (stored === null || added.some(({ occurredAt }) => occurredAt > stored.lastActivityAt)) {
    return findLatestActivity(added);
  }
  const descriptor = buildSubjectActivitiesQuery({ ...stored, ...getDayKeyRange(stored) });
  const candidates = await readDocuments({ ...descriptor, limit: removed.length + 1 }, transaction);
  return findLatestActivity([...differenceWith(candidates, removed, isEqual), ...added]);
}

/** Returns `[rankingId, ranking or null]` for each ranking that the change affects. */
async function calculateRankings(transaction, { added, removed }) {
  const groups = groupByRanking([...added, ...removed]);
  const storedRankings = await readDocumentsById(transaction, 'rankings', [...groups.keys()]);
  const readSubjectOnce = memoize((key) => readSubject(transaction, key), {
    getCacheKey: (key) => key.subjectId,
  });

  return Promise.all(
    [...groups].map(async ([rankingId, { key, activities }], index) => {
      const stored = storedRankings[index];
      const change = {
        added: added.filter((activity) => activities.includes(activity)),
        removed: removed.filter((activity) => activities.includes(activity)),
      };
      const ranking = buildRanking({
        key,
        subject: await readSubjectOnce(key),
        dailyCounts: updateDailyCounts(stored?.dailyCounts ?? {}, change),
        latestActivity: await readLatestActivity(transaction, stored, change),
      });
      return [rankingId, ranking];
    }),
  );
}

/** Updates the rankings after a lead changed from `before` to `after`. Either can be null. */
export async function applyLeadChange(before, after) {
  if (RANKED_LEAD_FIELDS.every((field) => before?.[field] === after?.[field])) return;

  const { id: leadId, projectId } = after ?? before;
  const project = await readDocument(`projects/${projectId}`);
  if (project === null) return;

  await runRankingTransaction(async (transaction) => {
    const change = await readActivityChange(transaction, leadId, project.utcOffsetMinutes);
    if (change.added.length === 0 && change.removed.length === 0) return;

    for (const [rankingId, ranking] of await calculateRankings(transaction, change)) {
      writeDocument(transaction, 'rankings', rankingId, ranking);
    }
    // A modified activity is in both lists; its added entry replaces its removed entry.
    const activitiesById = new Map([
      ...change.removed.map((activity) => [activity.id, null]),
      ...change.added.map((activity) => [activity.id, activity]),
    ]);
    for (const [activityId, activity] of activitiesById) {
      writeDocument(transaction, 'rankingActivities', activityId, activity);
    }
  });
}

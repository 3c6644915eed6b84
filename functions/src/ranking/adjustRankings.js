// Applies one lead's added and removed activities to the rankings.

import { differenceBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { decodeSnapshot } from '../../../domain/documentCodec.js';
import { findLatestActivity } from '../../../domain/ranking/rankingActivity.js';
import {
  buildRanking,
  getDayKeyRange,
  groupByRanking,
  updateTotals,
} from '../../../domain/ranking/rankingDocument.js';
import { readDocument, readDocuments } from '../database.js';
import { StaleReadError, writeIfUnchanged } from './conditionalWrite.js';
import { buildSubjectActivitiesQuery } from './rankings.query.js';
import { readRankingSnapshots, readSubjects } from './rankingStore.js';

/** Returns the latest activity of the `stored` ranking that is not in `removed`, or null. */
async function readLatestRemaining(transaction, stored, removed) {
  if (stored === null) return null;
  const { lastActivityAt, subjectName } = stored;
  if (removed.every(({ occurredAt }) => occurredAt < lastActivityAt)) {
    return { occurredAt: lastActivityAt, memberName: subjectName };
  }

  // In the transaction, the query would lock the range in which teammates add activities.
  const descriptor = buildSubjectActivitiesQuery({ ...stored, ...getDayKeyRange(stored) });
  const activities = await readDocuments({ ...descriptor, limit: removed.length + 1 });
  const [latest] = differenceBy(activities, removed, ({ id }) => id);
  if (latest === undefined) return null;
  const locked = await readDocument(`rankingActivities/${latest.id}`, transaction);
  if (!isEqual(locked, latest)) throw new StaleReadError(`Activity ${latest.id} changed`);
  return latest;
}

/** Adds the ranking writes to `transaction`, which can then fail with a conflict. */
export async function adjustRankings(transaction, change) {
  const groups = groupByRanking([...change.added, ...change.removed]);
  const keys = [...groups.values()].map((group) => group.key);
  const subjectsById = await readSubjects(transaction, keys);

  const writes = [];
  for (const snapshot of await readRankingSnapshots(keys)) {
    const { key, activities } = groups.get(snapshot.id);
    const stored = decodeSnapshot(snapshot);
    const added = change.added.filter((activity) => activities.includes(activity));
    const removed = change.removed.filter((activity) => activities.includes(activity));
    const remaining = await readLatestRemaining(transaction, stored, removed);
    const ranking = buildRanking({
      key,
      subject: subjectsById.get(key.subjectId),
      totals: updateTotals(key, stored, { added, removed }),
      latestActivity: findLatestActivity(remaining === null ? added : [remaining, ...added]),
    });
    writes.push({ snapshot, ranking });
  }
  for (const { snapshot, ranking } of writes) writeIfUnchanged(transaction, snapshot, ranking);
}

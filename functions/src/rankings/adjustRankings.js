// Applies one lead's added and removed activities to the rankings. A whole team writes the same
// ranking documents, and transactions that all read-lock them deadlock. The rankings are therefore
// read outside the transaction and written with a precondition on their update time.

import { memoize } from 'es-toolkit/function';
import { GrpcStatus } from 'firebase-admin/firestore';

import { decodeSnapshot, encodeDocument } from '../../../domain/documentCodec.js';
import { findLatestActivity } from '../../../domain/rankingActivity.js';
import {
  buildRanking,
  getDayKeyRange,
  groupByRanking,
  updateDailyCounts,
} from '../../../domain/rankingDocument.js';
import { getDatabase, readDocuments } from '../database.js';
import { buildSubjectActivitiesQuery } from './rankings.query.js';
import { readSubject } from './rankingStore.js';

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Returns true when `error` means that a ranking changed between its read and the commit. */
export function isWriteConflict(error) {
  return CONFLICT_CODES.includes(error.code);
}

/** Returns the activities that can be the latest of the `stored` ranking without the `removed`. */
async function readLatestCandidates(transaction, stored, removed) {
  if (stored === null) return [];
  const { lastActivityAt, teamId, subjectName } = stored;
  if (removed.every(({ occurredAt }) => occurredAt < lastActivityAt)) {
    return [{ occurredAt: lastActivityAt, teamId, memberName: subjectName }];
  }
  const descriptor = buildSubjectActivitiesQuery({ ...stored, ...getDayKeyRange(stored) });
  const activities = await readDocuments({ ...descriptor, limit: removed.length + 1 }, transaction);
  return activities.filter((activity) => !removed.some(({ id }) => id === activity.id));
}

function writeIfUnchanged(transaction, snapshot, ranking) {
  const precondition = snapshot.exists
    ? { lastUpdateTime: snapshot.updateTime }
    : { exists: false };
  if (ranking === null) transaction.delete(snapshot.ref, precondition);
  else if (snapshot.exists) transaction.update(snapshot.ref, encodeDocument(ranking), precondition);
  else transaction.create(snapshot.ref, encodeDocument(ranking));
}

/** Adds the ranking writes to `transaction`, whose commit can then fail with a write conflict. */
export async function adjustRankings(transaction, change) {
  const groups = groupByRanking([...change.added, ...change.removed]);
  const references = [...groups.keys()].map((id) => getDatabase().doc(`rankings/${id}`));
  const readSubjectOnce = memoize((key) => readSubject(transaction, key), {
    getCacheKey: (key) => key.subjectId,
  });

  const writes = [];
  for (const snapshot of await getDatabase().getAll(...references)) {
    const { key, activities } = groups.get(snapshot.id);
    const stored = decodeSnapshot(snapshot);
    const added = change.added.filter((activity) => activities.includes(activity));
    const removed = change.removed.filter((activity) => activities.includes(activity));
    const candidates = await readLatestCandidates(transaction, stored, removed);
    const ranking = buildRanking({
      key,
      subject: await readSubjectOnce(key),
      dailyCounts: updateDailyCounts(stored?.dailyCounts ?? {}, { added, removed }),
      latestActivity: findLatestActivity([...candidates, ...added]),
    });
    writes.push({ snapshot, ranking });
  }
  for (const { snapshot, ranking } of writes) writeIfUnchanged(transaction, snapshot, ranking);
}

// Firestore access shared by the ranking triggers and the rebuild.

import { differenceBy, uniqBy } from 'es-toolkit/array';

import { decodeSnapshot, encodeDocument } from '../../../domain/documentCodec.js';
import { getRankingId } from '../../../domain/ranking/rankingDocument.js';
import { createQuery, getDatabase } from '../database.js';

const PAGE_SIZE = 20_000;
const SUBJECT_COLLECTIONS = { member: 'users', team: 'teams' };

/** Returns the document, or null, for each of `ids`. `fieldMask` limits the fields that are read. */
export async function readDocumentsById(transaction, collection, ids, fieldMask) {
  const references = ids.map((id) => getDatabase().collection(collection).doc(id));
  const snapshots = await transaction.getAll(...references, { fieldMask });
  return snapshots.map(decodeSnapshot);
}

/** Returns the snapshot of each ranking of `keys`, without locking it. */
export function readRankingSnapshots(keys) {
  const rankings = getDatabase().collection('rankings');
  return getDatabase().getAll(...keys.map((key) => rankings.doc(getRankingId(key))));
}

/**
 * Returns a Map from each subjectId of `keys` to its user or team document, or null. `reader` is a
 * transaction or the database.
 */
export async function readSubjects(reader, keys) {
  const references = uniqBy(keys, (key) => key.subjectId).map((key) =>
    getDatabase().collection(SUBJECT_COLLECTIONS[key.subjectType]).doc(key.subjectId),
  );
  const snapshots = await reader.getAll(...references);
  return new Map(snapshots.map((snapshot) => [snapshot.id, decodeSnapshot(snapshot)]));
}

/** Writes the `added` activities, and deletes each `removed` activity that none of them replaces. */
export function writeActivities(transaction, { added, removed }) {
  const activities = getDatabase().collection('rankingActivities');
  for (const activity of differenceBy(removed, added, ({ id }) => id)) {
    transaction.delete(activities.doc(activity.id));
  }
  for (const activity of added) {
    transaction.set(activities.doc(activity.id), encodeDocument(activity));
  }
}

/** Returns every document of `descriptor`, read in pages. `fieldMask` limits the fields. */
export async function scanDocuments(descriptor, fieldMask) {
  const pageQuery = createQuery({ ...descriptor, limit: PAGE_SIZE });
  const query = fieldMask ? pageQuery.select(...fieldMask) : pageQuery;
  const pages = [];
  let page = null;
  do {
    page = await (page === null ? query : query.startAfter(page.docs.at(-1))).get();
    pages.push(page.docs.map(decodeSnapshot));
  } while (page.size === PAGE_SIZE);
  return pages.flat();
}

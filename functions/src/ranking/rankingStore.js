// Firestore access shared by the ranking triggers and the rebuild.

import { compact, differenceBy, uniq, uniqBy } from 'es-toolkit/array';

import { decodeSnapshot, encodeDocument } from '../../../domain/documentCodec.js';
import { listActivities } from '../../../domain/ranking/rankingActivity.js';
import { getRankingId } from '../../../domain/ranking/rankingDocument.js';
import { createQuery, getDatabase } from '../database.js';

const PAGE_SIZE = 20_000;
// A client writes `sourceTaskId`, and other text would not be a valid document path.
const TASK_ID_PATTERN = /^[A-Za-z0-9][\w-]*$/;
const SUBJECT_COLLECTIONS = { member: 'users', team: 'teams' };

async function readDocumentMap(reader, references) {
  const snapshots = references.length === 0 ? [] : await reader.getAll(...references);
  return new Map(snapshots.map((snapshot) => [snapshot.id, decodeSnapshot(snapshot)]));
}

/** Returns the snapshot of each ranking of `keys`, without locking it. */
export function readRankingSnapshots(keys) {
  const rankings = getDatabase().collection('rankings');
  return getDatabase().getAll(...keys.map((key) => rankings.doc(getRankingId(key))));
}

/**
 * Returns a Map from each member and team of `keys` to its document, or null. `reader` is a
 * transaction or the database.
 */
export async function readSubjects(reader, keys) {
  const namedKeys = keys.filter((key) => key.subjectType in SUBJECT_COLLECTIONS);
  const references = uniqBy(namedKeys, (key) => key.subjectId).map((key) =>
    getDatabase().collection(SUBJECT_COLLECTIONS[key.subjectType]).doc(key.subjectId),
  );
  return readDocumentMap(reader, references);
}

function readSourceTasks(reader, leads) {
  const taskIds = uniq(compact(leads.map((lead) => lead?.sourceTaskId))).filter((id) =>
    TASK_ID_PATTERN.test(id),
  );
  const references = taskIds.map((id) => getDatabase().collection('tasks').doc(id));
  return readDocumentMap(reader, references);
}

/** Returns the activities of `leads`, which can be null, with the sources that their tasks give. */
export async function readExpectedActivities(reader, leads, utcOffsetMinutes) {
  const tasksById = await readSourceTasks(reader, leads);
  return leads.flatMap((lead) =>
    listActivities(lead, utcOffsetMinutes, tasksById.get(lead?.sourceTaskId)),
  );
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

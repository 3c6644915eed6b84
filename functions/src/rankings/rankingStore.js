// Firestore access shared by the ranking triggers and the rebuild.

import { differenceBy } from 'es-toolkit/array';

import { decodeSnapshot, encodeDocument } from '../../../domain/documentCodec.js';
import { createQuery, getDatabase, readDocument } from '../database.js';

const PAGE_SIZE = 10_000;
const SUBJECT_COLLECTIONS = { member: 'users', team: 'teams' };

/** Returns the document, or null, for each of `ids`. `fieldMask` limits the fields that are read. */
export async function readDocumentsById(transaction, collection, ids, fieldMask) {
  const references = ids.map((id) => getDatabase().collection(collection).doc(id));
  const snapshots = await transaction.getAll(...references, { fieldMask });
  return snapshots.map(decodeSnapshot);
}

/** Returns the user or team document of a ranking key, or null. */
export function readSubject(transaction, { subjectType, subjectId }) {
  return readDocument(`${SUBJECT_COLLECTIONS[subjectType]}/${subjectId}`, transaction);
}

/** Replaces the document `id` with `document`, or deletes it when `document` is null. */
export function writeDocument(transaction, collection, id, document) {
  const reference = getDatabase().collection(collection).doc(id);
  if (document === null) transaction.delete(reference);
  else transaction.set(reference, encodeDocument(document));
}

/** Writes the `added` activities, and deletes each `removed` activity that none of them replaces. */
export function writeActivities(transaction, { added, removed }) {
  for (const activity of differenceBy(removed, added, ({ id }) => id)) {
    writeDocument(transaction, 'rankingActivities', activity.id, null);
  }
  for (const activity of added) {
    writeDocument(transaction, 'rankingActivities', activity.id, activity);
  }
}

/** Yields every document of `descriptor`, read in pages. `fieldMask` limits the fields. */
export async function* scanDocuments(descriptor, fieldMask) {
  const pageQuery = createQuery({ ...descriptor, limit: PAGE_SIZE });
  const query = fieldMask ? pageQuery.select(...fieldMask) : pageQuery;
  let page = await query.get();
  yield* page.docs.map(decodeSnapshot);
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).get();
    yield* page.docs.map(decodeSnapshot);
  }
}

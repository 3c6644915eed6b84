// Admin SDK access shared by the functions and the operator commands.

import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { decodeSnapshot, encodeDocument, encodeField } from '../../domain/documentCodec.js';
import { InputError } from '../../domain/inputError.js';
import { addWriteStamp } from '../../domain/lead/writeStamp.js';

const DEFAULT_APP_NAME = '[DEFAULT]';

// The project is always explicit: one inferred from credentials could be another environment's.
function initializeAdminApp() {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new InputError('GCLOUD_PROJECT must be set to the Firebase project ID.');
  return initializeApp({ projectId });
}

export function getAdminApp() {
  return getApps().find((app) => app.name === DEFAULT_APP_NAME) ?? initializeAdminApp();
}

export function getDatabase() {
  return getFirestore(getAdminApp());
}

/**
 * Converts a query descriptor, `{ collection, filters, orderBy, limit }`, to an Admin SDK query.
 * Descriptors are built in `*.query.js` files, which the index test reads.
 */
export function createQuery({ collection, filters = [], orderBy = [], limit }) {
  let query = getDatabase().collection(collection);
  for (const [field, operator, value] of filters) {
    query = query.where(field, operator, encodeField(field, value));
  }
  for (const [field, direction] of orderBy) query = query.orderBy(field, direction);
  return limit === undefined ? query : query.limit(limit);
}

/** Returns the decoded document at `path`, or null. Reads in `transaction` when one is given. */
export async function readDocument(path, transaction) {
  const reference = getDatabase().doc(path);
  return decodeSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

/**
 * Returns the document, or null, for each of `ids`, from one request. `reader` is a transaction or
 * the database, and `fieldMask` limits the fields that are read.
 */
export async function readDocumentsById(reader, collection, ids, fieldMask) {
  if (ids.length === 0) return [];
  const references = ids.map((id) => getDatabase().collection(collection).doc(id));
  const snapshots = await reader.getAll(...references, { fieldMask });
  return snapshots.map(decodeSnapshot);
}

/** Returns the decoded documents of `descriptor`. Reads in `transaction` when one is given. */
export async function readDocuments(descriptor, transaction) {
  const query = createQuery(descriptor);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(decodeSnapshot);
}

/** Returns `fields` as written to the document at `path`. Every write to a lead must use it. */
export function encodeWrite(path, fields) {
  const [collection] = path.split('/');
  return encodeDocument(addWriteStamp(collection, fields, FieldValue.serverTimestamp()));
}

/** Adds an update of the document at `path` to `transaction`, encoding `fields`. */
export function updateDocument(path, fields, transaction) {
  transaction.update(getDatabase().doc(path), encodeWrite(path, fields));
}

// Applies one migration step to a few documents, in one transaction. A step has:
//
//   name        Unique and permanent; it identifies the step's checkpoint.
//   collection  The collection whose documents it visits.
//   pageSize    Optional. Lower it for a collection of large documents.
//   listWrites(document, { readDocument, readDocuments })
//               Returns the writes that `document` needs, and [] when it is already migrated. It
//               can be called several times, so it has no side effects, and it does not see the
//               writes for the step's other documents. A write is
//               `{ type: 'set' | 'update', path, fields }` or `{ type: 'delete', path }`.
//
// Documents and `fields` hold times as epoch milliseconds; see domain/documentCodec.js.

import { compact, filterAsync, mapAsync } from 'es-toolkit/array';

import {
  encodeWrite,
  getDatabase,
  readDocument,
  readDocuments,
  readDocumentsById,
} from '../../functions/src/database.js';

function createReader(transaction) {
  return {
    readDocument: (path) => readDocument(path, transaction),
    readDocuments: (descriptor) => readDocuments(descriptor, transaction),
  };
}

function addWrite(transaction, { type, path, fields }) {
  const reference = getDatabase().doc(path);
  if (type === 'set') transaction.set(reference, encodeWrite(path, fields));
  else if (type === 'update') transaction.update(reference, encodeWrite(path, fields));
  else if (type === 'delete') transaction.delete(reference);
  else throw new RangeError(`type must be set, update or delete, received ${type}`);
}

/** Awaits `operation`, and names the step and the documents `ids` in its error. */
async function runWithContext(step, ids, operation) {
  try {
    return await operation();
  } catch (error) {
    const paths = ids.map((id) => `${step.collection}/${id}`).join(', ');
    throw new Error(`Step ${step.name} failed on ${paths}: ${error.message}`, { cause: error });
  }
}

/** Returns true when `step` has writes for `document`. It writes and locks nothing. */
export async function needsWrite(step, document) {
  const listWrites = () => step.listWrites(document, createReader());
  return (await runWithContext(step, [document.id], listWrites)).length > 0;
}

/** Repeats the step's reads in a transaction, so that no concurrent write is overwritten. */
function commitWrites(step, ids) {
  return getDatabase().runTransaction(async (transaction) => {
    const documents = compact(await readDocumentsById(transaction, step.collection, ids));
    const writeLists = await mapAsync(documents, async (document) =>
      step.listWrites(document, createReader(transaction)),
    );
    for (const write of writeLists.flat()) addWrite(transaction, write);
    return writeLists.filter((writes) => writes.length > 0).length;
  });
}

/** Returns how many of `documents` needed a write. One that needs none is never locked. */
export async function migrateDocuments(step, documents) {
  const pendingDocuments = await filterAsync(documents, (document) => needsWrite(step, document));
  const ids = pendingDocuments.map(({ id }) => id);
  if (ids.length === 0) return 0;
  return runWithContext(step, ids, () => commitWrites(step, ids));
}

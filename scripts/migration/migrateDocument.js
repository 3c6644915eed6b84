// Applies one migration step to one document. A step has:
//
//   name        Unique and permanent; it identifies the step's checkpoint.
//   collection  The collection whose documents it visits.
//   pageSize    Optional. Lower it for a collection of large documents.
//   listWrites(document, { readDocument, readDocuments })
//               Returns the writes that `document` needs, and [] when it is already migrated. It
//               can be called several times, so it has no side effects. A write is
//               `{ type: 'set' | 'update', path, fields }` or `{ type: 'delete', path }`.
//
// Documents and `fields` hold times as epoch milliseconds; see domain/documentCodec.js.

import {
  encodeWrite,
  getDatabase,
  readDocument,
  readDocuments,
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

/** Repeats the step's reads in a transaction, so that no concurrent write is overwritten. */
function commitWrites(step, path) {
  return getDatabase().runTransaction(async (transaction) => {
    const document = await readDocument(path, transaction);
    if (document === null) return false;
    const writes = await step.listWrites(document, createReader(transaction));
    for (const write of writes) addWrite(transaction, write);
    return writes.length > 0;
  });
}

/** Returns true when `document` needed a write. One that needs none is never locked. */
export async function migrateDocument(step, document, { isDryRun }) {
  const path = `${step.collection}/${document.id}`;
  try {
    const writes = await step.listWrites(document, createReader());
    if (writes.length === 0) return false;
    return isDryRun || (await commitWrites(step, path));
  } catch (error) {
    throw new Error(`Step ${step.name} failed on ${path}: ${error.message}`, { cause: error });
  }
}

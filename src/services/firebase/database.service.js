// Single reads and writes. Each reaches the server or throws; none is cached or buffered.

import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as lite from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';

import { decodeSnapshot, encodeDocument } from '../../../domain/documentCodec.js';
import { createQuery } from './createQuery.js';
import { awaitRequest } from './errors.js';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_TRANSACTION_ATTEMPTS = 3;
// Rules see the current document, so a commit that is based on a stale read can also be denied.
const CONTENTION_CODES = ['aborted', 'failed-precondition', 'permission-denied'];

export function createDatabaseService({
  liteFirestore,
  restFirestore,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
}) {
  function getReference(collection, id) {
    return lite.doc(liteFirestore, collection, id);
  }

  function sendRequest(request, timeoutMs = requestTimeoutMs) {
    return awaitRequest(pTimeout(request, { milliseconds: timeoutMs }));
  }

  /** Wraps a batch or a transaction. Each `document` carries its `id`. */
  function createWriter(target) {
    return {
      set: (collection, document, options = {}) =>
        target.set(getReference(collection, document.id), encodeDocument(document), options),
      update: (collection, document) =>
        target.update(getReference(collection, document.id), encodeDocument(document)),
      delete: (collection, id) => target.delete(getReference(collection, id)),
    };
  }

  async function attemptTransaction(collection, id, addWrites) {
    let isAbandoned = false;
    async function readAndWrite(transaction) {
      const document = decodeSnapshot(await transaction.get(getReference(collection, id)));
      // A read that returns after the timeout must not overwrite the changes made since.
      if (!isAbandoned) addWrites(createWriter(transaction), document);
    }
    try {
      await sendRequest(lite.runTransaction(liteFirestore, readAndWrite, { maxAttempts: 1 }));
    } finally {
      isAbandoned = true;
    }
  }

  return {
    /** Returns a new random document ID without contacting the server. */
    createId() {
      return lite.doc(lite.collection(liteFirestore, 'ids')).id;
    },

    /** Returns the document, or null when it does not exist. */
    async fetchDocument(collection, id, { timeoutMs } = {}) {
      return decodeSnapshot(
        await sendRequest(lite.getDoc(getReference(collection, id)), timeoutMs),
      );
    },

    /** Returns the bytes field `data` as base64, or null when the document does not exist. */
    async fetchBase64(collection, id, { timeoutMs } = {}) {
      const fields = await sendRequest(restFirestore.fetchFields(`${collection}/${id}`), timeoutMs);
      return fields?.data.bytesValue ?? null;
    },

    /**
     * Atomically sets one document in each collection. A field is a string, a number,
     * SERVER_TIMESTAMP, or bytes as `{ base64 }`.
     */
    async commitWithBase64(documentsByCollection, { timeoutMs }) {
      await sendRequest(restFirestore.setDocuments(documentsByCollection), timeoutMs);
    },

    async fetchDocuments(descriptor) {
      const snapshot = await sendRequest(
        lite.getDocs(createQuery(lite, liteFirestore, descriptor)),
      );
      return snapshot.docs.map(decodeSnapshot);
    },

    async fetchCount(descriptor) {
      const snapshot = await sendRequest(
        lite.getCount(createQuery(lite, liteFirestore, descriptor)),
      );
      return snapshot.data().count;
    },

    /** Atomically commits the writes that `addWrites(writer)` adds. */
    async commitBatch(addWrites, { timeoutMs } = {}) {
      const batch = lite.writeBatch(liteFirestore);
      addWrites(createWriter(batch));
      await sendRequest(batch.commit(), timeoutMs);
    },

    /** Reads one document and commits `addWrites(writer, document)` unless it changed meanwhile. */
    async runTransaction(collection, id, addWrites) {
      let previousFailure = null;
      for (let attempt = 1; attempt <= MAX_TRANSACTION_ATTEMPTS; attempt += 1) {
        let document;
        try {
          return await attemptTransaction(collection, id, (writer, currentDocument) => {
            document = currentDocument;
            addWrites(writer, document);
          });
        } catch (error) {
          // The same failure on an unchanged document is the server's answer, not contention.
          const failure = { code: error.code, document };
          if (!CONTENTION_CODES.includes(error.code) || isEqual(failure, previousFailure)) {
            throw error;
          }
          previousFailure = failure;
        }
      }
      throw new Error(
        `${collection}/${id} changed in each of ${MAX_TRANSACTION_ATTEMPTS} attempts`,
      );
    },
  };
}

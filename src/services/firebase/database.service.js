// Single reads and writes. Each reaches the server or throws; none is cached or buffered.
// The `options` of a request are `timeoutMs`, the longest time without a byte of the response; an
// abort `signal`; and `onProgress(byteCount)`, which is called for each part of the response.

import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { FirebaseError } from 'firebase/app';

import { createDocumentId } from './documentId.js';
import { awaitRequest } from './errors.js';
import { DOCUMENT_ID_FIELD, buildStructuredQuery } from './restQuery.js';
import { decodeRestDocument, decodeValue } from './restValues.js';
import { addPrecondition, collectWrites } from './restWrites.js';

const REQUEST_TIMEOUT_MS = 15_000;
const COUNT_AGGREGATION = { alias: 'count', count: {} };
const MAX_TRANSACTION_ATTEMPTS = 3;
// Rules see the current document, so a commit that is based on a stale read can also be denied.
const CONTENTION_CODES = ['aborted', 'already-exists', 'failed-precondition', 'permission-denied'];

export function createDatabaseService({ restFirestore, requestTimeoutMs = REQUEST_TIMEOUT_MS }) {
  const { getName } = restFirestore;

  function sendRequest(methodName, body, options) {
    return awaitRequest(
      restFirestore.post(methodName, body, { timeoutMs: requestTimeoutMs, ...options }),
    );
  }

  /** Returns the `document`, and the `precondition` that holds until it changes. */
  async function fetchVersion(name, options) {
    const [{ found }] = await sendRequest('batchGet', { documents: [name] }, options);
    if (!found) return { document: null, precondition: { exists: false } };
    return { document: decodeRestDocument(found), precondition: { updateTime: found.updateTime } };
  }

  async function runQuery(structuredQuery) {
    const results = await sendRequest('runQuery', { structuredQuery });
    return results.flatMap(({ document }) => (document ? [decodeRestDocument(document)] : []));
  }

  /** Returns the value of each of `aggregations` under its alias. */
  async function runAggregation(descriptor, aggregations) {
    const structuredQuery = buildStructuredQuery(getName, descriptor);
    const results = await sendRequest('runAggregationQuery', {
      structuredAggregationQuery: { structuredQuery, aggregations },
    });
    return mapValues(results.find(({ result }) => result).result.aggregateFields, decodeValue);
  }

  return {
    requestTimeoutMs,

    createId: createDocumentId,

    /** Returns the document, or null when it does not exist. */
    async fetchDocument(collection, id, options) {
      return (await fetchVersion(getName(collection, id), options)).document;
    },

    fetchDocuments: async (descriptor) => runQuery(buildStructuredQuery(getName, descriptor)),

    /** Transfers no field of the matching documents. */
    async fetchIds(descriptor) {
      const select = [DOCUMENT_ID_FIELD];
      const documents = await runQuery(buildStructuredQuery(getName, { ...descriptor, select }));
      return documents.map(({ id }) => id);
    },

    fetchCount: async (descriptor) => (await runAggregation(descriptor, [COUNT_AGGREGATION])).count,

    /** Returns the `count` of the matching documents and the `sum` of their `fieldPath`. */
    fetchCountAndSum: (descriptor, fieldPath) =>
      runAggregation(descriptor, [
        COUNT_AGGREGATION,
        { alias: 'sum', sum: { field: { fieldPath } } },
      ]),

    /** Atomically commits the writes that `addWrites(writer)` adds. See restWrites.js. */
    async commitBatch(addWrites, options) {
      await sendRequest('commit', { writes: collectWrites(getName, addWrites) }, options);
    },

    /** Reads one document and commits `addWrites(writer, document)` unless it changed meanwhile. */
    async runTransaction(collection, id, addWrites) {
      const name = getName(collection, id);
      let previousFailure = null;
      for (let attempt = 1; attempt <= MAX_TRANSACTION_ATTEMPTS; attempt += 1) {
        const { document, precondition } = await fetchVersion(name);
        const writes = collectWrites(getName, (writer) => addWrites(writer, document));
        try {
          await sendRequest('commit', { writes: addPrecondition(writes, name, precondition) });
          return;
        } catch (error) {
          // The same failure on an unchanged document is the server's answer, not contention.
          const failure = { code: error.code, precondition };
          if (!CONTENTION_CODES.includes(error.code) || isEqual(failure, previousFailure)) {
            throw error;
          }
          previousFailure = failure;
        }
      }
      const message = `${collection}/${id} changed in each of ${MAX_TRANSACTION_ATTEMPTS} attempts`;
      throw new FirebaseError('aborted', message);
    },
  };
}

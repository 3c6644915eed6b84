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

  /** Returns, for each of `names`, its `document` and the `precondition` that holds until it changes. */
  async function fetchVersions(names, options) {
    const results = await sendRequest('batchGet', { documents: names }, options);
    // The results are in no particular order.
    const foundByName = new Map(results.map(({ found }) => [found?.name, found]));
    return names.map((name) => {
      const found = foundByName.get(name);
      return found
        ? { document: decodeRestDocument(found), precondition: { updateTime: found.updateTime } }
        : { document: null, precondition: { exists: false } };
    });
  }

  async function runBatchTransaction(collection, ids, addWrites) {
    const names = ids.map((id) => getName(collection, id));
    let previousFailure = null;
    for (let attempt = 1; attempt <= MAX_TRANSACTION_ATTEMPTS; attempt += 1) {
      const versions = await fetchVersions(names);
      const documents = versions.map(({ document }) => document);
      const preconditions = versions.map(({ precondition }) => precondition);
      let writes = collectWrites(getName, (writer) => addWrites(writer, documents));
      for (const [index, name] of names.entries()) {
        writes = addPrecondition(writes, name, preconditions[index]);
      }
      try {
        await sendRequest('commit', { writes });
        return;
      } catch (error) {
        // The same failure on unchanged documents is the server's answer, not contention.
        const failure = { code: error.code, preconditions };
        if (!CONTENTION_CODES.includes(error.code) || isEqual(failure, previousFailure)) {
          throw error;
        }
        previousFailure = failure;
      }
    }
    const message = `${collection}/${ids} changed in each of ${MAX_TRANSACTION_ATTEMPTS} attempts`;
    throw new FirebaseError('aborted', message);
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
      const [{ document }] = await fetchVersions([getName(collection, id)], options);
      return document;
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
    runTransaction: (collection, id, addWrites) =>
      runBatchTransaction(collection, [id], (writer, [document]) => addWrites(writer, document)),

    /** Like `runTransaction` for the documents `ids`, which `addWrites` receives in that order. */
    runBatchTransaction,
  };
}

// Converts dehydrated queries to and from the records of a record store. Each document of a list is
// a record of its own, so that a change to one does not rewrite the list.

import { isEqual } from 'es-toolkit/predicate/isEqual';

const QUERY_KEY_PREFIX = 'query/';

function getDocumentKey(queryHash, documentId) {
  return `document/${queryHash}/${documentId}`;
}

function listQueryEntries({ queryHash, queryKey, meta, state }) {
  const { data } = state;
  const query = { queryHash, queryKey, meta, state };
  const key = `${QUERY_KEY_PREFIX}${queryHash}`;
  if (!Array.isArray(data) || !data.every((document) => document?.id)) return [[key, query]];
  return [
    ...data.map((document) => [getDocumentKey(queryHash, document.id), document]),
    [key, { ...query, state: { ...state, data: null }, documentIds: data.map(({ id }) => id) }],
  ];
}

/** Makes `queries` the only content of `recordStore`, and leaves equal records untouched. */
export function writeQueries(recordStore, queries) {
  const recordsByKey = new Map(queries.flatMap(listQueryEntries));
  for (const key of recordStore.listKeys()) if (!recordsByKey.has(key)) recordStore.delete(key);
  for (const [key, record] of recordsByKey) {
    if (!isEqual(recordStore.get(key), record)) recordStore.set(key, record);
  }
}

/** Omits a list that has lost a document to an interrupted write. */
export function readQueries(recordStore) {
  const keys = recordStore.listKeys().filter((key) => key.startsWith(QUERY_KEY_PREFIX));
  return keys.map(recordStore.get).flatMap(({ documentIds, ...query }) => {
    if (documentIds === undefined) return [query];
    const data = documentIds.map((id) => recordStore.get(getDocumentKey(query.queryHash, id)));
    return data.includes(undefined) ? [] : [{ ...query, state: { ...query.state, data } }];
  });
}

// Android cannot read back an AsyncStorage value over 2 MB, so the stored cache is cut to fit. The
// longest list, usually the user's leads, is stored as a table, which takes about half the space.

import { orderBy } from 'es-toolkit/array/orderBy';
import { zipObject } from 'es-toolkit/array/zipObject';
import { sum } from 'es-toolkit/math/sum';

const MAX_CACHE_SIZE_BYTES = 1_800_000;
// The space that the other queries get however long the longest list is.
const MIN_OTHER_QUERIES_SIZE_BYTES = 450_000;

const textEncoder = new TextEncoder();

// Includes the separator that follows the value in a JSON array.
function measureSizeBytes(value) {
  return textEncoder.encode(JSON.stringify(value)).length + 1;
}

function countDocuments(query) {
  return Array.isArray(query.state.data) ? query.state.data.length : 0;
}

function replaceState(query, changes) {
  return { ...query, state: { ...query.state, ...changes } };
}

/** A row holds only the fields that differ between `documents`; `template` has the others. */
function packDocuments(documents) {
  const [template] = documents;
  const fieldNames = Object.keys(template).filter((name) =>
    documents.some((document) => document[name] !== template[name]),
  );
  const rows = documents.map((document) => fieldNames.map((name) => document[name]));
  return { template, fieldNames, rows };
}

function unpackDocuments({ template, fieldNames, rows }) {
  return rows.map((row) => ({ ...template, ...zipObject(fieldNames, row) }));
}

function createSizeBudget(limitBytes) {
  let usedBytes = 0;
  return {
    getUsedBytes: () => usedBytes,
    reserveBytes(sizeBytes) {
      if (usedBytes + sizeBytes > limitBytes) return false;
      usedBytes += sizeBytes;
      return true;
    },
  };
}

/** Returns those of `queries` that fit in `budget`, giving priority to the latest updated. */
function selectQueries(queries, budget) {
  return orderBy(queries, [({ state }) => state.dataUpdatedAt], ['desc']).filter((query) =>
    budget.reserveBytes(measureSizeBytes(query)),
  );
}

function packQueries(allQueries) {
  const [listQuery, ...otherQueries] = orderBy(allQueries, [countDocuments], ['desc']);
  if (listQuery === undefined || countDocuments(listQuery) === 0) {
    return {
      queries: selectQueries(allQueries, createSizeBudget(MAX_CACHE_SIZE_BYTES)),
      list: null,
    };
  }

  const { rows, ...columns } = packDocuments(listQuery.state.data);
  const rowSizes = rows.map(measureSizeBytes);
  const queryBudget = createSizeBudget(
    Math.max(MAX_CACHE_SIZE_BYTES - sum(rowSizes), MIN_OTHER_QUERIES_SIZE_BYTES),
  );
  const queries = selectQueries(otherQueries, queryBudget);
  const rowBudget = createSizeBudget(MAX_CACHE_SIZE_BYTES - queryBudget.getUsedBytes());
  const storedRows = rows.filter((row, index) => rowBudget.reserveBytes(rowSizes[index]));
  // A truncated list is marked as invalidated. The query client resets the mark on new data.
  const isInvalidated = listQuery.state.isInvalidated || storedRows.length < rows.length;
  const query = replaceState(listQuery, { data: null, isInvalidated });
  return { queries, list: { ...columns, rows: storedRows, query } };
}

export function serializeCache({ clientState, ...header }) {
  return JSON.stringify({ ...header, ...packQueries(clientState.queries) });
}

export function deserializeCache(json) {
  const { queries, list, ...header } = JSON.parse(json);
  if (list) queries.push(replaceState(list.query, { data: unpackDocuments(list) }));
  return { ...header, clientState: { queries } };
}

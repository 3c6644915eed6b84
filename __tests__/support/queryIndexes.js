// Firestore's index requirements, which the emulator does not enforce.

import { partition, sortBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
// The lead list's optional filters. Each has one index with `createdAt`, which Firestore merges
// with the scope's: https://firebase.google.com/docs/firestore/query-data/index-overview
const MERGED_LEAD_FIELDS = ['intention', 'searchTokens', 'sourceTaskId', 'status'];

function toEqualityField([fieldPath, operator]) {
  return operator.startsWith('array-contains')
    ? { fieldPath, arrayConfig: 'CONTAINS' }
    : { fieldPath, order: 'ASCENDING' };
}

/** A range filter sorts by its field. Every index ends with the document ID. */
function listSortFields(orderBy, rangeFilters) {
  const orderedNames = orderBy.map(([name]) => name);
  const rangeNames = uniq(rangeFilters.map(([name]) => name)).filter(
    (name) => !orderedNames.includes(name),
  );
  return [...orderBy, ...rangeNames.sort().map((name) => [name, 'asc'])]
    .filter(([name]) => name !== '__name__')
    .map(([fieldPath, direction]) => ({ fieldPath, order: ORDERS[direction] }));
}

/**
 * Returns the indexes that serve a query descriptor. Firestore merges single-field indexes for
 * equality filters; a sort or an array filter that is combined with another field gets a
 * composite index.
 */
export function listRequiredIndexes({ collection, filters = [], orderBy = [] }) {
  const [equalityFilters, rangeFilters] = partition(filters, ([, operator]) =>
    EQUALITY_OPERATORS.includes(operator),
  );
  const equalityFields = sortBy(equalityFilters.map(toEqualityField), ['fieldPath']);
  const sortFields = listSortFields(orderBy, rangeFilters);
  const isMergeable = sortFields.length === 0 && equalityFields.every((field) => field.order);
  const isLeadList =
    collection === 'leads' && orderBy[0]?.[0] === 'createdAt' && rangeFilters.length === 0;
  const [separateFields, combinedFields] = partition(
    equalityFields,
    ({ fieldPath }) => isMergeable || (isLeadList && MERGED_LEAD_FIELDS.includes(fieldPath)),
  );
  const fieldLists = [combinedFields, ...separateFields.map((field) => [field])]
    .map((fields) => [...fields, ...sortFields])
    .filter((fields) => fields.length > 0);
  return fieldLists.map((fields) => ({
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    fields,
  }));
}

/** A single field is indexed automatically, unless an override names it or its whole collection. */
export function isIndexDeclared(index, { indexes, fieldOverrides }) {
  if (index.fields.length > 1)
    return indexes.some((declaredIndex) => isEqual(declaredIndex, index));

  const [{ fieldPath, ...mode }] = index.fields;
  const findOverride = (overridePath) =>
    fieldOverrides.find(
      (override) =>
        override.collectionGroup === index.collectionGroup && override.fieldPath === overridePath,
    );
  const override = findOverride(fieldPath) ?? findOverride('*');
  return (
    override === undefined ||
    override.indexes.some((entry) => isEqual(entry, { ...mode, queryScope: 'COLLECTION' }))
  );
}

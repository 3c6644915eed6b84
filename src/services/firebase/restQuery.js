import { encodeField } from '../../../domain/documentCodec.js';
import { encodeValue } from './restValues.js';

export const DOCUMENT_ID_FIELD = '__name__';

const OPERATORS = {
  '==': 'EQUAL',
  '<': 'LESS_THAN',
  '<=': 'LESS_THAN_OR_EQUAL',
  '>': 'GREATER_THAN',
  '>=': 'GREATER_THAN_OR_EQUAL',
  in: 'IN',
  'array-contains': 'ARRAY_CONTAINS',
};
const DIRECTIONS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** Converts a query descriptor to the REST API's StructuredQuery. See also createQuery.js. */
export function buildStructuredQuery(getName, descriptor) {
  const { collection, filters = [], orderBy = [], startAfter, endAt, limit, select } = descriptor;

  function encodeOperand(fieldPath, value) {
    if (fieldPath === DOCUMENT_ID_FIELD) return { referenceValue: getName(collection, value) };
    return encodeValue(encodeField(fieldPath, value));
  }

  function buildFilter([fieldPath, operator, value]) {
    const field = { fieldPath };
    if (operator === '==' && value === null) return { unaryFilter: { field, op: 'IS_NULL' } };
    const op = OPERATORS[operator];
    if (!op) throw new RangeError(`Unsupported operator ${operator} on ${fieldPath}`);
    return { fieldFilter: { field, op, value: encodeOperand(fieldPath, value) } };
  }

  /** The position is just after the document that has `values`. */
  function buildCursor(values) {
    return {
      values: values.map((value, index) => encodeOperand(orderBy[index][0], value)),
      before: false,
    };
  }

  const query = {
    from: [{ collectionId: collection }],
    orderBy: orderBy.map(([fieldPath, direction = 'asc']) => ({
      field: { fieldPath },
      direction: DIRECTIONS[direction],
    })),
  };
  if (filters.length > 0) {
    query.where = { compositeFilter: { op: 'AND', filters: filters.map(buildFilter) } };
  }
  if (startAfter) query.startAt = buildCursor(startAfter);
  if (endAt) query.endAt = buildCursor(endAt);
  if (limit) query.limit = limit;
  if (select) query.select = { fields: select.map((fieldPath) => ({ fieldPath })) };
  return query;
}

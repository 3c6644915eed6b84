import * as sdk from 'firebase/firestore';

import { encodeField } from '../../../domain/documentCodec.js';

/**
 * Converts a query descriptor to a listener's query. restQuery.js converts it for single reads.
 * `startAfter` and `endAt` are cursors with one value per `orderBy` entry.
 */
export function createQuery(firestore, descriptor) {
  const { collection, filters = [], orderBy = [], startAfter, endAt, limit } = descriptor;
  const encodeCursor = (values) =>
    values.map((value, index) => encodeField(orderBy[index][0], value));

  const constraints = [
    ...filters.map(([field, operator, value]) =>
      sdk.where(field, operator, encodeField(field, value)),
    ),
    ...orderBy.map(([field, direction]) => sdk.orderBy(field, direction)),
  ];
  if (startAfter) constraints.push(sdk.startAfter(...encodeCursor(startAfter)));
  if (endAt) constraints.push(sdk.endAt(...encodeCursor(endAt)));
  if (limit) constraints.push(sdk.limit(limit));
  return sdk.query(sdk.collection(firestore, collection), ...constraints);
}

// A top-level field whose name ends in "At" is a Timestamp in Firestore and epoch milliseconds in
// JavaScript. The SDK, the Admin SDK and the REST client all accept a Date, so one codec serves all three.

import { mapValues } from 'es-toolkit/object/mapValues';

export function encodeField(fieldName, value) {
  return fieldName.endsWith('At') && typeof value === 'number' ? new Date(value) : value;
}

/** Returns the fields to write for `document`, without its `id`. */
export function encodeDocument({ id, ...fields }) {
  return mapValues(fields, (value, fieldName) => encodeField(fieldName, value));
}

/** Returns `{ id, ...fields }`, or null when the document of `snapshot` does not exist. */
export function decodeSnapshot(snapshot) {
  const fields = snapshot.data();
  if (fields === undefined) return null;
  return { id: snapshot.id, ...mapValues(fields, (value) => value?.toMillis?.() ?? value) };
}

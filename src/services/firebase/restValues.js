// Converts documents to and from the typed values of Firestore's REST API.

import { mapValues } from 'es-toolkit/object/mapValues';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

const BYTES = Symbol('bytes');
const TRANSFORM = Symbol('transform');
const NANOSECOND_DIGIT_COUNT = 9;
const NANOSECONDS_PER_MS = 1e6;

/** A top-level field value that the server replaces with the time of the request. */
export const SERVER_TIMESTAMP = { [TRANSFORM]: { setToServerValue: 'REQUEST_TIME' } };

/** Returns a top-level field value that appends those of `values` that the stored array lacks. */
export function createArrayUnion(values) {
  return { [TRANSFORM]: { appendMissingElements: { values: values.map(encodeValue) } } };
}

/** Returns a bytes field value. It is read back as `base64`. */
export function createBytes(base64) {
  return { [BYTES]: base64 };
}

/** Returns the transform of SERVER_TIMESTAMP or of an array union, otherwise undefined. */
export function getTransform(value) {
  return value?.[TRANSFORM];
}

export function encodeValue(value) {
  if (value === null) return { nullValue: null };
  if (typeof value === 'string') return { stringValue: value };
  if (typeof value === 'boolean') return { booleanValue: value };
  if (Number.isSafeInteger(value)) return { integerValue: String(value) };
  if (Number.isFinite(value)) return { doubleValue: value };
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  if (Array.isArray(value)) return { arrayValue: { values: value.map(encodeValue) } };
  if (!isPlainObject(value)) throw new TypeError(`Cannot encode the field value ${value}`);
  if (BYTES in value) return { bytesValue: value[BYTES] };
  return { mapValue: { fields: mapValues(value, encodeValue) } };
}

/** Keeps the fraction of a millisecond, as the listeners' `Timestamp.toMillis` does. */
export function decodeTimestamp(timestamp) {
  const [dateTime, fraction = ''] = timestamp.slice(0, -1).split('.');
  const nanoseconds = Number(fraction.padEnd(NANOSECOND_DIGIT_COUNT, '0'));
  return Date.parse(`${dateTime}Z`) + nanoseconds / NANOSECONDS_PER_MS;
}

export function decodeValue(typedValue) {
  const [[type, value]] = Object.entries(typedValue);
  switch (type) {
    case 'nullValue':
      return null;
    case 'integerValue':
    case 'doubleValue':
      return Number(value);
    case 'timestampValue':
      return decodeTimestamp(value);
    case 'arrayValue':
      return (value.values ?? []).map(decodeValue);
    case 'mapValue':
      return mapValues(value.fields ?? {}, decodeValue);
    default:
      return value;
  }
}

/** Returns `{ id, ...fields }`, with timestamps as epoch milliseconds and bytes as base64. */
export function decodeRestDocument({ name, fields = {} }) {
  return { id: name.split('/').at(-1), ...mapValues(fields, decodeValue) };
}

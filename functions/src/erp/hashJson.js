import { createHash } from 'node:crypto';

/** Returns a hexadecimal digest of `value` that is safe in a document ID and in a header. */
export function hashJson(value) {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);
}

// Every write to a lead sets two fields, on which the phone's delta sync depends:
//
//   writtenAt   The server's time. The phone listens for leads written after its latest one.
//   writeNonce  A random integer. Its sum over a set of leads is a checksum of their versions.

import { randomInt } from 'es-toolkit/math/randomInt';

/** Exclusive. The sum over two million leads is still a safe integer. */
export const WRITE_NONCE_LIMIT = 2 ** 32;

/** Returns `fields` as written to `collection`. `serverTimestamp` is the writing SDK's sentinel. */
export function addWriteStamp(collection, fields, serverTimestamp) {
  if (collection !== 'leads') return fields;
  return { ...fields, writtenAt: serverTimestamp, writeNonce: randomInt(WRITE_NONCE_LIMIT) };
}

// The ways in which the fake ERP can fail a push.

import { createHash } from 'node:crypto';

const NO_FAILURE = { type: 'none' };
const RANDOM_FAILURES = [
  { type: 'status', status: 429 },
  { type: 'status', status: 500 },
  { type: 'status', status: 503 },
  { type: 'lostResponse' },
];

function selectRandomFailure({ seed, failureRate }, requestIndex) {
  const digest = createHash('sha256').update(`${seed}:${requestIndex}`).digest();
  const isFailure = digest.readUInt32BE(0) / 2 ** 32 < failureRate;
  return isFailure ? RANDOM_FAILURES[digest[4] % RANDOM_FAILURES.length] : NO_FAILURE;
}

/**
 * Returns the reply to a push under `failureMode`. `acceptMessage()` stores the push and returns
 * the normal reply.
 *
 *   { type: 'none' }
 *   { type: 'status', status, message, retryAfter }  Stores nothing; the last two are optional
 *   { type: 'hang' }                                 Stores nothing and never replies
 *   { type: 'lostResponse' }                         Stores the push, then replies 504
 *   { type: 'random', seed, failureRate }            429, 500, 503 or a lost response
 */
export function createPushReply(failureMode, requestIndex, acceptMessage) {
  const { type, status, message, retryAfter } = failureMode;
  switch (type) {
    case 'none':
      return acceptMessage();
    case 'status':
      return { status, body: { message }, headers: retryAfter && { 'retry-after': retryAfter } };
    case 'hang':
      return new Promise(() => {});
    case 'lostResponse':
      acceptMessage();
      return { status: 504 };
    case 'random':
      return createPushReply(
        selectRandomFailure(failureMode, requestIndex),
        requestIndex,
        acceptMessage,
      );
    default:
      throw new RangeError(`failureMode.type is unknown, received ${type}`);
  }
}

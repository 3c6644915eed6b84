// Fixed-window request counters. A `limit` is `{ name, maxCount, windowMs, reason }`.

import { createHash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../domain/appError.js';
import { encodeDocument } from '../../domain/documentCodec.js';
import { SECOND_MS } from '../../domain/time.js';
import { getDatabase, readDocument } from './database.js';

export function createRetryLaterError(reason, retryAfterMs, details = {}) {
  const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND_MS);
  return new AppError(reason, `Rate limit exceeded; retryAfterSeconds is ${retryAfterSeconds}`, {
    ...details,
    retryAfterSeconds,
  });
}

/** Returns the `id` and `expiresAt` of the counter of `key` for the window that contains `now`. */
export function getRateLimitCounter({ name, windowMs }, key, now) {
  const windowIndex = Math.floor(now / windowMs);
  const keyHash = createHash('sha256').update(key).digest('hex');
  return { id: `${name}_${keyHash}_${windowIndex}`, expiresAt: (windowIndex + 1) * windowMs };
}

function incrementCounter(counter, amount) {
  return getDatabase()
    .doc(`rateLimits/${counter.id}`)
    .set(encodeDocument({ ...counter, count: FieldValue.increment(amount) }), { merge: true });
}

/** Counts one request by `key`, and throws an AppError when that exceeds `limit`. */
export async function enforceRateLimit(limit, key, now) {
  const counter = getRateLimitCounter(limit, key, now);
  // Incrementing before reading never admits too many, and concurrent callers take no lock.
  await incrementCounter(counter, 1);
  const { count } = await readDocument(`rateLimits/${counter.id}`);
  if (count > limit.maxCount) throw createRetryLaterError(limit.reason, counter.expiresAt - now);
}

/** Takes back the request that `enforceRateLimit` counted with the same arguments. */
export function releaseRateLimit(limit, key, now) {
  return incrementCounter(getRateLimitCounter(limit, key, now), -1);
}

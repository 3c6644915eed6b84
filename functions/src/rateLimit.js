// Fixed-window request counters. A `limit` is `{ name, maxCount, windowMs, reason }`.

import { createHash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../domain/appError.js';
import { encodeDocument } from '../../domain/documentCodec.js';
import { SECOND_MS } from '../../domain/time.js';
import { getDatabase, readDocument } from './database.js';

export function createRetryLaterError(reason, retryAfterMs) {
  const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND_MS);
  return new AppError(reason, `Rate limit exceeded; retryAfterSeconds is ${retryAfterSeconds}`, {
    retryAfterSeconds,
  });
}

/** Returns the `id` and `expiresAt` of the counter of `key` for the window that contains `now`. */
export function getRateLimitCounter({ name, windowMs }, key, now) {
  const windowIndex = Math.floor(now / windowMs);
  const keyHash = createHash('sha256').update(key).digest('hex');
  return { id: `${name}_${keyHash}_${windowIndex}`, expiresAt: (windowIndex + 1) * windowMs };
}

/** Counts one request by `key`, and throws an AppError when that exceeds `limit`. */
export async function enforceRateLimit(limit, key, now) {
  const counter = getRateLimitCounter(limit, key, now);
  const path = `rateLimits/${counter.id}`;
  // Incrementing before reading never admits too many, and concurrent callers take no lock.
  await getDatabase()
    .doc(path)
    .set(encodeDocument({ ...counter, count: FieldValue.increment(1) }), { merge: true });
  const { count } = await readDocument(path);
  if (count > limit.maxCount) throw createRetryLaterError(limit.reason, counter.expiresAt - now);
}

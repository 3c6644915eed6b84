// `phoneCodes/{phone}` holds the hash of the current code and the times of the last day's requests.

import { timingSafeEqual } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { PHONE_CODE_RESEND_INTERVAL_MS } from '../../../domain/auth/account.js';
import { AppError } from '../../../domain/appError.js';
import { encodeDocument } from '../../../domain/documentCodec.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { getDatabase, readDocument } from '../database.js';
import { createRetryLaterError } from '../rateLimit.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_DAILY_REQUEST_COUNT = 10;
const EMPTY_RECORD = {
  requestTimes: [],
  codeHash: null,
  codeExpiresAt: null,
  remainingAttemptCount: 0,
};

function getReference(phone) {
  return getDatabase().doc(`phoneCodes/${phone}`);
}

async function readRecord(phone, transaction) {
  return (await readDocument(getReference(phone).path, transaction)) ?? EMPTY_RECORD;
}

/** Records a request for `phone` at `now`, or throws when the phone has no allowance left. */
export function reserveCodeRequest(phone, now) {
  return getDatabase().runTransaction(async (transaction) => {
    const record = await readRecord(phone, transaction);
    const requestTimes = record.requestTimes.filter((time) => time > now - DAY_MS);
    if (requestTimes.length >= MAX_DAILY_REQUEST_COUNT) {
      throw createRetryLaterError('auth:dailyLimitReached', requestTimes[0] + DAY_MS - now);
    }
    const retryAfterMs = (requestTimes.at(-1) ?? 0) + PHONE_CODE_RESEND_INTERVAL_MS - now;
    if (retryAfterMs > 0) throw createRetryLaterError('auth:codeTooSoon', retryAfterMs);

    transaction.set(
      getReference(phone),
      encodeDocument({ ...record, requestTimes: [...requestTimes, now], expiresAt: now + DAY_MS }),
    );
  });
}

/** Returns the allowance that `reserveCodeRequest` took at `requestedAt`. */
export function releaseCodeRequest(phone, requestedAt) {
  return getReference(phone).update({ requestTimes: FieldValue.arrayRemove(requestedAt) });
}

/** Makes `codeHash` the only valid code of `phone`. */
export function saveCodeHash(phone, codeHash) {
  return getReference(phone).update(
    encodeDocument({
      codeHash,
      codeExpiresAt: Date.now() + CODE_LIFETIME_MS,
      remainingAttemptCount: MAX_ATTEMPT_COUNT,
    }),
  );
}

function createAttemptError(remainingAttemptCount) {
  return remainingAttemptCount === 0
    ? new AppError('auth:tooManyAttempts', `code failed ${MAX_ATTEMPT_COUNT} attempts`)
    : new AppError('auth:codeIncorrect', 'code does not match', { remainingAttemptCount });
}

/** Invalidates the code of `phone` when `codeHash` matches it. Otherwise counts the attempt and throws. */
export async function consumeCode(phone, codeHash) {
  const attempt = await getDatabase().runTransaction(async (transaction) => {
    const record = await readRecord(phone, transaction);
    if (record.codeHash === null || record.codeExpiresAt <= Date.now()) {
      throw new AppError('auth:codeExpired', 'phone has no unexpired code');
    }
    if (record.remainingAttemptCount === 0) throw createAttemptError(0);

    const isMatch = timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(codeHash));
    const remainingAttemptCount = record.remainingAttemptCount - 1;
    transaction.update(
      getReference(phone),
      isMatch ? { codeHash: null } : { remainingAttemptCount },
    );
    return { isMatch, remainingAttemptCount };
  });
  // Throwing inside the transaction would roll back the attempt count.
  if (!attempt.isMatch) throw createAttemptError(attempt.remainingAttemptCount);
}

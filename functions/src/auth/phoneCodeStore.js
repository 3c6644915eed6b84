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
const EMPTY_CODE_RECORD = {
  requestTimes: [],
  codeHash: null,
  codeExpiresAt: null,
  remainingAttemptCount: 0,
  usedBy: null,
};

function getCodeReference(phone) {
  return getDatabase().doc(`phoneCodes/${phone}`);
}

async function readCodeRecord(phone, transaction) {
  return {
    ...EMPTY_CODE_RECORD,
    ...(await readDocument(getCodeReference(phone).path, transaction)),
  };
}

/** Returns the error reason for which the code of `record` no longer signs `signInId` in, or null. */
function getRejectionReason({ codeHash, usedBy, remainingAttemptCount }, signInId) {
  if (codeHash === null) return null;
  if (usedBy !== null && usedBy !== signInId) return 'auth:codeUsed';
  return remainingAttemptCount === 0 ? 'auth:tooManyAttempts' : null;
}

/** Records a request for `phone` at `now`, or throws when it exceeds a rate limit. */
export function reserveCodeRequest(phone, now) {
  return getDatabase().runTransaction(async (transaction) => {
    const record = await readCodeRecord(phone, transaction);
    const requestTimes = record.requestTimes.filter((time) => time > now - DAY_MS);
    // The interval is checked first: its error lets the app ask for the code that was just sent.
    const retryAfterMs = (requestTimes.at(-1) ?? 0) + PHONE_CODE_RESEND_INTERVAL_MS - now;
    if (retryAfterMs > 0) {
      const codeProblem = getRejectionReason(record, null);
      throw createRetryLaterError('auth:codeTooSoon', retryAfterMs, { codeProblem });
    }
    if (requestTimes.length >= MAX_DAILY_REQUEST_COUNT) {
      throw createRetryLaterError('auth:dailyLimitReached', requestTimes[0] + DAY_MS - now);
    }

    transaction.set(
      getCodeReference(phone),
      encodeDocument({ ...record, requestTimes: [...requestTimes, now], expiresAt: now + DAY_MS }),
    );
  });
}

/** Removes the request that `reserveCodeRequest` recorded at `requestedAt`. */
export function releaseCodeRequest(phone, requestedAt) {
  return getCodeReference(phone).update({ requestTimes: FieldValue.arrayRemove(requestedAt) });
}

/** Makes `codeHash` the only valid code of `phone`. */
export function saveCodeHash(phone, codeHash) {
  return getCodeReference(phone).update(
    encodeDocument({
      codeHash,
      codeExpiresAt: Date.now() + CODE_LIFETIME_MS,
      remainingAttemptCount: MAX_ATTEMPT_COUNT,
      usedBy: null,
    }),
  );
}

function createAttemptError(remainingAttemptCount) {
  return remainingAttemptCount === 0
    ? new AppError('auth:tooManyAttempts', `code failed ${MAX_ATTEMPT_COUNT} attempts`)
    : new AppError('auth:codeIncorrect', 'code does not match', { remainingAttemptCount });
}

/** The first use restarts the lifetime, so that a retry has time even if the code was about to expire. */
function getConsumedFields({ usedBy }, signInId) {
  return usedBy === null ? { usedBy: signInId, codeExpiresAt: Date.now() + CODE_LIFETIME_MS } : {};
}

/**
 * Reserves the code of `phone` for `signInId` when `codeHash` matches it, so that only a retry of
 * that sign-in can use it again. Otherwise counts the attempt and throws.
 */
export async function consumeCode({ phone, codeHash, signInId }) {
  const attempt = await getDatabase().runTransaction(async (transaction) => {
    const record = await readCodeRecord(phone, transaction);
    const reason = getRejectionReason(record, signInId);
    if (reason !== null) throw new AppError(reason, 'code is used or locked');
    if (record.codeHash === null || record.codeExpiresAt <= Date.now()) {
      throw new AppError('auth:codeExpired', 'phone has no unexpired code');
    }

    const isMatch = timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(codeHash));
    const remainingAttemptCount = record.remainingAttemptCount - 1;
    const changes = isMatch ? getConsumedFields(record, signInId) : { remainingAttemptCount };
    transaction.set(getCodeReference(phone), encodeDocument({ ...record, ...changes }));
    return { isMatch, remainingAttemptCount };
  });
  // Throwing inside the transaction would roll back the attempt count.
  if (!attempt.isMatch) throw createAttemptError(attempt.remainingAttemptCount);
}

// Classification of the ERP's reply to a push.

import { attempt } from 'es-toolkit/util/attempt';

import { erpIdSchema } from './erpEvent.js';
import { formatErpReason } from './erpReason.js';
import { DAY_MS, SECOND_MS } from '../time.js';

// These statuses describe the endpoint's configuration or load, not the message.
const RETRYABLE_CLIENT_STATUSES = [401, 403, 404, 405, 407, 408, 415, 423, 425, 429];
const MAX_REASON_LENGTH = 300;
const MAX_RETRY_AFTER_MS = DAY_MS;

function isPermanentRefusal(status) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** `retryAfter` is the header's value: seconds, an HTTP date or null. */
function parseRetryAfterMs(retryAfter, nowMs) {
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

function describeReply(status, body) {
  const message = typeof body?.message === 'string' ? body.message : '';
  // The reason is printed in terminals, so control characters are removed.
  const text = message.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return formatErpReason(text.slice(0, MAX_REASON_LENGTH).toWellFormed(), status);
}

export function buildFailedOutcome(reason, retryAfterMs = 0) {
  return { type: 'failed', reason, retryAfterMs };
}

/**
 * Returns the outcome of the reply to `message`: `{ type: 'acknowledged', erpCustomerId }`,
 * `{ type: 'refused', reason }` or `{ type: 'failed', reason, retryAfterMs }`.
 */
export function classifyErpReply(message, { status, retryAfter, bodyText }, nowMs) {
  const [, body] = attempt(() => JSON.parse(bodyText));
  if (isPermanentRefusal(status)) return { type: 'refused', reason: describeReply(status, body) };
  if (status >= 300) {
    return buildFailedOutcome(describeReply(status, body), parseRetryAfterMs(retryAfter, nowMs));
  }
  if (message.type !== 'lead.upserted') return { type: 'acknowledged', erpCustomerId: null };

  const { data: erpCustomerId = null, error } = erpIdSchema.safeParse(body?.erpCustomerId);
  // A login page or a catch-all route also replies 200, without having stored the lead.
  if (error && message.data.erpCustomerId === null) {
    return buildFailedOutcome(`HTTP ${status}, but erpCustomerId ${error.issues[0].message}`);
  }
  return { type: 'acknowledged', erpCustomerId };
}

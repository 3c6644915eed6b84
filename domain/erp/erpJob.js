// State transitions of an `erpJobs` document, which holds everything that one lead has yet to push.
// A push is `{ version, followUpId }` with exactly one of the two set. Once sent, it also has the
// lead's `phone`.

import { without } from 'es-toolkit/array/without';

import { MINUTE_MS, SECOND_MS } from '../time.js';

export const LEASE_DURATION_MS = 2 * MINUTE_MS;
const INITIAL_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;

export function buildErpJob(lead) {
  return {
    id: lead.id,
    projectId: lead.projectId,
    version: 0,
    contentHash: null,
    isLeadPending: false,
    acknowledgedVersion: null,
    acknowledgedPhone: null,
    pendingFollowUpIds: [],
    refusals: [],
    hasRefusals: false,
    nextAttemptAt: null,
    leaseId: null,
    failureCount: 0,
    lastFailure: null,
  };
}

/** Returns the next push of `job`, or null. Follow-ups wait until the ERP has accepted the lead. */
export function selectNextPush(job) {
  if (job.isLeadPending) return { version: job.version, followUpId: null };
  if (job.acknowledgedVersion === null || job.pendingFollowUpIds.length === 0) return null;
  return { version: null, followUpId: job.pendingFollowUpIds[0] };
}

/** Derives the two queried fields. A running lease or backoff keeps its `nextAttemptAt`. */
export function scheduleJob(job, nowMs) {
  return {
    ...job,
    hasRefusals: job.refusals.length > 0,
    nextAttemptAt: selectNextPush(job) === null ? null : (job.nextAttemptAt ?? nowMs),
  };
}

/** Starts a new version when `contentHash` changed. A deletion discards the unsent follow-ups. */
export function enqueueLead(job, { contentHash, isDeleted }) {
  const versionedJob =
    contentHash === job.contentHash
      ? job
      : { ...job, version: job.version + 1, contentHash, isLeadPending: true };
  if (!isDeleted) return versionedJob;
  const refusals = job.refusals.filter(({ followUpId }) => followUpId === null);
  return { ...versionedJob, pendingFollowUpIds: [], refusals };
}

export function enqueueFollowUp(job, followUpId) {
  const isRefused = job.refusals.some((refusal) => refusal.followUpId === followUpId);
  if (isRefused || job.pendingFollowUpIds.includes(followUpId)) return job;
  return { ...job, pendingFollowUpIds: [...job.pendingFollowUpIds, followUpId] };
}

export function enqueueRefusals(job) {
  const refusedIds = job.refusals.map(({ followUpId }) => followUpId);
  return {
    ...job,
    isLeadPending: job.isLeadPending || refusedIds.includes(null),
    pendingFollowUpIds: [...job.pendingFollowUpIds, ...without(refusedIds, null)],
    refusals: [],
  };
}

/**
 * Leases `job` when it has a push that is due. The lease expires at `nextAttemptAt`, so the job of
 * a crashed sender becomes due again.
 */
export function acquireLease(job, { leaseId, nowMs }) {
  const { nextAttemptAt } = scheduleJob(job, nowMs);
  if (nextAttemptAt === null || nextAttemptAt > nowMs) return job;
  return { ...job, leaseId, nextAttemptAt: nowMs + LEASE_DURATION_MS };
}

function recordFailure(job, { reason, retryAfterMs }, nowMs) {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** job.failureCount, MAX_BACKOFF_MS);
  return {
    ...job,
    leaseId: null,
    nextAttemptAt: nowMs + Math.max(backoffMs, retryAfterMs),
    failureCount: job.failureCount + 1,
    lastFailure: reason,
  };
}

/** Records the `outcome` of `push` and releases the lease. */
export function recordOutcome(job, { push, outcome, nowMs }) {
  if (outcome.type === 'failed') return recordFailure(job, outcome, nowMs);

  const { version, followUpId, phone } = push;
  const releasedJob = {
    ...job,
    // A version that started while the push was in flight stays pending.
    isLeadPending: job.isLeadPending && version !== job.version,
    pendingFollowUpIds: without(job.pendingFollowUpIds, followUpId),
    refusals: job.refusals.filter((refusal) => refusal.followUpId !== followUpId),
    leaseId: null,
    nextAttemptAt: null,
    failureCount: 0,
    lastFailure: null,
  };
  if (outcome.type === 'acknowledged') {
    if (version === null) return releasedJob;
    return { ...releasedJob, acknowledgedVersion: version, acknowledgedPhone: phone };
  }
  const refusal = {
    followUpId,
    reason: outcome.reason,
    ...(outcome.booking && { isBooking: true }),
  };
  return { ...releasedJob, refusals: [...releasedJob.refusals, refusal] };
}

/** Returns the lead's `erpPushError`, or null. The refusal of a booking has fields of its own. */
export function getShownRefusalReason(job) {
  return job.refusals.findLast(({ isBooking }) => !isBooking)?.reason ?? null;
}

/** Returns true when the ERP last accepted the lead of `job` with another number than `phone`. */
export function isPhoneCorrected(job, phone) {
  return (job.acknowledgedPhone ?? phone) !== phone;
}

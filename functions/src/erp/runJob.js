// Sends the pushes of one lead, one at a time, each under the job's lease.

import { randomUUID } from 'node:crypto';

import { getBookingReplyFields } from '../../../domain/erp/erpBooking.js';
import {
  acquireLease,
  getShownRefusalReason,
  isPhoneCorrected,
  recordOutcome,
  selectNextPush,
} from '../../../domain/erp/erpJob.js';
import { getLinkFields } from '../../../domain/erp/erpLink.js';
import { isConflictReason } from '../../../domain/erp/erpReason.js';
import { sendPush } from './sendPush.js';
import { updateJob } from './updateJob.js';
import { updateLead } from './updateLead.js';

/** Returns `{ job, lead }`, or null when the job is idle, in backoff or leased by another sender. */
async function leaseJob(leadId, nowMs) {
  const leaseId = randomUUID();
  const state = await updateJob(leadId, nowMs, (job) => acquireLease(job, { leaseId, nowMs }));
  return state?.job.leaseId === leaseId ? state : null;
}

/**
 * A conflict starts with the first 409 of a number that the ERP has not accepted, and ends when it
 * is accepted. A repeated 409 changes nothing, so a lead that was refused under 1.1.1 still counts.
 */
function hasErpConflict(lead, { job, push, outcome }) {
  if (isPhoneCorrected(job, push.phone)) {
    return lead.hasErpConflict || isConflictReason(outcome.reason);
  }
  if (job.acknowledgedVersion !== null) return false;
  const isFirstConflict = isConflictReason(outcome.reason) && !isConflictReason(lead.erpPushError);
  return lead.hasErpConflict || isFirstConflict;
}

/** The customer IDs of a mistyped number can be a stranger's, so its correction drops them. */
function getReplyLinkFields(lead, { job, push, outcome: { erpCustomerId }, nowMs }) {
  if (erpCustomerId && isPhoneCorrected(job, push.phone)) {
    return { erpCustomerId, erpLinkedAt: nowMs, otherErpCustomerIds: [] };
  }
  return erpCustomerId === lead.erpCustomerId ? {} : getLinkFields(lead, erpCustomerId, nowMs);
}

function releaseJob(leasedJob, { push, outcome, nowMs }) {
  return updateJob(leasedJob.id, nowMs, (job, { lead, transaction }) => {
    // Another sender took over the expired lease, and its outcome is the more recent one.
    if (job.leaseId !== leasedJob.leaseId) return job;

    const releasedJob = recordOutcome(job, { push, outcome, nowMs });
    if (outcome.type !== 'failed') {
      updateLead(transaction, lead, {
        ...getReplyLinkFields(lead, { job, push, outcome, nowMs }),
        ...getBookingReplyFields(lead, outcome),
        erpPushError: getShownRefusalReason(releasedJob),
        hasErpConflict: hasErpConflict(lead, { job: releasedJob, push, outcome }),
      });
    }
    return releasedJob;
  });
}

/** Sends the due pushes of `leadId` until none is left or one fails. Returns their outcomes. */
export async function runJob(leadId, settings) {
  const lease = await leaseJob(leadId, settings.getNowMs());
  if (lease === null) return [];

  const push = { ...selectNextPush(lease.job), phone: lease.lead.phone };
  const outcome = await sendPush(lease.lead, push, settings);
  const state = await releaseJob(lease.job, { push, outcome, nowMs: settings.getNowMs() });
  const isIdle = state === null || state.job.nextAttemptAt === null;
  if (isIdle || outcome.type === 'failed') return [outcome];
  return [outcome, ...(await runJob(leadId, settings))];
}

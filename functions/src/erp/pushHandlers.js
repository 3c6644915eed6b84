// The handlers of the outbound functions. `settings` is `{ url, secret, timeoutMs, getNowMs }`.
// While `url` is empty, jobs are stored and stay due.

import { flatMapAsync } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { enqueueFollowUp } from '../../../domain/erp/erpJob.js';
import { getPushedContent } from '../../../domain/erp/erpMessage.js';
import { getLatestFollowUpFields } from '../../../domain/lead/latestFollowUp.js';
import { getLastContactAt } from '../../../domain/lead/leadContact.js';
import { getOwnerNoteFields } from '../../../domain/lead/ownerNote.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { getBookingFields } from '../../../domain/visit/booking.js';
import { readDocuments } from '../database.js';
import { applyPendingEvents } from './applyEvents.js';
import { buildDueErpJobsQuery } from './erp.query.js';
import { hasNewIdentifier } from './pendingEvents.js';
import { runJob } from './runJob.js';
import { updateJob } from './updateJob.js';
import { updateLead } from './updateLead.js';

const PAGE_SIZE = 100;
const JOB_CONCURRENCY = 10;
// Leaves time for a last page of slow replies before the function's timeout.
const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;

async function pushLeadChange({ before, after }, settings) {
  // The company already has an imported customer, so only later work on it is sent.
  if (before === null && after.importedAt) return;
  if (before !== null && isEqual(getPushedContent(before), getPushedContent(after))) return;

  // updateJob itself enqueues the stored lead, which can be newer than `after`.
  await updateJob(after.id, settings.getNowMs(), (job) => job);
  if (settings.url !== '') await runJob(after.id, settings);
}

/** Handles a write to a lead. `before` and `after` are decoded documents, or null. */
export async function handleLeadWrite(change, settings) {
  if (change.after === null) return;
  // The ERP judges a new lead as unlinked, so the push precedes events that would link it.
  await pushLeadChange(change, settings);
  if (hasNewIdentifier(change)) await applyPendingEvents(change.after, settings.getNowMs());
}

export async function handleFollowUpCreate(followUp, settings) {
  if (followUp.origin !== 'field') return;

  await updateJob(followUp.leadId, settings.getNowMs(), (job, { lead, transaction }) => {
    if (lead.deleted) return job;
    updateLead(transaction, lead, {
      lastContactAt: getLastContactAt(lead, [followUp.createdAt]),
      ...getLatestFollowUpFields(lead, [followUp]),
      ...getOwnerNoteFields(lead, followUp),
      // An author who does not own the lead cannot write it.
      ...(followUp.booking &&
        getBookingFields(lead, { ...followUp, changedAt: followUp.createdAt })),
    });
    return enqueueFollowUp(job, followUp.id);
  });
  if (settings.url !== '') await runJob(followUp.leadId, settings);
}

/**
 * Runs due jobs, longest waiting first, and returns the number of pushes by outcome. A page in
 * which every push fails ends the run, so an ERP that is down does not receive the whole backlog.
 */
export async function runDueJobs(settings) {
  const counts = { acknowledged: 0, refused: 0, failed: 0 };
  if (settings.url === '') return counts;

  const deadlineMs = settings.getNowMs() + MAX_RUN_DURATION_MS;
  while (settings.getNowMs() < deadlineMs) {
    const jobs = await readDocuments(
      buildDueErpJobsQuery({ nowMs: settings.getNowMs(), limit: PAGE_SIZE }),
    );
    const outcomes = await flatMapAsync(jobs, (job) => runJob(job.id, settings), {
      concurrency: JOB_CONCURRENCY,
    });
    for (const { type } of outcomes) counts[type] += 1;
    if (outcomes.every(({ type }) => type === 'failed')) break;
  }
  return counts;
}

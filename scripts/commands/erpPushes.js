// erp-pushes: lists what the ERP has not accepted, and queues refused pushes again.

import { Command } from 'commander';
import { difference, forEachAsync, uniq } from 'es-toolkit/array';

import { enqueueRefusals } from '../../domain/erp/erpJob.js';
import { InputError } from '../../domain/inputError.js';
import { createQuery, readDocuments } from '../../functions/src/database.js';
import { updateJob } from '../../functions/src/erp/updateJob.js';
import {
  buildFailingErpJobsQuery,
  buildPendingErpJobsQuery,
  buildRefusedErpJobsQuery,
} from './erpPushes.query.js';

const MAX_FAILING_ROW_COUNT = 10;
const UPDATE_CONCURRENCY = 10;

function formatRefusalRows({ id, projectId, refusals }) {
  return refusals.map(({ followUpId, reason }) => {
    const subject = followUpId === null ? `lead ${id}` : `lead ${id}, follow-up ${followUpId}`;
    return `  project ${projectId}, ${subject}: ${reason}`;
  });
}

function formatFailureRow({ id, projectId, lastFailure, failureCount, nextAttemptAt }) {
  const schedule = `attempt ${failureCount + 1} at ${new Date(nextAttemptAt).toISOString()}`;
  return `  project ${projectId}, lead ${id}: ${lastFailure}; ${schedule}`;
}

async function printPushes() {
  const [refusedJobs, failingJobs, pendingCountSnapshot] = await Promise.all([
    readDocuments(buildRefusedErpJobsQuery()),
    readDocuments(buildFailingErpJobsQuery({ limit: MAX_FAILING_ROW_COUNT })),
    createQuery(buildPendingErpJobsQuery()).count().get(),
  ]);
  const refusalRows = refusedJobs.flatMap(formatRefusalRows);
  const lines = [
    `Refused pushes: ${refusalRows.length}`,
    ...refusalRows,
    `Leads with queued pushes: ${pendingCountSnapshot.data().count}`,
    ...failingJobs.map(formatFailureRow),
  ];
  console.log(lines.join('\n'));
}

async function retryRefusedPushes(requestedLeadIds) {
  const refusedLeadIds = (await readDocuments(buildRefusedErpJobsQuery())).map((job) => job.id);
  const unknownLeadIds = difference(requestedLeadIds, refusedLeadIds);
  if (unknownLeadIds.length > 0) {
    throw new InputError(`No refused push has the leadId ${unknownLeadIds.join(', ')}.`);
  }

  const leadIds = requestedLeadIds.length > 0 ? uniq(requestedLeadIds) : refusedLeadIds;
  await forEachAsync(leadIds, (leadId) => updateJob(leadId, Date.now(), enqueueRefusals), {
    concurrency: UPDATE_CONCURRENCY,
  });
  console.log(`Leads queued for the next run of retryErpPushes: ${leadIds.length}`);
}

export const erpPushesCommand = new Command('erp-pushes').description(
  'list and retry pushes that the ERP has not accepted',
);

erpPushesCommand
  .command('list')
  .description('print refused pushes, the size of the queue and its longest-failing leads')
  .action(printPushes);

erpPushesCommand
  .command('retry')
  .description('queue refused pushes again')
  .argument('[leadId...]', 'leads to retry; every lead with a refusal when omitted')
  .action(retryRefusedPushes);

import { isEqual } from 'es-toolkit/predicate';

import { decodeSnapshot, encodeDocument } from '../../../domain/documentCodec.js';
import { buildErpJob, enqueueLead, scheduleJob } from '../../../domain/erp/erpJob.js';
import { getPushedContent } from '../../../domain/erp/erpMessage.js';
import { getDatabase } from '../database.js';
import { hashJson } from './hashJson.js';

/**
 * Replaces the job of `leadId` with `changeJob(job, { lead, transaction })` and returns
 * `{ job, lead }`. The job is first compared with the stored lead, in the same transaction, so the
 * order in which triggers arrive has no effect. Returns null when the lead document is gone.
 */
export function updateJob(leadId, nowMs, changeJob) {
  const database = getDatabase();
  const jobReference = database.doc(`erpJobs/${leadId}`);
  return database.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(jobReference, database.doc(`leads/${leadId}`));
    const [storedJob, lead] = snapshots.map(decodeSnapshot);
    if (lead === null) {
      transaction.delete(jobReference);
      return null;
    }

    const currentJob = enqueueLead(storedJob ?? buildErpJob(lead), {
      contentHash: hashJson(getPushedContent(lead)),
      isDeleted: lead.deleted,
    });
    const job = scheduleJob(changeJob(currentJob, { lead, transaction }), nowMs);
    if (!isEqual(job, storedJob)) transaction.set(jobReference, encodeDocument(job));
    return { job, lead };
  });
}

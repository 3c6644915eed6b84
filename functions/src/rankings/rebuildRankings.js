// Recomputes a project's rankings from its leads: first `rankingActivities`, then the totals.
// Every write is in a transaction that reads its inputs, so the project can stay in use.

import { chunk, xorWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { InputError } from '../../../domain/inputError.js';
import { RANKED_LEAD_FIELDS, listActivities } from '../../../domain/rankingActivity.js';
import { getRankingId, listRankingKeys } from '../../../domain/rankingDocument.js';
import { getDatabase, readDocument } from '../database.js';
import {
  buildProjectActivitiesQuery,
  buildProjectLeadsQuery,
  buildProjectRankingsQuery,
} from './rankings.query.js';
import { readDocumentsById, scanDocuments, writeActivities } from './rankingStore.js';
import { recalculateRankings } from './recalculateRankings.js';

// At four activities per lead, a transaction has at most 500 writes.
const LEADS_PER_TRANSACTION = 125;

async function readActivitiesByLeadId(projectId) {
  const activitiesByLeadId = new Map();
  for await (const activity of scanDocuments(buildProjectActivitiesQuery({ projectId }))) {
    const activities = activitiesByLeadId.get(activity.leadId) ?? [];
    activitiesByLeadId.set(activity.leadId, [...activities, activity]);
  }
  return activitiesByLeadId;
}

/** Returns the `correctActivities`, and `{ leadId, counted }` for each lead that is miscounted. */
async function compareActivities({ id: projectId, utcOffsetMinutes }) {
  const countedByLeadId = await readActivitiesByLeadId(projectId);
  const leads = scanDocuments(buildProjectLeadsQuery({ projectId }), RANKED_LEAD_FIELDS);
  const correctActivities = [];
  const mismatches = [];
  let leadCount = 0;
  for await (const lead of leads) {
    const counted = countedByLeadId.get(lead.id) ?? [];
    const expected = listActivities(lead, utcOffsetMinutes);
    if (xorWith(counted, expected, isEqual).length === 0) correctActivities.push(...counted);
    else mismatches.push({ leadId: lead.id, counted });
    countedByLeadId.delete(lead.id);
    leadCount += 1;
  }
  // The remaining activities belong to lead documents that no longer exist.
  for (const [leadId, counted] of countedByLeadId) mismatches.push({ leadId, counted });
  return { leadCount, correctActivities, mismatches };
}

/** Rewrites the activities of `mismatches` from the current leads, and returns them. */
function repairActivities(mismatches, utcOffsetMinutes) {
  return getDatabase().runTransaction(async (transaction) => {
    const leadIds = mismatches.map((mismatch) => mismatch.leadId);
    const leads = await readDocumentsById(transaction, 'leads', leadIds, RANKED_LEAD_FIELDS);
    const expected = leads.flatMap((lead) => listActivities(lead, utcOffsetMinutes));
    const counted = mismatches.flatMap((mismatch) => mismatch.counted);
    writeActivities(transaction, { added: expected, removed: counted });
    return expected;
  });
}

/** Returns the `leadCount`, and the `writtenCount` and `deletedCount` of ranking documents. */
export async function rebuildRankings(projectId) {
  const project = await readDocument(`projects/${projectId}`);
  if (project === null) throw new InputError(`projectId "${projectId}" matches no project`);

  const keysById = new Map();
  const addKey = (key) => keysById.set(getRankingId(key), key);

  const { leadCount, correctActivities, mismatches } = await compareActivities(project);
  for (const activity of correctActivities) listRankingKeys(activity).forEach(addKey);
  for (const batch of chunk(mismatches, LEADS_PER_TRANSACTION)) {
    const activities = await repairActivities(batch, project.utcOffsetMinutes);
    activities.flatMap(listRankingKeys).forEach(addKey);
  }
  for await (const ranking of scanDocuments(buildProjectRankingsQuery({ projectId }))) {
    addKey(ranking);
  }
  return { leadCount, ...(await recalculateRankings([...keysById.values()])) };
}

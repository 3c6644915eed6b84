// Keeps the rankings current. `rankingActivities` records what is already counted, and each
// transaction applies the difference between that and the lead's current state. A repeated or late
// event therefore finds no difference.

import { differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { COUNT_FIELDS } from '../../../domain/ranking/ranking.js';
import { RANKED_LEAD_FIELDS, getActivityId } from '../../../domain/ranking/rankingActivity.js';
import { getDatabase, readDocument, readDocumentsById } from '../database.js';
import { adjustRankings } from './adjustRankings.js';
import { retryOnConflict } from './conditionalWrite.js';
import { readExpectedActivities, writeActivities } from './rankingStore.js';

async function countLead(transaction, leadId, utcOffsetMinutes) {
  const activityIds = COUNT_FIELDS.map((countField) => getActivityId(leadId, countField));
  const [lead] = await readDocumentsById(transaction, 'leads', [leadId], RANKED_LEAD_FIELDS);
  const documents = await readDocumentsById(transaction, 'rankingActivities', activityIds);
  const counted = documents.filter((activity) => activity !== null);
  const expected = await readExpectedActivities(transaction, [lead], utcOffsetMinutes);
  const added = differenceWith(expected, counted, isEqual);
  const removed = differenceWith(counted, expected, isEqual);
  if (added.length === 0 && removed.length === 0) return;

  await adjustRankings(transaction, { added, removed });
  writeActivities(transaction, { added, removed });
}

export function recountLead(leadId, utcOffsetMinutes) {
  const update = (transaction) => countLead(transaction, leadId, utcOffsetMinutes);
  return retryOnConflict(() => getDatabase().runTransaction(update));
}

/** Updates the rankings after a lead changed from `before` to `after`. Either can be null. */
export async function updateLeadRankings(before, after) {
  if (RANKED_LEAD_FIELDS.every((field) => isEqual(before?.[field], after?.[field]))) return;

  const { id: leadId, projectId } = after ?? before;
  const project = await readDocument(`projects/${projectId}`);
  if (project !== null) await recountLead(leadId, project.utcOffsetMinutes);
}

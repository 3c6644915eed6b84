// Recomputes a project's rankings from its reviews and leads: `rankingActivities`, then the totals.
// Every write is conditional on what it read, so the project can stay in use.

import { chunk, forEachAsync, groupBy, union, unionBy, xorWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { InputError } from '../../../domain/inputError.js';
import { RANKED_LEAD_FIELDS } from '../../../domain/ranking/rankingActivity.js';
import { getRankingId, groupByRanking } from '../../../domain/ranking/rankingDocument.js';
import { getDatabase, readDocument, readDocumentsById } from '../database.js';
import { applyLeadReview } from './applyLeadReview.js';
import {
  buildProjectActivitiesQuery,
  buildProjectLeadsQuery,
  buildProjectRankingsQuery,
  buildProjectReviewsQuery,
} from './rankings.query.js';
import { readExpectedActivities, scanDocuments, writeActivities } from './rankingStore.js';
import { rebuildSchedules } from './rebuildSchedules.js';
import { recalculateProjectRankings } from './recalculateRankings.js';

// At four activities per lead, a transaction has at most 500 writes.
const LEADS_PER_TRANSACTION = 125;
const PARALLEL_TRANSACTION_COUNT = 4;

/** Returns `{ leadId, counted }` for each lead whose counted activities are not the expected. */
function findMismatches(countedActivities, expectedActivities) {
  const countedByLeadId = groupBy(countedActivities, (activity) => activity.leadId);
  const expectedByLeadId = groupBy(expectedActivities, (activity) => activity.leadId);
  return union(Object.keys(countedByLeadId), Object.keys(expectedByLeadId)).flatMap((leadId) => {
    const counted = countedByLeadId[leadId] ?? [];
    const expected = expectedByLeadId[leadId] ?? [];
    return xorWith(counted, expected, isEqual).length === 0 ? [] : { leadId, counted };
  });
}

/** Rewrites the activities of `mismatches` from the current leads, and returns them. */
function repairActivities(mismatches, utcOffsetMinutes) {
  return getDatabase().runTransaction(async (transaction) => {
    const leadIds = mismatches.map((mismatch) => mismatch.leadId);
    const leads = await readDocumentsById(transaction, 'leads', leadIds, RANKED_LEAD_FIELDS);
    const added = await readExpectedActivities(transaction, leads, utcOffsetMinutes);
    const removed = mismatches.flatMap((mismatch) => mismatch.counted);
    writeActivities(transaction, { added, removed });
    return added;
  });
}

/** Makes `rankingActivities` match the leads. Returns the `leadCount` and the rankings' `keys`. */
async function rebuildActivities({ id: projectId, utcOffsetMinutes }) {
  const counted = await scanDocuments(buildProjectActivitiesQuery({ projectId }));
  const leads = await scanDocuments(buildProjectLeadsQuery({ projectId }), RANKED_LEAD_FIELDS);
  const expected = await readExpectedActivities(getDatabase(), leads, utcOffsetMinutes);

  const batches = chunk(findMismatches(counted, expected), LEADS_PER_TRANSACTION);
  const repaired = [];
  for (const parallelBatches of chunk(batches, PARALLEL_TRANSACTION_COUNT)) {
    const repairs = parallelBatches.map((batch) => repairActivities(batch, utcOffsetMinutes));
    repaired.push(...(await Promise.all(repairs)).flat());
  }
  const groups = groupByRanking([...expected, ...repaired]);
  return { leadCount: leads.length, keys: [...groups.values()].map((group) => group.key) };
}

/** Returns the `leadCount`, and the `correctedCount` of rankings created, changed or deleted. */
export async function rebuildRankings(projectId) {
  const project = await readDocument(`projects/${projectId}`);
  if (project === null) throw new InputError(`projectId "${projectId}" matches no project`);

  const reviews = await scanDocuments(buildProjectReviewsQuery({ projectId }));
  await forEachAsync(reviews, applyLeadReview, { concurrency: PARALLEL_TRANSACTION_COUNT });
  const { leadCount, keys } = await rebuildActivities(project);
  const storedRankings = await scanDocuments(buildProjectRankingsQuery({ projectId }));
  const allKeys = unionBy(keys, storedRankings, getRankingId);
  const changedIds = await recalculateProjectRankings(projectId, allKeys);
  await rebuildSchedules(project);
  return { leadCount, correctedCount: changedIds.length };
}

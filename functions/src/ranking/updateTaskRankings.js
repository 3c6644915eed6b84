// Applies a task's current state to its team's schedules and to the sources of its leads, so a
// repeated or late event gives the same result.

import { differenceBy, forEachAsync } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { FieldValue } from 'firebase-admin/firestore';

import { getTaskSource } from '../../../domain/ranking/leadSource.js';
import { listTaskSchedules } from '../../../domain/ranking/teamSchedule.js';
import { getDatabase, readDocument, readDocuments } from '../database.js';
import { buildTaskLeadsQuery, buildTaskRevisionsQuery } from './rankings.query.js';
import { scanDocuments } from './rankingStore.js';
import { recountLead } from './updateLeadRankings.js';

/** Merges without reading the schedules, so the tasks of a series do not contend for them. */
function updateSchedules(taskId, previousSchedules, utcOffsetMinutes) {
  const collection = getDatabase().collection('teamSchedules');
  return getDatabase().runTransaction(async (transaction) => {
    const task = await readDocument(`tasks/${taskId}`, transaction);
    // The lock on the task also keeps an edit from adding a revision.
    const revisions = await readDocuments(buildTaskRevisionsQuery({ taskId }));
    const schedules = listTaskSchedules(task, utcOffsetMinutes, revisions);
    const removals = differenceBy(previousSchedules, schedules, ({ id }) => id).map((schedule) => ({
      ...schedule,
      tasks: { [taskId]: FieldValue.delete() },
    }));
    for (const { id, ...fields } of [...removals, ...schedules]) {
      transaction.set(collection.doc(id), fields, { merge: true });
    }
  });
}

/** Updates the results after a task changed from `before` to `after`. Either can be null. */
export async function updateTaskRankings(before, after) {
  const { id: taskId, projectId } = after ?? before;
  const project = await readDocument(`projects/${projectId}`);
  if (project === null) return;

  const { utcOffsetMinutes } = project;
  await updateSchedules(taskId, listTaskSchedules(before, utcOffsetMinutes), utcOffsetMinutes);
  if (isEqual(before && getTaskSource(before), after && getTaskSource(after))) return;

  const leads = await scanDocuments(buildTaskLeadsQuery({ projectId, taskId }), ['projectId']);
  // The leads share their rankings, so concurrent transactions would only conflict.
  await forEachAsync(leads, ({ id }) => recountLead(id, utcOffsetMinutes), { concurrency: 1 });
}

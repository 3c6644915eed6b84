import { differenceBy } from 'es-toolkit/array';

import { buildSchedules } from '../../../domain/ranking/teamSchedule.js';
import { createQuery, getDatabase } from '../database.js';
import { retryOnConflict, writeIfUnchanged } from './conditionalWrite.js';
import {
  buildProjectRevisionsQuery,
  buildProjectSchedulesQuery,
  buildProjectTasksQuery,
} from './rankings.query.js';
import { scanDocuments } from './rankingStore.js';

/** Rewrites a project's schedules. They are read before the tasks, so a task saved since conflicts. */
export function rebuildSchedules({ id: projectId, utcOffsetMinutes }) {
  const collection = getDatabase().collection('teamSchedules');
  return retryOnConflict(async () => {
    const { docs: snapshots } = await createQuery(buildProjectSchedulesQuery({ projectId })).get();
    const tasks = await scanDocuments(buildProjectTasksQuery({ projectId }));
    const revisions = await scanDocuments(buildProjectRevisionsQuery({ projectId }));
    const schedules = buildSchedules(tasks, utcOffsetMinutes, revisions);

    for (const snapshot of snapshots) {
      const batch = getDatabase().batch();
      writeIfUnchanged(batch, snapshot, schedules.find(({ id }) => id === snapshot.id) ?? null);
      await batch.commit();
    }
    for (const { id, ...fields } of differenceBy(schedules, snapshots, ({ id }) => id)) {
      await collection.doc(id).create(fields);
    }
  });
}

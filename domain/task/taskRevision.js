// A revision is a started task as it was until an edit at `replacedAt`. The rules judge a check-in
// that was queued before then by it, and attendance and person-days the hours before then.

import { sortBy } from 'es-toolkit/array/sortBy';
import { pick } from 'es-toolkit/object/pick';

const COPIED_FIELDS = [
  'projectId',
  'teamId',
  'type',
  'title',
  'status',
  'mode',
  'area',
  'pointLat',
  'pointLng',
  'radiusM',
  'startAt',
  'endAt',
  'assigneeIds',
  'assigneeNames',
  'assignedAtByUserId',
  'createdAt',
];

/**
 * Returns the revision to store with a change of `task`, or null when it is closed or has not
 * started. A revision costs the rules two of a commit's 20 lookups, so a series cannot write one
 * per day.
 */
export function buildTaskRevision(task, replacedAt) {
  if (task.status !== 'open' || task.startAt > replacedAt) return null;
  return { ...pick(task, COPIED_FIELDS), taskId: task.id, replacedAt };
}

/**
 * Returns `revisions` and then `tasks` as versions: tasks that apply after `sinceAt` and until
 * `untilAt`. A task's versions are in order, and finishing or cancelling it ends the last one.
 */
export function listTaskVersions(tasks, revisions) {
  const earlierVersions = sortBy(revisions, ['replacedAt']).map((revision) => ({
    ...revision,
    id: revision.taskId,
    untilAt: revision.replacedAt,
  }));
  const storedVersions = tasks.map((task) => ({
    ...task,
    untilAt: task.status === 'open' ? Infinity : task.updatedAt,
  }));

  const versions = [];
  const untilAtByTaskId = new Map();
  for (const version of [...earlierVersions, ...storedVersions]) {
    versions.push({ ...version, sinceAt: untilAtByTaskId.get(version.id) ?? 0 });
    untilAtByTaskId.set(version.id, version.untilAt);
  }
  return versions;
}

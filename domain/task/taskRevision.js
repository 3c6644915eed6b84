// A task's check-in conditions as they were until a change. The rules judge a check-in that was
// queued before `replacedAt` by them.

import { pick } from 'es-toolkit/object/pick';

const COPIED_FIELDS = [
  'projectId',
  'teamId',
  'status',
  'mode',
  'area',
  'pointLat',
  'pointLng',
  'radiusM',
  'startAt',
  'endAt',
  'assigneeIds',
];

/**
 * Returns the revision to store with a change of `task`, or null when it can have no check-in yet.
 * A revision costs the rules two of a commit's 20 lookups, so a series cannot write one per day.
 */
export function buildTaskRevision(task, replacedAt) {
  if (task.mode !== 'checkin' || task.startAt > replacedAt) return null;
  return { ...pick(task, COPIED_FIELDS), taskId: task.id, replacedAt };
}

// Applies a form's edit to a task that another phone may have changed since the form opened.
// `baselines` are the form's initial fields and those of its earlier attempts, any of which can
// have been saved although the response was lost.

import { zip } from 'es-toolkit/array/zip';
import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

const SHAPE_FIELDS = ['area', 'pointLat', 'pointLng'];

/** Returns those of `fields` that differ from any of `baselines`. */
export function pickEditedFields(fields, baselines) {
  return pickBy(fields, (value, name) =>
    baselines.some((baseline) => !isEqual(baseline[name], value)),
  );
}

/** Applies the additions and removals in `fields` to the assignees of `task`. */
function mergeAssignees(task, fields, baselines) {
  const isAssignedIn = (id) => (version) => version.assigneeIds.includes(id);
  const keptIds = task.assigneeIds.filter(
    (id) => fields.assigneeIds.includes(id) || !baselines.some(isAssignedIn(id)),
  );
  const addedIds = fields.assigneeIds.filter(
    (id) => !task.assigneeIds.includes(id) && !baselines.every(isAssignedIn(id)),
  );
  const namesById = new Map([
    ...zip(task.assigneeIds, task.assigneeNames),
    ...zip(fields.assigneeIds, fields.assigneeNames),
  ]);
  const assigneeIds = [...keptIds, ...addedIds];
  return { assigneeIds, assigneeNames: assigneeIds.map((id) => namesById.get(id)) };
}

/** Moving a future task to a time that has begun counts as assigning it to everyone at `now`. */
function listNewAssigneeIds(task, editedTask, now) {
  const isStartedByEdit = task.startAt > now && editedTask.startAt <= now;
  return editedTask.assigneeIds.filter((id) => isStartedByEdit || !task.assigneeIds.includes(id));
}

/** Returns the fields to write to `task`. `fields` come from `toTaskFields`. */
export function getTaskChanges({ task, fields, baselines, now }) {
  const editedFields = pickEditedFields(fields, baselines);
  const isShapeEdited = SHAPE_FIELDS.some((name) => name in editedFields);
  const changes = {
    ...editedFields,
    ...(isShapeEdited && pick(fields, SHAPE_FIELDS)),
    ...mergeAssignees(task, fields, baselines),
  };
  const newAssigneeIds = listNewAssigneeIds(task, { ...task, ...changes }, now);
  if (newAssigneeIds.length === 0) return changes;
  const assignedAtByUserId = {
    ...pick(task.assignedAtByUserId ?? {}, changes.assigneeIds),
    ...Object.fromEntries(newAssigneeIds.map((id) => [id, now])),
  };
  return { ...changes, assignedAtByUserId };
}

/** Returns true when `changes`, which were valid in their form, contradict the stored `task`. */
export function hasEditConflict(task, changes, now) {
  const { mode, area, startAt, endAt, assigneeIds } = { ...task, ...changes };
  const isEndedByEdit = task.endAt >= now && endAt < now;
  return (
    startAt >= endAt ||
    isEndedByEdit ||
    assigneeIds.length === 0 ||
    (mode === 'checkin' && area !== null)
  );
}

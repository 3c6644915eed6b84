// Copy last week: the tasks to create from those of the week before.

import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getTaskValues, toTaskFields } from './taskForm.js';
import { shiftWindow } from './taskSeries.js';
import { WEEK_MS, isOverlapping, listAssignees } from './weekPlan.js';

/**
 * A task has one copy ID per week, so a repeated copy adds nothing. The part before '_' and
 * `createdAt` identify `source`, and keep the ID of a copy's copy from growing.
 */
function getCopyId(source, weekStartAt) {
  return [source.id.split('_')[0], source.createdAt, weekStartAt].join('_');
}

/** Returns true when `plannedTasks` already send `userId` to the place of `copy` at its time. */
function isAlreadyAssigned(userId, copy, plannedTasks) {
  return plannedTasks.some(
    (task) =>
      task.status !== 'cancelled' &&
      task.title === copy.title &&
      task.assigneeIds.includes(userId) &&
      isOverlapping(task, copy),
  );
}

/**
 * Returns the `copies` to create in the week of `weekStartAt`, and the `formerAssignees` that they
 * omit. `plannedTasks` are the team's tasks that end today or later, and `members` its prospectors.
 */
export function planWeekCopy({ sourceTasks, plannedTasks, members, weekStartAt, now }) {
  const plannedIds = new Set(plannedTasks.map(({ id }) => id));
  const candidates = sortBy(sourceTasks, ['startAt', 'title'])
    .filter(({ status, startAt }) => status !== 'cancelled' && startAt >= weekStartAt - WEEK_MS)
    .map((source) => ({ ...shiftWindow(source, WEEK_MS), id: getCopyId(source, weekStartAt) }))
    .filter(({ id, endAt }) => endAt > now && !plannedIds.has(id));

  const copies = candidates.map((candidate) => {
    const assigneeIds = candidate.assigneeIds.filter(
      (userId) => !isAlreadyAssigned(userId, candidate, plannedTasks),
    );
    const fields = toTaskFields({ ...getTaskValues(candidate), assigneeIds }, members);
    return { ...fields, id: candidate.id, seriesId: candidate.seriesId };
  });
  const formerAssignees = uniqBy(candidates.flatMap(listAssignees), ({ id }) => id).filter(
    ({ id }) => !members.some((member) => member.id === id),
  );
  return { copies: copies.filter((copy) => copy.assigneeIds.length > 0), formerAssignees };
}

import { getAssignedAt } from './task.js';

/** Returns each assignee's tasks by user ID. Each has that assignee's `assignedAt`. */
export function groupTasksByAssignee(tasks) {
  const tasksByUserId = {};
  for (const task of tasks) {
    for (const userId of task.assigneeIds) {
      tasksByUserId[userId] ??= [];
      tasksByUserId[userId].push({ ...task, assignedAt: getAssignedAt(task, userId) });
    }
  }
  return tasksByUserId;
}

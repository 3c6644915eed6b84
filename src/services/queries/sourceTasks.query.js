import { TASK_PAGE_SIZE, buildRemainingTasksQuery } from './tasks.query.js';

/** The first assigned tasks to end after `startAt`, which include those of the day it starts. */
export function buildSourceTasksQuery({ scope, startAt }) {
  return { ...buildRemainingTasksQuery({ scope, startAt }), limit: TASK_PAGE_SIZE };
}

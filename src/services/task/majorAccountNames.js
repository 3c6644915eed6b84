import { TASK_PAGE_SIZE, buildMajorAccountsQuery } from '../queries/tasks.query.js';

/** Returns the major accounts' names by task ID, of a team, or without one, of the project. */
export async function fetchMajorAccountNames(database, { projectId, teamId }) {
  const namesByTaskId = new Map();
  let lastTask = null;
  do {
    const query = buildMajorAccountsQuery({ scope: { projectId, teamId }, lastTask });
    const page = await database.fetchDocuments(query);
    for (const task of page) namesByTaskId.set(task.id, task.title);
    lastTask = page[TASK_PAGE_SIZE - 1];
  } while (lastTask);
  return namesByTaskId;
}

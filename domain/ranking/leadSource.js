// Where a lead was found, as `{ taskId, place, scenario }`. A place is a task's title.

const NO_SOURCE = { taskId: null, place: null, scenario: 'other' };

export function getTaskSource({ id, title, scenario }) {
  // The functions also run between their deployment and the migration that adds `scenario`.
  return { taskId: id, place: title.trim(), scenario: scenario ?? NO_SOURCE.scenario };
}

/** `task` is the document that the `sourceTaskId` of `lead` names, or null. */
export function getLeadSource(lead, task) {
  return task?.projectId === lead.projectId ? getTaskSource(task) : NO_SOURCE;
}

export function encodeSource({ taskId, place, scenario }) {
  return JSON.stringify([taskId, place, scenario]);
}

export function decodeSource(encodedSource) {
  const [taskId, place, scenario] = JSON.parse(encodedSource);
  return { taskId, place, scenario };
}

export function buildTeamTasksQuery({ teamId }) {
  return { collection: 'tasks', filters: [['teamId', '==', teamId]] };
}

export function buildTeamRevisionsQuery({ teamId }) {
  return { collection: 'taskRevisions', filters: [['teamId', '==', teamId]] };
}

export function buildTeamTasksQuery({ teamId }) {
  return { collection: 'tasks', filters: [['teamId', '==', teamId]] };
}

export function buildProjectUsersQuery({ projectId }) {
  return { collection: 'users', filters: [['projectId', '==', projectId]] };
}

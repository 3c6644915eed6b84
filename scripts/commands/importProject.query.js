export function buildProjectGrantsQuery({ projectId }) {
  return { collection: 'grants', filters: [['projectId', '==', projectId]] };
}

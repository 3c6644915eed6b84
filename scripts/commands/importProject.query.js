export function buildProjectsByErpCodeQuery({ erpProjectCode }) {
  return { collection: 'projects', filters: [['erpProjectCode', '==', erpProjectCode]] };
}

export function buildProjectGrantsQuery({ projectId }) {
  return { collection: 'grants', filters: [['projectId', '==', projectId]] };
}

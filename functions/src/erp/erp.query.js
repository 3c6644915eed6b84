export function buildProjectByErpCodeQuery({ erpProjectCode }) {
  return { collection: 'projects', filters: [['erpProjectCode', '==', erpProjectCode]], limit: 1 };
}

export function buildLinkedLeadsQuery({ projectId, erpCustomerIds }) {
  return {
    collection: 'leads',
    filters: [
      ['projectId', '==', projectId],
      ['deleted', '==', false],
      ['erpCustomerId', 'in', erpCustomerIds],
    ],
  };
}

export function buildLeadsByPhonesQuery({ projectId, phones }) {
  return {
    collection: 'leads',
    filters: [
      ['projectId', '==', projectId],
      ['deleted', '==', false],
      ['phone', 'in', phones],
    ],
  };
}

export function buildDueErpJobsQuery({ nowMs, limit }) {
  return {
    collection: 'erpJobs',
    filters: [['nextAttemptAt', '<=', nowMs]],
    orderBy: [['nextAttemptAt', 'asc']],
    limit,
  };
}

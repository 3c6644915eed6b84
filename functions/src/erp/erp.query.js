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

export function buildLeadsByOtherIdsQuery({ projectId, erpCustomerIds }) {
  return {
    collection: 'leads',
    filters: [
      ['projectId', '==', projectId],
      ['deleted', '==', false],
      ['otherErpCustomerIds', 'array-contains-any', erpCustomerIds],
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

export function buildPendingEventsByPhoneQuery({ projectId, phone }) {
  return {
    collection: 'pendingErpEvents',
    filters: [
      ['projectId', '==', projectId],
      ['phone', '==', phone],
    ],
  };
}

export function buildPendingEventsByCustomerQuery({ projectId, erpCustomerIds }) {
  return {
    collection: 'pendingErpEvents',
    filters: [
      ['projectId', '==', projectId],
      ['erpCustomerId', 'in', erpCustomerIds],
    ],
  };
}

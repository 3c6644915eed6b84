export function buildRefusedErpJobsQuery() {
  return { collection: 'erpJobs', filters: [['hasRefusals', '==', true]] };
}

export function buildFailingErpJobsQuery({ limit }) {
  return {
    collection: 'erpJobs',
    filters: [['failureCount', '>', 0]],
    orderBy: [['failureCount', 'desc']],
    limit,
  };
}

export function buildPendingErpJobsQuery() {
  return { collection: 'erpJobs', filters: [['nextAttemptAt', '>', 0]] };
}

// A lead's status, derived from what the field team and the ERP each reported.

export const ERP_STATUSES = ['visited', 'subscribed', 'signed'];
export const PIPELINE_STATUSES = ['new', 'contacted', ...ERP_STATUSES];
export const LEAD_STATUSES = [...PIPELINE_STATUSES, 'lost'];
export const LOST_REASONS = [
  'notInterested',
  'overBudget',
  'boughtElsewhere',
  'unreachable',
  'other',
];

/**
 * Returns `erpStatus` unless the field team marked the lead lost at or after the ERP's latest
 * event. The result does not depend on the order in which the two sides' changes arrived.
 */
export function resolveLeadStatus({ fieldStatus, lostAt, erpStatus, erpStatusAt }) {
  const isErpStatusCurrent = erpStatus !== null && (lostAt === null || erpStatusAt > lostAt);
  return isErpStatusCurrent ? erpStatus : fieldStatus;
}

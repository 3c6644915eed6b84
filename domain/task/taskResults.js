// What a task has produced: its leads, and how far they have come.

import { getLeadCohort, sumCohorts } from '../ranking/cohort.js';

export function countTaskResults(leads) {
  return sumCohorts(leads.map(getLeadCohort));
}

/** Returns the share of A and B leads in whole percent. */
export function calculateQualifiedPercent({ leadCount, qualifiedCount }) {
  return leadCount === 0 ? 0 : Math.round((100 * qualifiedCount) / leadCount);
}

/** `leadTarget` applies to each assignee. */
export function calculateTeamTarget({ leadTarget, assigneeIds }) {
  return leadTarget * assigneeIds.length;
}

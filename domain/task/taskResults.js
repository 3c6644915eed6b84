// What a task has produced: its leads, and how far they have come.

export const QUALIFIED_INTENTIONS = ['A', 'B'];

export function countTaskResults(leads) {
  const countLeads = (predicate) => leads.filter(predicate).length;
  return {
    leadCount: leads.length,
    qualifiedCount: countLeads((lead) => QUALIFIED_INTENTIONS.includes(lead.intention)),
    visitCount: countLeads((lead) => lead.visitedAt !== null),
    signingCount: countLeads((lead) => lead.signedAt !== null),
  };
}

/** Returns the share of A and B leads in whole percent. */
export function calculateQualifiedPercent({ leadCount, qualifiedCount }) {
  return leadCount === 0 ? 0 : Math.round((100 * qualifiedCount) / leadCount);
}

/** `leadTarget` applies to each assignee. */
export function calculateTeamTarget({ leadTarget, assigneeIds }) {
  return leadTarget * assigneeIds.length;
}

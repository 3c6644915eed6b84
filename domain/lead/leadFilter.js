// The lead list's filter, evaluated on the phone for cached and queued leads.

import { hasSearchToken } from './ownLead.js';

function isInScope(lead, { projectId, teamId, userId }) {
  return (
    lead.projectId === projectId &&
    (!teamId || lead.teamId === teamId) &&
    (!userId || lead.ownerId === userId)
  );
}

/** Returns true when the server's query for the same filter would return `lead`. */
export function matchesLeadFilter(lead, { scope, status = null, searchToken = null }) {
  return (
    !lead.deleted &&
    isInScope(lead, scope) &&
    (status === null || lead.status === status) &&
    (searchToken === null || hasSearchToken(lead, searchToken))
  );
}

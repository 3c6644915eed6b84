// A timeline entry that records a change to a lead. It is stored with the follow-ups, but is not
// contact with the customer and is not sent to the ERP.

/** Returns the `followUps` document of an event. `author` is null for an operator's command. */
export function buildLeadEvent({ id, lead, author, kind, details = {}, createdAt }) {
  return {
    id,
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: author?.id ?? null,
    authorName: author?.displayName ?? null,
    origin: 'event',
    method: null,
    status: kind,
    details,
    note: '',
    nextAt: null,
    createdAt,
    uploadedAt: null,
  };
}

/** Returns the event of the queued `change`, or null when it has none. */
export function buildChangeEvent(change, { id, lead, author }) {
  if (!change.event) return null;
  const { kind, details } = change.event;
  return buildLeadEvent({ id, lead, author, kind, details, createdAt: change.changedAt });
}

/** Returns the `event` of a change that gives `lead` the `fieldStatus`, or null. */
export function getStatusEvent(lead, { fieldStatus, lostReason }) {
  if (fieldStatus === 'lost') return { kind: 'lost', details: { lostReason } };
  return lead.status === 'lost' ? { kind: 'reopened', details: {} } : null;
}

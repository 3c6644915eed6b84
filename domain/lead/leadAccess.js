// What a member may know about a lead. Outside its team, that is its phone's reservation.

/** Returns the ID of the `leadPhones` document that reserves `phone` within a project. */
export function getLeadPhoneId({ projectId, phone }) {
  return `${projectId}_${phone}`;
}

/** Mirrors `isTeamOrDirector` in firestore.rules. `record` is a lead or its reservation. */
export function canReadLead(record, profile) {
  return (
    record.projectId === profile.projectId &&
    (profile.role === 'director' || record.teamId === profile.teamId)
  );
}

/** Returns the `leadPhones` document of `lead`, which the project reads. `teamName` is the creator's. */
export function buildReservation(lead, teamName) {
  const { id: leadId, projectId, teamId, createdBy, createdByName, createdAt } = lead;
  const id = getLeadPhoneId(lead);
  return { id, projectId, leadId, teamId, teamName, createdBy, createdByName, createdAt };
}

/** Returns what represents a lead that the user cannot read. It accepts follow-ups. */
export function toRestrictedLead({ leadId, teamName, createdBy, createdByName, createdAt }) {
  return { id: leadId, isRestricted: true, teamName, createdBy, createdByName, createdAt };
}

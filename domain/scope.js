/** Returns the widest scope that `profile` may list: own records, the team's, or the project's. */
export function getScope({ id, role, projectId, teamId }) {
  if (role === 'director') return { projectId };
  return role === 'manager' ? { projectId, teamId } : { projectId, userId: id };
}

/** Returns the scope of the records that `profile` owns. A manager reads them through the team. */
export function getOwnScope(profile) {
  return { ...getScope(profile), userId: profile.id };
}

/** Returns true for a director, and for the manager of the team of `record`. */
export function isSupervisorOf(record, { role, teamId }) {
  return role === 'director' || (role === 'manager' && teamId === record.teamId);
}

/** Returns a key that changes whenever the data that the user may read changes. */
export function getAccessKey({ userId, profile }) {
  return [userId, profile?.role, profile?.projectId, profile?.teamId].join('/');
}

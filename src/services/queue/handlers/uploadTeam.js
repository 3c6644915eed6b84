/** A record that was queued before a move to another team of its project goes to the new team. */
export function getUploadTeamId(session, { projectId, teamId }) {
  const { profile } = session.store.getState();
  return profile?.projectId === projectId ? profile.teamId : teamId;
}

/** A record that was queued before a move to another team of its project goes to the new team. */
export function getUploadTeamId(user, { projectId, teamId }) {
  return user.projectId === projectId ? user.teamId : teamId;
}

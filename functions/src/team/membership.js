// Checks and fields shared by the operations that change who is in a team.

import { AppError } from '../../../domain/appError.js';
import { readDocument } from '../database.js';

/** Returns the fields of a user document that make the user a member of `team`. */
export function getMembershipFields(team) {
  return { projectId: team.projectId, teamId: team.id, teamName: team.name };
}

/** A member's name is copied into leads, shifts and tasks, so it must exist first. */
export function assertCanEnterTeam(user) {
  if (user.teamId !== null) {
    throw new AppError('team:alreadyInTeam', `user is already in team ${user.teamId}`, {
      teamName: user.teamName,
    });
  }
  if (user.displayName === null)
    throw new AppError('team:displayNameRequired', 'user.displayName is null');
}

/** Returns the active team that `user` manages, or throws. */
export async function readManagedTeam(user, transaction) {
  const team =
    user.teamId === null ? null : await readDocument(`teams/${user.teamId}`, transaction);
  if (team?.managerId !== user.id || team.archivedAt !== null) {
    throw new AppError('team:notManager', `user ${user.id} manages no team`);
  }
  return team;
}

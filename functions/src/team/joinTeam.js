// Callables that look up and accept an invite.

import { AppError } from '../../../domain/appError.js';
import { inviteFormSchema } from '../../../domain/team/invite.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { defineCallable } from '../callable.js';
import { getDatabase, readDocument, updateDocument } from '../database.js';
import { enforceRateLimit } from '../rateLimit.js';
import { isInviteCutOff } from './inviteCutoffs.js';
import { findTeamByInvite } from './invites.js';
import { assertCanEnterTeam, getMembershipFields } from './membership.js';

export const INVITE_LOOKUP_LIMIT = {
  name: 'inviteLookup',
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
  reason: 'team:tooManyAttempts',
};

/** Returns the team that `inviteCode` admits `user` to. A repeated join returns the user's team. */
async function resolveInvite(inviteCode, user, transaction) {
  if (user.role !== 'prospector') {
    throw new AppError('team:roleCannotJoin', `role must be prospector, received ${user.role}`);
  }
  const team = await findTeamByInvite(inviteCode, transaction);
  if (team !== null && team.id === user.teamId) return team;

  assertCanEnterTeam(user);
  const isValid =
    team !== null &&
    team.inviteExpiresAt > Date.now() &&
    !(await isInviteCutOff(team, user.phone, transaction));
  if (!isValid) {
    throw new AppError(
      'team:inviteInvalid',
      "code is unknown, expired or predates the user's removal",
    );
  }
  return team;
}

export const validateInvite = defineCallable(
  { inputSchema: inviteFormSchema },
  async ({ input, caller }) => {
    await enforceRateLimit(INVITE_LOOKUP_LIMIT, caller.id, Date.now());
    const team = await resolveInvite(input.code, caller);
    const [project, manager] = await Promise.all([
      readDocument(`projects/${team.projectId}`),
      readDocument(`users/${team.managerId}`),
    ]);
    return { teamName: team.name, projectName: project.name, managerName: manager.displayName };
  },
);

export const joinTeam = defineCallable(
  { inputSchema: inviteFormSchema },
  async ({ input, caller }) => {
    await enforceRateLimit(INVITE_LOOKUP_LIMIT, caller.id, Date.now());
    return getDatabase().runTransaction(async (transaction) => {
      const user = await readDocument(`users/${caller.id}`, transaction);
      const team = await resolveInvite(input.code, user, transaction);
      updateDocument(`users/${user.id}`, getMembershipFields(team), transaction);
      return { teamId: team.id };
    });
  },
);

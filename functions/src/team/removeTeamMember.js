// The callable behind "Leave team" and a manager's removal of a member. Both can be repeated.

import { z } from 'zod';

import { AppError } from '../../../domain/appError.js';
import { defineCallable } from '../callable.js';
import { readDocument } from '../database.js';
import { documentIdSchema } from '../documentIdSchema.js';
import { readManagedTeam } from './membership.js';
import { removeMember } from './removeMember.js';

// Strict, because a misspelled leadRecipientId would silently give the leads to the manager.
const inputSchema = z.strictObject({
  memberId: documentIdSchema,
  leadRecipientId: documentIdSchema.nullable().default(null),
});

function leaveTeam(caller) {
  if (caller.teamId === null) return { transferredLeadCount: 0 };
  return removeMember({
    teamId: caller.teamId,
    memberId: caller.id,
    shouldRegenerateInvite: false,
  });
}

async function removeAsManager(caller, { memberId, leadRecipientId }) {
  const team = await readManagedTeam(caller);
  const member = await readDocument(`users/${memberId}`);
  if (member === null || (member.teamId !== null && member.teamId !== team.id)) {
    throw new AppError('team:memberNotInTeam', `memberId ${memberId} is not in team ${team.id}`);
  }
  return removeMember({ teamId: team.id, memberId, leadRecipientId, shouldRegenerateInvite: true });
}

export const removeTeamMember = defineCallable(
  { inputSchema, timeoutSeconds: 540 },
  ({ input, caller }) => {
    const isLeaving = input.memberId === caller.id && input.leadRecipientId === null;
    return isLeaving ? leaveTeam(caller) : removeAsManager(caller, input);
  },
);

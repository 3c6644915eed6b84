// The callable behind "Leave team" and a manager's removal of a member. Both can be repeated.

import { z } from 'zod';

import { AppError } from '../../../domain/appError.js';
import { defineCallable } from '../callable.js';
import { documentIdSchema } from '../documentIdSchema.js';
import { readDeparture } from './departures.js';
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
    isVoluntary: true,
  });
}

/** Returns `{ hasLeft, transfers }` of the departure, which an earlier request can have made. */
async function removeAsManager(caller, { memberId, leadRecipientId }) {
  const team = await readManagedTeam(caller);
  const removal = { teamId: team.id, memberId, leadRecipientId };
  await removeMember(removal);
  const departure = await readDeparture(removal);
  if (departure === null) {
    throw new AppError('team:memberNotInTeam', `memberId ${memberId} is not in team ${team.id}`);
  }
  return { hasLeft: departure.status !== 'removed', transfers: departure.transfers };
}

export const removeTeamMember = defineCallable(
  { inputSchema, timeoutSeconds: 540 },
  ({ input, caller }) => {
    const isLeaving = input.memberId === caller.id && input.leadRecipientId === null;
    return isLeaving ? leaveTeam(caller) : removeAsManager(caller, input);
  },
);

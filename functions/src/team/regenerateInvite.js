import { z } from 'zod';

import { defineCallable } from '../callable.js';
import { getDatabase, updateDocument } from '../database.js';
import { generateInvite } from './invites.js';
import { readManagedTeam } from './membership.js';

export const regenerateInvite = defineCallable({ inputSchema: z.object({}) }, ({ caller }) =>
  getDatabase().runTransaction(async (transaction) => {
    const team = await readManagedTeam(caller, transaction);
    const invite = await generateInvite(transaction);
    updateDocument(`teams/${team.id}`, invite, transaction);
    return invite;
  }),
);

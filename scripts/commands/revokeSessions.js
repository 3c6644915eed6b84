// revoke-sessions: signs an account out of every phone, and leaves its team and leads as they are.

import { Command } from 'commander';

import { InputError } from '../../domain/inputError.js';
import { readAccounts } from '../../functions/src/auth/accounts.js';
import { revokeUserSessions } from '../../functions/src/auth/sessions.js';
import { parsePhoneArgument } from '../phoneArgument.js';

const HELP_TEXT = `
The user keeps their team and leads, and signs in again with a texted code. Have the carrier block
a lost SIM card first, because whoever holds it receives that code.`;

/** Returns the `passkeyCount` that was deleted. */
export async function revokeSessions(phone) {
  const users = await readAccounts(phone);
  if (users.length === 0) throw new InputError(`No account has the phone number ${phone}.`);
  let passkeyCount = 0;
  for (const user of users) passkeyCount += (await revokeUserSessions(user)).passkeyCount;
  return { passkeyCount };
}

export const revokeSessionsCommand = new Command('revoke-sessions')
  .description('sign a user out of every phone and delete their passkeys')
  .argument('<phone>', "the user's phone number", parsePhoneArgument)
  .addHelpText('after', HELP_TEXT)
  .action(async (phone) => {
    const { passkeyCount } = await revokeSessions(phone);
    console.log(`Signed ${phone} out of every phone. Passkeys deleted: ${passkeyCount}`);
  });

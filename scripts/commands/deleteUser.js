// delete-user: deletes an account. The Auth user goes last, so an interrupted deletion is
// completed by running it again.

import { Command } from 'commander';
import { getAuth } from 'firebase-admin/auth';

import { AppError } from '../../domain/appError.js';
import { InputError } from '../../domain/inputError.js';
import { findUserId } from '../../functions/src/auth/accounts.js';
import {
  buildPhoneGrantsQuery,
  buildUserPasskeysQuery,
} from '../../functions/src/auth/accounts.query.js';
import {
  getAdminApp,
  getDatabase,
  readDocument,
  readDocuments,
} from '../../functions/src/database.js';
import { removeMember } from '../../functions/src/team/removeMember.js';
import { parsePhoneArgument } from '../phoneArgument.js';

const HELP_TEXT = `
A member's leads go to their manager. A team with members or leads needs transfer-team before its
manager can be deleted. Leads, follow-ups, check-ins and rankings keep the user's name.
After deleting a manager or director, run transfer-brochures.`;

async function removeFromTeam(user) {
  try {
    await removeMember({ teamId: user.teamId, memberId: user.id, shouldRegenerateInvite: true });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    throw new InputError(
      `${user.phone} cannot leave "${user.teamName}": ${error.message}. Run transfer-team first.`,
    );
  }
}

/** Deletes the account's documents and returns the grants that were among them. */
function deleteAccountDocuments({ userId, phone }) {
  return getDatabase().runTransaction(async (transaction) => {
    const passkeys = await readDocuments(buildUserPasskeysQuery({ userId }), transaction);
    const grants = await readDocuments(buildPhoneGrantsQuery({ phone }), transaction);
    const paths = [
      `users/${userId}`,
      `phoneCodes/${phone}`,
      ...passkeys.map(({ id }) => `passkeys/${id}`),
      ...grants.map(({ id }) => `grants/${id}`),
    ];
    for (const path of paths) transaction.delete(getDatabase().doc(path));
    return grants;
  });
}

/** Deletes the account of `phone` and returns its `revokedGrants`. Unless `isConfirmed`, only names it. */
export async function deleteUser({ phone, isConfirmed }) {
  const userId = await findUserId(phone);
  if (userId === null) throw new InputError(`No account has the phone number ${phone}.`);
  const user = await readDocument(`users/${userId}`);
  if (!isConfirmed) {
    throw new InputError(
      `Add --yes to permanently delete ${user?.displayName ?? 'the unnamed user'} (${phone}).`,
    );
  }

  if (user?.teamId) await removeFromTeam(user);
  const revokedGrants = await deleteAccountDocuments({ userId, phone });
  await getAuth(getAdminApp()).deleteUser(userId);
  return { revokedGrants };
}

export const deleteUserCommand = new Command('delete-user')
  .description('delete an account with its passkeys and roles')
  .argument('<phone>', "the user's phone number", parsePhoneArgument)
  .option('--yes', 'confirm the deletion', false)
  .addHelpText('after', HELP_TEXT)
  .action(async (phone, options) => {
    const { revokedGrants } = await deleteUser({ phone, isConfirmed: options.yes });
    console.log(`Deleted the account of ${phone}.`);
    for (const { role, projectId } of revokedGrants) {
      console.log(
        `Remove ${phone} from ${role}Phones of project "${projectId}", or the next import grants the role again.`,
      );
    }
  });

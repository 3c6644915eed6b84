// delete-user: deletes an account. Its user document goes last, so an interrupted deletion is
// completed by running it again.

import { Command } from 'commander';
import { chunk, compact, uniq } from 'es-toolkit/array';
import { getAuth } from 'firebase-admin/auth';

import { AppError } from '../../domain/appError.js';
import { InputError } from '../../domain/inputError.js';
import { findAuthUserId, readAccounts } from '../../functions/src/auth/accounts.js';
import { buildPhoneGrantsQuery } from '../../functions/src/auth/accounts.query.js';
import { revokeUserSessions } from '../../functions/src/auth/sessions.js';
import {
  createQuery,
  getAdminApp,
  getDatabase,
  readDocuments,
} from '../../functions/src/database.js';
import { saveInviteCutoff } from '../../functions/src/team/inviteCutoffs.js';
import { removeMember } from '../../functions/src/team/removeMember.js';
import { parsePhoneArgument } from '../phoneArgument.js';
import { buildUserCheckInsQuery } from './deleteUser.query.js';

// The documents that a batch deletes count toward its 10 MiB, and a photo has up to 500 KiB.
const PHOTO_BATCH_SIZE = 10;

const HELP_TEXT = `
A member's leads go to their manager. A team with members or leads needs transfer-team before its
manager can be deleted. Leads, follow-ups, check-ins and rankings keep the user's name.
After deleting a manager or director, run transfer-brochures.`;

async function removeFromTeam(user) {
  try {
    await removeMember({ teamId: user.teamId, memberId: user.id });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    throw new InputError(
      `${user.phone} cannot leave "${user.teamName}": ${error.message}. Run transfer-team first.`,
    );
  }
}

/** Deletes each photo and its thumbnail. The check-in remains as the record of attendance. */
async function deleteCheckInPhotos(userId) {
  const database = getDatabase();
  const { docs } = await createQuery(buildUserCheckInsQuery({ userId })).select().get();
  for (const checkIns of chunk(docs, PHOTO_BATCH_SIZE)) {
    const batch = database.batch();
    for (const checkIn of checkIns) {
      batch.delete(database.doc(`checkInPhotos/${checkIn.id}`));
      batch.update(checkIn.ref, { photoPath: null, thumbnail: null });
    }
    await batch.commit();
  }
}

/** Deletes the user documents and the grants of `phone`, and returns those grants. */
function deleteAccountDocuments({ users, phone }) {
  return getDatabase().runTransaction(async (transaction) => {
    const grants = await readDocuments(buildPhoneGrantsQuery({ phone }), transaction);
    const paths = [
      ...users.map(({ id }) => `users/${id}`),
      ...grants.map(({ id }) => `grants/${id}`),
    ];
    for (const path of paths) transaction.delete(getDatabase().doc(path));
    // A user who has left a team names no project, so the cutoff covers all of them.
    saveInviteCutoff({ phone, projectId: null, cutoffAt: Date.now() }, transaction);
    return grants;
  });
}

/** Deletes the account of `phone` and returns its `revokedGrants`. Unless `isConfirmed`, only names it. */
export async function deleteUser({ phone, isConfirmed }) {
  const users = await readAccounts(phone);
  const authUserIds = compact([await findAuthUserId(phone), ...users.map(({ id }) => id)]);
  if (authUserIds.length === 0) throw new InputError(`No account has the phone number ${phone}.`);
  if (!isConfirmed) {
    throw new InputError(
      `Add --yes to permanently delete ${users[0]?.displayName ?? 'the unnamed user'} (${phone}).`,
    );
  }

  for (const user of users) {
    if (user.teamId !== null) await removeFromTeam(user);
    await revokeUserSessions(user);
    await deleteCheckInPhotos(user.id);
  }
  const { errors } = await getAuth(getAdminApp()).deleteUsers(uniq(authUserIds));
  if (errors.length > 0) throw errors[0].error;
  return { revokedGrants: await deleteAccountDocuments({ users, phone }) };
}

export const deleteUserCommand = new Command('delete-user')
  .description('delete an account with its passkeys, roles and check-in photos')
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

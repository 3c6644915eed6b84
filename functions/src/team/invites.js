// Issuing and finding invite codes.

import { randomInt } from 'node:crypto';

import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  isDistinctiveInviteCode,
} from '../../../domain/team/invite.js';
import { readDocuments } from '../database.js';
import { buildTeamByInviteQuery } from './teams.query.js';

/** Returns the team whose current code, expired or not, is `inviteCode`, or null. */
export async function findTeamByInvite(inviteCode, transaction) {
  const [team = null] = await readDocuments(buildTeamByInviteQuery({ inviteCode }), transaction);
  return team;
}

/** Returns a team's invite fields with a code that no team has. */
export async function generateInvite(transaction) {
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
  const isUsable =
    isDistinctiveInviteCode(inviteCode) &&
    (await findTeamByInvite(inviteCode, transaction)) === null;
  if (!isUsable) return generateInvite(transaction);
  return { inviteCode, inviteExpiresAt: Date.now() + INVITE_LIFETIME_MS };
}

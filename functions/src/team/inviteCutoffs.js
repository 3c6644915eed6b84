// After a removal or a deletion, no invite that was issued earlier admits that phone. A cutoff
// expires together with the last such invite.

import { createHash } from 'node:crypto';

import { encodeDocument } from '../../../domain/documentCodec.js';
import { INVITE_LIFETIME_MS } from '../../../domain/team/invite.js';
import { getDatabase, readDocument } from '../database.js';

function getCutoffPath(phone, projectId) {
  const hash = createHash('sha256').update(`${phone}/${projectId}`).digest('hex');
  return `inviteCutoffs/${hash}`;
}

/** A null `projectId` applies the cutoff to every project. */
export function saveInviteCutoff({ phone, projectId, cutoffAt }, transaction) {
  transaction.set(
    getDatabase().doc(getCutoffPath(phone, projectId)),
    encodeDocument({ expiresAt: cutoffAt + INVITE_LIFETIME_MS }),
  );
}

/** Every invite has the same lifetime, so one that expires before a cutoff was issued before it. */
export async function isInviteCutOff(team, phone, transaction) {
  const cutoffs = await Promise.all(
    [team.projectId, null].map((projectId) =>
      readDocument(getCutoffPath(phone, projectId), transaction),
    ),
  );
  return cutoffs.some((cutoff) => cutoff !== null && team.inviteExpiresAt < cutoff.expiresAt);
}

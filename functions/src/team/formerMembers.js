// Supervisors cannot read a departed member's user document. A `formerMembers` document names the
// member for as long as their routes are kept.

import { encodeDocument } from '../../../domain/documentCodec.js';
import { ROUTE_RETENTION_DAYS } from '../../../domain/shift/retention.js';
import { DAY_MS } from '../../../domain/time.js';
import { getDatabase, readDocuments } from '../database.js';
import { buildMemberLastShiftQuery } from './teams.query.js';

/** Does nothing for a `member` without a shift. It reads, so it must precede every other write. */
export async function saveFormerMember(member, transaction) {
  const { id: userId, projectId, teamId } = member;
  const [shift] = await readDocuments(buildMemberLastShiftQuery({ teamId, userId }), transaction);
  if (shift === undefined) return;
  transaction.set(
    getDatabase().doc(`formerMembers/${teamId}_${userId}`),
    encodeDocument({
      projectId,
      teamId,
      userId,
      userName: member.displayName,
      lastShiftAt: shift.startedAt,
      expiresAt: shift.startedAt + ROUTE_RETENTION_DAYS * DAY_MS,
    }),
  );
}

// A `departures` document records how a membership ended and who received the leads, so that a
// removal that is repeated, or that comes after the member left, reports what happened.
// Its `status` is 'inProgress', 'left', 'removed' or 'removedAfterLeaving'.

import { encodeDocument } from '../../../domain/documentCodec.js';
import { INVITE_LIFETIME_MS } from '../../../domain/team/invite.js';
import { getDatabase, readDocument } from '../database.js';

function getDeparturePath({ teamId, memberId }) {
  return `departures/${teamId}_${memberId}`;
}

export function readDeparture(removal, transaction) {
  return readDocument(getDeparturePath(removal), transaction);
}

/** The document is kept for as long as an invite that the member knows can be valid. */
export function saveDeparture(removal, { status, transfers }, transaction) {
  transaction.set(
    getDatabase().doc(getDeparturePath(removal)),
    encodeDocument({ status, transfers, expiresAt: Date.now() + INVITE_LIFETIME_MS }),
  );
}

/** Returns the transfers, one per recipient, of an unfinished `departure` and one more page. */
export function addTransfer(departure, recipient, leadCount) {
  const transfers = departure?.status === 'inProgress' ? departure.transfers : [];
  if (leadCount === 0) return transfers;
  const previousTransfer = transfers.find(({ recipientId }) => recipientId === recipient.id);
  return [
    ...transfers.filter((transfer) => transfer !== previousTransfer),
    {
      recipientId: recipient.id,
      recipientName: recipient.displayName,
      leadCount: (previousTransfer?.leadCount ?? 0) + leadCount,
    },
  ];
}

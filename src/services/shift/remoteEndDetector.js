// Detects that the running shift was ended elsewhere: by the server, which ends the shift of a
// member whom it removes, or by another phone on which the user started a later shift. Both show in
// a rejected item, so they need no listener and also work in a headless start.

import { memoize } from 'es-toolkit/function/memoize';

import { NO_ACCESS_REJECTION } from '../../../domain/queue/uploadAccess.js';

const END_REASONS = ['queue:shiftEnded', NO_ACCESS_REJECTION.reason];

export function createRemoteEndDetector({ queue, session }) {
  function isRemovedFromTeam(shift) {
    const { profile } = session.store.getState();
    return profile?.id === shift.userId && profile.teamId !== shift.teamId;
  }

  function hasQueueItem(predicate) {
    return queue.store.getState().items.some(predicate);
  }

  // Every fix asks, so the queue is searched again only after it has rejected an item.
  const hasRefusedItem = memoize(
    ({ id }) =>
      hasQueueItem(
        ({ documentId, parentId, rejection }) =>
          (parentId ?? documentId) === id && END_REASONS.includes(rejection?.reason),
      ),
    { getCacheKey: ({ id }) => `${id}/${queue.getRejectionCount()}` },
  );

  function hasEnded(shift) {
    return isRemovedFromTeam(shift) || hasRefusedItem(shift);
  }

  /** The server cannot have ended a shift whose start it has not received. */
  function hasEndedOnServer(shift) {
    const isStartWaiting = hasQueueItem((item) => item.documentId === shift.id && !item.uploaded);
    return hasEnded(shift) && !isStartWaiting;
  }

  return { hasEnded, hasEndedOnServer };
}

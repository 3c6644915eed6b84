// Detects that the running shift was ended elsewhere: by the server, which ends the shift of a
// member whom it removes, or by another phone on which the user started a later shift. The second
// case shows in a rejected point, so it needs no listener and also works in the background task.

import { memoize } from 'es-toolkit/function/memoize';

export function createRemoteEndDetector({ queue, session }) {
  function isRemovedFromTeam(shift) {
    const { profile } = session.store.getState();
    return profile?.id === shift.userId && profile.teamId !== shift.teamId;
  }

  function hasQueueItem(predicate) {
    return queue.store.getState().items.some(predicate);
  }

  // Every fix asks, so the queue is searched again only after it has rejected an item.
  const hasLatePoint = memoize(
    ({ id }) =>
      hasQueueItem((item) => item.parentId === id && item.rejection?.reason === 'queue:shiftEnded'),
    { getCacheKey: ({ id }) => `${id}/${queue.getRejectionCount()}` },
  );

  function hasEnded(shift) {
    return isRemovedFromTeam(shift) || hasLatePoint(shift);
  }

  /** The server cannot have ended a shift whose start it has not received. */
  function hasEndedOnServer(shift) {
    const isStartWaiting = hasQueueItem((item) => item.documentId === shift.id && !item.uploaded);
    return hasEnded(shift) && !isStartWaiting;
  }

  return { hasEnded, hasEndedOnServer };
}

// Detects that the running shift was ended elsewhere: by the server, which ends the shift of a
// member whom it removes, or by another phone on which the user started a later shift. The second
// case shows in a rejected point, so it needs no listener and also works in the background task.

export function createRemoteEndDetector({ queue, session }) {
  function isRemovedFromTeam(shift) {
    const { profile } = session.store.getState();
    return profile?.id === shift.userId && profile.teamId !== shift.teamId;
  }

  function hasLatePoint(shift) {
    const { items } = queue.store.getState();
    return items.some(
      (item) => item.rejection?.reason === 'queue:shiftEnded' && item.parentId === shift.id,
    );
  }

  return { hasEnded: (shift) => isRemovedFromTeam(shift) || hasLatePoint(shift) };
}

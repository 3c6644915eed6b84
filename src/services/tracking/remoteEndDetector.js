// Detects that the running shift was ended elsewhere: by the server, which ends the shift of a
// member whom it removes, or by another phone on which the user started a later shift.

import { noop } from 'es-toolkit/function/noop';

/** `store` is the tracker's. */
export function createRemoteEndDetector({ listeners, session, store }) {
  let endedShiftId = null;

  function listenToShift(shift, onEnded) {
    if (shift === null) return noop;
    function onData(serverShift) {
      if (serverShift?.status !== 'ended') return;
      endedShiftId = shift.id;
      onEnded();
    }
    // The listener retries by itself, and tracking does not depend on it.
    const callbacks = { onData, onError: noop };
    return listeners.listenToDocument({ collection: 'shifts', id: shift.id }, callbacks);
  }

  return {
    hasEnded(shift) {
      const { profile } = session.store.getState();
      const isRemovedFromTeam = profile?.id === shift.userId && profile.teamId !== shift.teamId;
      return isRemovedFromTeam || shift.id === endedShiftId;
    },

    /** Calls `onEnded` when the server's copy of the running shift ends. Returns its cleanup. */
    subscribe(onEnded) {
      let stopListener = listenToShift(store.getState().shift, onEnded);
      const unsubscribe = store.subscribe(({ shift }, previousState) => {
        if (shift?.id === previousState.shift?.id) return;
        stopListener();
        stopListener = listenToShift(shift, onEnded);
      });
      return () => {
        unsubscribe();
        stopListener();
      };
    },
  };
}

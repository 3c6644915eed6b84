// `isOnline` is the phone's own report. `isServerReachable` is false while listeners cannot reach
// Firestore, which also happens on a network without a route to it.

import { createStore } from 'zustand/vanilla';

export function createConnectionService({ network }) {
  const store = createStore(() => ({ isOnline: true, isServerReachable: true }));

  function setIsOnline(isOnline) {
    if (isOnline === store.getState().isOnline) return;
    store.setState({ isOnline });
  }

  return {
    store,
    stop: network.subscribe(setIsOnline),

    /** Asks the phone again. A backgrounded app receives no network events on iOS. */
    async refreshIsOnline() {
      setIsOnline(await network.fetchIsOnline());
      return store.getState().isOnline;
    },

    setIsServerReachable(isServerReachable) {
      store.setState({ isServerReachable });
    },
  };
}

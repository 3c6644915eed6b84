import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';

/** Returns false when the phone reports no network. */
export function useIsOnline() {
  return useStore(useServices().connection.store, (state) => state.isOnline);
}

/** Returns false when the phone has no network or the server cannot be reached through it. */
export function useIsConnected() {
  return useStore(
    useServices().connection.store,
    (state) => state.isOnline && state.isServerReachable,
  );
}

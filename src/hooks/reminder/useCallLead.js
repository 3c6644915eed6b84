import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext.js';

/** Returns `callLead(lead)`, which dials and offers the follow-up sheet when the user returns. */
export function useCallLead() {
  return useServices().calls.callLead;
}

/** Returns the `status` and `lead` of the latest call, and `clearCall`. */
export function useLatestCall() {
  const { store, clearCall } = useServices().calls;
  return { ...useStore(store), clearCall };
}

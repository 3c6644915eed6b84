// Dials a customer and detects the user's return from the call.

import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../../../domain/time.js';

// iOS asks before it dials. An app that stays in the foreground for this long made no call.
const DIAL_TIMEOUT_MS = 30 * SECOND_MS;
const IDLE_STATE = { status: 'idle', lead: null, dialedAt: null };

/** The store's `status` is 'idle', 'dialing', 'failed', 'calling' or 'returned'. */
export function createCallsService({ clock, device: { linking } }) {
  const store = createStore(() => IDLE_STATE);

  return {
    store,

    /** Never rejects: a phone without a dialer results in the status 'failed'. */
    async callLead(lead) {
      store.setState({ status: 'dialing', lead, dialedAt: clock.now() });
      await linking.openDialer(lead.phone).catch(() => store.setState({ status: 'failed' }));
    },

    handleAppStateChange(isActive) {
      const { status, dialedAt } = store.getState();
      if (isActive && status === 'calling') store.setState({ status: 'returned' });
      if (!isActive && status === 'dialing') {
        const isCall = clock.now() - dialedAt < DIAL_TIMEOUT_MS;
        store.setState(isCall ? { status: 'calling' } : IDLE_STATE);
      }
    },

    clearCall: () => store.setState(IDLE_STATE),
  };
}

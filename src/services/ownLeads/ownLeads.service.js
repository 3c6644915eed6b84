// All of the user's own leads, on the phone. In `store`:
//
//   leads       In no order. Undefined until the first download is complete.
//   isSynced    The listener has delivered every change.
//   isVerified  The checksum of `leads` was the server's at the latest comparison.
//   error       The listener's failure, or null.

import { createStore } from 'zustand/vanilla';

import { getAccessKey, getOwnScope } from '../../../domain/scope.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { fetchChecksum, matchesChecksum } from './findDifferences.js';
import { createLeadReplica } from './leadReplica.js';
import { startLeadSync } from './leadSync.js';

// No listener reports a lead that an operator or the user's other phone has handed over.
export const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

const INITIAL_STATE = { leads: undefined, isSynced: false, isVerified: false, error: null };
// A lead cached by 1.1.1 precedes every change, and the server's copy replaces it.
const MISSING_WRITE_STAMP = { writtenAt: 0, writeNonce: 0 };

const logSaveError = createErrorLogger('Saving own leads');

export function createOwnLeadsService({ database, device, listeners, session }) {
  const store = createStore(() => INITIAL_STATE);
  const replica = createLeadReplica(device.storage);
  let sync = null;
  let cleanups = [];

  function publishLeads() {
    if (replica.isComplete()) store.setState({ leads: replica.listLeads() });
  }

  function handleChange() {
    publishLeads();
    replica.save().catch(logSaveError);
  }

  function refreshLeads() {
    store.setState({ isVerified: false, error: null });
    sync?.restart();
  }

  function refreshInForeground() {
    if (device.appState.getIsActive()) refreshLeads();
  }

  function stopSync() {
    for (const cleanup of cleanups) cleanup();
    cleanups = [];
    sync = null;
  }

  return {
    store,
    save: replica.save,
    stop: stopSync,

    /** Fetches the changes again and compares the result with the server. */
    refresh: refreshLeads,

    /** Returns true when the phone has every write so far. Otherwise the sync repairs the leads. */
    async verify() {
      const checksum = await fetchChecksum(database, getOwnScope(session.store.getState().profile));
      const isCurrent = matchesChecksum(replica.listLeads(), checksum);
      // An unverified sync is already repairing, and a restart would discard its request.
      if (!isCurrent && store.getState().isVerified) refreshLeads();
      return isCurrent;
    },

    /** Discards leads that were stored under another user, role or team. */
    async restore() {
      await replica
        .load(getAccessKey(session.store.getState()))
        .catch(createErrorLogger('Restoring own leads'));
      publishLeads();
    },

    /** Fills an empty replica with the `leads` that 1.1.1 cached. */
    importLeads(leads) {
      if (replica.isComplete()) return;
      replica.applyLeads(leads.map((lead) => ({ ...lead, ...MISSING_WRITE_STAMP })));
      replica.markComplete();
      publishLeads();
    },

    /** Syncs until `clear` or `stop`. Does nothing while it already runs. */
    startSync() {
      const { profile } = session.store.getState();
      if (sync !== null || !profile?.projectId) return;
      sync = startLeadSync(
        { database, listeners },
        { scope: getOwnScope(profile), replica, onChange: handleChange, onStatus: store.setState },
      );
      const timer = setInterval(refreshInForeground, REFRESH_INTERVAL_MS);
      cleanups = [
        sync.stop,
        () => clearInterval(timer),
        device.appState.subscribe(refreshInForeground),
      ];
    },

    clear() {
      stopSync();
      store.setState(INITIAL_STATE);
      return replica.clear(getAccessKey(session.store.getState()));
    },
  };
}

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { selectListedLeads } from '../../../domain/lead/leadList.js';
import { LEAD_ITEM_TYPES, overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useIsConnected } from '../app/useConnection.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

const NO_LEADS = [];

// About seven components use the hook at once, and `useMemo` would sort the list in each of them.
const lastResultByProfile = new WeakMap();

function selectOwnLeads(serverLeads, items, profile) {
  const lastResult = lastResultByProfile.get(profile);
  if (lastResult?.serverLeads === serverLeads && shallow(lastResult.items, items)) {
    return lastResult.leads;
  }
  const scope = { projectId: profile.projectId, userId: profile.id };
  const leads = selectListedLeads(overlayLeads(serverLeads, items), { scope });
  lastResultByProfile.set(profile, { serverLeads, items, leads });
  return leads;
}

/**
 * Returns all of the user's own `leads`, queued ones included, newest first, and the `serverLeads`
 * without the queue. Works offline. Until the first download ends, `isLoading` or `error` is set.
 */
export function useOwnLeads() {
  const { ownLeads } = useServices();
  const { profile } = useSession();
  const isConnected = useIsConnected();
  const storedLeads = useStore(ownLeads.store, ({ leads }) => leads);
  const isSynced = useStore(ownLeads.store, (state) => state.isSynced);
  const failure = useStore(ownLeads.store, ({ error }) => (isConnected ? error : OFFLINE_ERROR));
  const items = useQueuedItems(LEAD_ITEM_TYPES);

  // A change of role or team stops the sync.
  useEffect(() => ownLeads.startSync(), [ownLeads, profile]);

  const isWaiting = storedLeads === undefined;
  const serverLeads = storedLeads ?? NO_LEADS;
  return {
    leads: selectOwnLeads(serverLeads, items, profile),
    serverLeads,
    isLoading: isWaiting && failure === null,
    error: isWaiting ? failure : null,
    isSynced: isSynced && isConnected,
    retry: ownLeads.refresh,
  };
}

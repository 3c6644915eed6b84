import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { listUnseenUpdates } from '../../../domain/agenda/leadUpdates.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';

const NO_SEEN_UPDATES = {};

function useSeenUpdates() {
  const { userId } = useSession();
  return useStore(useServices().seenUpdates.store, (state) => state[userId] ?? NO_SEEN_UPDATES);
}

/** Returns the `unseenUpdates` of the user's `ownLeads`, and `markAllSeen()`. */
export function useLeadUpdates(ownLeads) {
  const { registerLeads, markLeadsSeen } = useServices().seenUpdates;
  const { userId } = useSession();
  const seenUpdates = useSeenUpdates();
  const unseenUpdates = useMemo(
    () => listUnseenUpdates(ownLeads, seenUpdates),
    [ownLeads, seenUpdates],
  );

  useEffect(() => {
    registerLeads(userId, ownLeads);
  }, [registerLeads, userId, ownLeads]);

  return {
    unseenUpdates,
    markAllSeen: () =>
      markLeadsSeen(
        userId,
        unseenUpdates.map(({ lead }) => lead),
      ),
  };
}

/** Marks the updates of `lead` as seen while its owner looks at its timeline `entries`. */
export function useMarkUpdatesSeen(lead, entries) {
  const { markLeadsSeen } = useServices().seenUpdates;
  const { userId } = useSession();
  const isVisible = useIsScreenVisible();
  const [update] = listUnseenUpdates([lead], useSeenUpdates());
  // Offline, the stored timeline can lack the note.
  const isNoteMissing =
    update?.hasNote && !entries.some(({ createdAt }) => createdAt === lead.noteForOwnerAt);
  const shouldMark = isVisible && update !== undefined && !isNoteMissing;

  useEffect(() => {
    if (shouldMark) markLeadsSeen(userId, [lead]);
  }, [markLeadsSeen, userId, lead, shouldMark]);
}

import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { listUnseenStages } from '../../../domain/reminder/unseenStages.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';

/** Returns the `unseenStages` of `listUnseenStages` for the user's leads, and `markLeadsSeen(leads)`. */
export function useUnseenStages() {
  const { seenStages } = useServices();
  const { userId } = useSession();
  const { leads } = useOwnLeads();
  const stagesByLeadId = useStore(seenStages.store, (state) => state[userId]);

  useEffect(() => {
    seenStages.registerLeads(userId, leads);
  }, [seenStages, userId, leads]);

  return {
    unseenStages: useMemo(
      () => listUnseenStages(leads, stagesByLeadId ?? {}),
      [leads, stagesByLeadId],
    ),
    markLeadsSeen: (seenLeads) => seenStages.markLeadsSeen(userId, seenLeads),
  };
}

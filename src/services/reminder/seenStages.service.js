// Remembers which stages of their leads each user has seen. The stored value holds only lead IDs
// and stage names, so it outlasts a sign-out.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getInitialSeenStages, getStagesByLeadId } from '../../../domain/reminder/unseenStages.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createStoredValue } from '../storedValue.js';

/** The store maps a user ID to that user's seen stages. No method rejects. */
export function createSeenStagesService({ clock, device: { storage } }) {
  const store = createStore(() => ({}));
  const mutex = new Mutex();

  function updateSeenStages(userId, getChanges) {
    const storedStages = createStoredValue(storage, `seenStages/${userId}`);
    async function applyChanges() {
      if (!store.getState()[userId])
        store.setState({ [userId]: (await storedStages.read()) ?? {} });
      const seenStages = store.getState()[userId];
      const changes = getChanges(seenStages);
      if (Object.keys(changes).length === 0) return;
      const nextSeenStages = { ...seenStages, ...changes };
      store.setState({ [userId]: nextSeenStages });
      await storedStages.write(nextSeenStages);
    }
    return mutex.runExclusive(applyChanges).catch(createErrorLogger('Storing seen stages'));
  }

  return {
    store,

    /** Starts to report unseen stages for those of `leads` that this phone has not seen before. */
    registerLeads: (userId, leads) =>
      updateSeenStages(userId, (seenStages) =>
        getInitialSeenStages(leads, seenStages, clock.now()),
      ),

    markLeadsSeen: (userId, leads) => updateSeenStages(userId, () => getStagesByLeadId(leads)),
  };
}

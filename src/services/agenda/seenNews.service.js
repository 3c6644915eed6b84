// Remembers which news of their leads each user has seen. The stored value holds only IDs, so it
// outlasts a sign-out.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getInitialSeenNews, getNewsIdsByLeadId } from '../../../domain/agenda/leadNews.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createStoredValue } from '../storedValue.js';

/** The store maps a user ID to that user's seen news. No method rejects. */
export function createSeenNewsService({ clock, device: { storage } }) {
  const store = createStore(() => ({}));
  const mutex = new Mutex();

  function updateSeenNews(userId, getChanges) {
    const storedNews = createStoredValue(storage, `seenStages/${userId}`);
    async function applyChanges() {
      if (!store.getState()[userId]) store.setState({ [userId]: (await storedNews.read()) ?? {} });
      const seenNews = store.getState()[userId];
      const changes = getChanges(seenNews);
      if (Object.keys(changes).length === 0) return;
      const nextSeenNews = { ...seenNews, ...changes };
      store.setState({ [userId]: nextSeenNews });
      await storedNews.write(nextSeenNews);
    }
    return mutex.runExclusive(applyChanges).catch(createErrorLogger('Storing seen news'));
  }

  return {
    store,

    /** Starts to report unseen news for those of `leads` that this phone has not seen before. */
    registerLeads: (userId, leads) =>
      updateSeenNews(userId, (seenNews) => getInitialSeenNews(leads, seenNews, clock.now())),

    markLeadsSeen: (userId, leads) => updateSeenNews(userId, () => getNewsIdsByLeadId(leads)),
  };
}

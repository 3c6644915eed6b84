// Remembers which news of their leads each user has seen. The stored value holds only IDs, so it
// outlasts a sign-out.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getInitialSeenNews, getNewsIdsByLeadId } from '../../../domain/agenda/leadNews.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createRecordStore } from '../cache/recordStore.js';
import { createStoredValue } from '../storedValue.js';

const MAX_SHARD_LENGTH = 10_000;

/** Returns the record store of `userId`, after moving the single value of 1.1.1 into it. */
async function loadRecords(storage, userId) {
  const options = { namespace: `seenNews/${userId}`, maxShardLength: MAX_SHARD_LENGTH };
  const records = createRecordStore(storage, options);
  await records.load('leads');
  const legacyValue = createStoredValue(storage, `seenStages/${userId}`);
  const legacyNews = await legacyValue.read();
  if (legacyNews !== null) {
    await saveNews(records, legacyNews);
    await legacyValue.remove();
  }
  return records;
}

function saveNews(records, newsIdsByLeadId) {
  for (const [leadId, newsIds] of Object.entries(newsIdsByLeadId)) records.set(leadId, newsIds);
  return records.save();
}

/** The store maps a user ID to that user's seen news. No method rejects. */
export function createSeenNewsService({ clock, device: { storage } }) {
  const store = createStore(() => ({}));
  const mutex = new Mutex();
  const recordsByUserId = new Map();

  async function restoreSeenNews(userId) {
    const records = await loadRecords(storage, userId);
    recordsByUserId.set(userId, records);
    const entries = records.listKeys().map((leadId) => [leadId, records.get(leadId)]);
    store.setState({ [userId]: Object.fromEntries(entries) });
  }

  function updateSeenNews(userId, getChanges) {
    async function applyChanges() {
      if (!recordsByUserId.has(userId)) await restoreSeenNews(userId);
      const seenNews = store.getState()[userId];
      const changes = getChanges(seenNews);
      if (Object.keys(changes).length === 0) return;
      store.setState({ [userId]: { ...seenNews, ...changes } });
      await saveNews(recordsByUserId.get(userId), changes);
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

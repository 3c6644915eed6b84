// Remembers which updates of their leads each user has seen. The stored value holds only IDs, so it
// outlasts a sign-out.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getInitialSeenUpdates, getUpdateIdsByLeadId } from '../../../domain/agenda/leadUpdates.js';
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
  const legacyUpdates = await legacyValue.read();
  if (legacyUpdates !== null) {
    await saveUpdates(records, legacyUpdates);
    await legacyValue.remove();
  }
  return records;
}

function saveUpdates(records, updateIdsByLeadId) {
  for (const [leadId, updateIds] of Object.entries(updateIdsByLeadId))
    records.set(leadId, updateIds);
  return records.save();
}

/** The store maps a user ID to that user's seen updates. No method rejects. */
export function createSeenUpdatesService({ clock, device: { storage } }) {
  const store = createStore(() => ({}));
  const mutex = new Mutex();
  const recordsByUserId = new Map();

  async function restoreSeenUpdates(userId) {
    const records = await loadRecords(storage, userId);
    recordsByUserId.set(userId, records);
    const entries = records.listKeys().map((leadId) => [leadId, records.get(leadId)]);
    store.setState({ [userId]: Object.fromEntries(entries) });
  }

  function changeSeenUpdates(userId, getChanges) {
    async function applyChanges() {
      if (!recordsByUserId.has(userId)) await restoreSeenUpdates(userId);
      const seenUpdates = store.getState()[userId];
      const changes = getChanges(seenUpdates);
      if (Object.keys(changes).length === 0) return;
      store.setState({ [userId]: { ...seenUpdates, ...changes } });
      await saveUpdates(recordsByUserId.get(userId), changes);
    }
    return mutex.runExclusive(applyChanges).catch(createErrorLogger('Storing seen updates'));
  }

  return {
    store,

    /** Starts to report unseen updates for those of `leads` that this phone has not seen before. */
    registerLeads: (userId, leads) =>
      changeSeenUpdates(userId, (seenUpdates) =>
        getInitialSeenUpdates(leads, seenUpdates, clock.now()),
      ),

    markLeadsSeen: (userId, leads) => changeSeenUpdates(userId, () => getUpdateIdsByLeadId(leads)),
  };
}

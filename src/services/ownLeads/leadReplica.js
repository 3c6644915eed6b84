// The user's own leads in the phone's storage.

import { toOwnLead } from '../../../domain/lead/ownLead.js';
import { createRecordStore } from '../cache/recordStore.js';

const MAX_SHARD_LENGTH = 20_000;
// Firestore reserves IDs of this form, so no lead has it.
const COMPLETION_KEY = '__complete__';

export function createLeadReplica(storage) {
  const records = createRecordStore(storage, {
    namespace: 'ownLeads',
    maxShardLength: MAX_SHARD_LENGTH,
  });

  function listLeads() {
    return records
      .listKeys()
      .filter((key) => key !== COMPLETION_KEY)
      .map(records.get);
  }

  /** Returns true when the server's `lead` changes the replica. */
  function applyLead(lead) {
    const storedLead = records.get(lead.id);
    if (lead.deleted) {
      records.delete(lead.id);
      return storedLead !== undefined;
    }
    if (storedLead?.writeNonce === lead.writeNonce) return false;
    records.set(lead.id, toOwnLead(lead));
    return true;
  }

  return {
    load: records.load,
    clear: records.clear,
    save: records.save,
    listLeads,

    /** Returns true once the first download has reached its last page. */
    isComplete: () => records.get(COMPLETION_KEY) === true,

    markComplete: () => records.set(COMPLETION_KEY, true),

    /** Returns true when any of the server's `leads` changes the replica. */
    applyLeads: (leads) => leads.map(applyLead).includes(true),

    /** Replaces `localLeads`, except one that an earlier call has already updated. */
    replaceLeads({ localLeads, serverLeads }) {
      const serverIds = new Set(serverLeads.map(({ id }) => id));
      for (const lead of localLeads) {
        if (!serverIds.has(lead.id) && records.get(lead.id) === lead) records.delete(lead.id);
      }
      serverLeads.forEach(applyLead);
    },

    /** Returns the lead that was written last, in the server's order, or null. */
    findLatestLead() {
      const isLater = (lead, other) =>
        lead.writtenAt === other.writtenAt ? lead.id > other.id : lead.writtenAt > other.writtenAt;
      return listLeads().reduce(
        (latest, lead) => (latest === null || isLater(lead, latest) ? lead : latest),
        null,
      );
    },
  };
}

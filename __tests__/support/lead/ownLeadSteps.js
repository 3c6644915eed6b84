import { sortBy } from 'es-toolkit/array';

import { toOwnLead } from '../../../domain/lead/ownLead.js';
import { readDocuments } from '../../../functions/src/database.js';
import { waitUntil } from '../waitUntil.js';

/** Returns the phone's own leads by ID, once they are verified against the server. */
export async function syncOwnLeads({ ownLeads }) {
  ownLeads.refresh();
  ownLeads.startSync();
  await waitUntil(() => ownLeads.store.getState().isVerified);
  return listOwnLeads({ ownLeads });
}

export function listOwnLeads({ ownLeads }) {
  return sortBy(ownLeads.store.getState().leads ?? [], ['id']);
}

export function findOwnLead({ ownLeads }, leadId) {
  return ownLeads.store.getState().leads?.find(({ id }) => id === leadId);
}

/** Returns what `syncOwnLeads` must return for `owner`. */
export async function readOwnLeads(owner) {
  const filters = [
    ['ownerId', '==', owner.id],
    ['deleted', '==', false],
  ];
  return sortBy(await readDocuments({ collection: 'leads', filters }), ['id']).map(toOwnLead);
}

// Shows queued leads and queued changes on top of the server's leads.

import { applyLeadChange, toFollowUpChange } from './leadChange.js';
import { getUploadState } from '../queue/uploadOrder.js';

export const LEAD_ITEM_TYPES = ['lead', 'leadChange', 'followUp'];

/** Returns the change that a `leadChange` or `followUp` item makes to `lead`, or null. */
function getChange(lead, { type, payload }) {
  if (type === 'leadChange') return payload;
  return payload.authorId === lead.ownerId ? toFollowUpChange(payload) : null;
}

function applyItem(lead, item) {
  const uploadState = getUploadState(item);
  if (item.type === 'lead')
    return lead ?? { ...item.payload, uploadState, rejection: item.rejection };

  const change = lead && uploadState !== 'rejected' ? getChange(lead, item) : null;
  if (change === null) return lead;
  const changedLead = applyLeadChange(lead, change);
  return uploadState === 'pending' && !lead.rejection
    ? { ...changedLead, uploadState }
    : changedLead;
}

/**
 * Returns `serverLeads` plus the queued leads, with every queued change applied. A lead that the
 * queue affects has an `uploadState`, and a `rejection` when its creation was refused. Deleted
 * leads stay in the result, and unaffected leads keep their identity.
 */
export function overlayLeads(serverLeads, items) {
  const leadsById = new Map(serverLeads.map((lead) => [lead.id, lead]));
  for (const item of items) {
    const leadId = item.parentId ?? item.documentId;
    const lead = applyItem(leadsById.get(leadId), item);
    if (lead) leadsById.set(leadId, lead);
  }
  return [...leadsById.values()];
}

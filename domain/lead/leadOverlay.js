// Shows queued leads and queued changes on top of the server's leads.

import { getChangedFields, toFollowUpChange } from './leadChange.js';
import { getReviewedFields } from './leadReview.js';
import { isDuplicateRejection } from '../queue/duplicateRevision.js';
import { getRecordId, getUploadState } from '../queue/uploadOrder.js';
import { getBookingFields } from '../visit/booking.js';

export const LEAD_ITEM_TYPES = ['lead', 'leadChange', 'followUp', 'leadReview'];

/** Returns the fields that an item changes on the existing `lead`, or null. */
function getItemFields(lead, { type, payload }) {
  // The customer is someone else's, so a duplicate gets no reminder and keeps its owner.
  if (isDuplicateRejection(lead.rejection) && payload.kind !== 'edit') return null;
  if (type === 'leadChange') return getChangedFields(lead, payload);
  if (type === 'leadReview') return getReviewedFields(lead, payload);
  const change = toFollowUpChange(payload);
  if (payload.authorId === lead.ownerId) return getChangedFields(lead, change);
  return payload.booking ? getBookingFields(lead, change) : null;
}

function applyItem(lead, item) {
  const uploadState = getUploadState(item);
  if (item.type === 'lead')
    return lead ?? { ...item.payload, uploadState, rejection: item.rejection };

  const fields = lead && uploadState !== 'rejected' ? getItemFields(lead, item) : null;
  if (fields === null) return lead;
  const changedLead = { ...lead, ...fields };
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
    const leadId = getRecordId(item);
    const lead = applyItem(leadsById.get(leadId), item);
    if (lead) leadsById.set(leadId, lead);
  }
  return [...leadsById.values()];
}

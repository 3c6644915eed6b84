import { getReviewedFields } from '../../../domain/lead/leadReview.js';
import { getDatabase, readDocument, updateDocument } from '../database.js';

/** Marks the lead of `review`, unless a later review has. That write updates the rankings. */
export function applyLeadReview(review) {
  const leadPath = `leads/${review.leadId}`;
  return getDatabase().runTransaction(async (transaction) => {
    const lead = await readDocument(leadPath, transaction);
    const fields = lead && getReviewedFields(lead, review);
    if (fields !== null) updateDocument(leadPath, fields, transaction);
  });
}

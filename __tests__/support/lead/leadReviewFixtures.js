import { buildLeadReview } from '../../../domain/lead/leadReview.js';
import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { applyLeadReview } from '../../../functions/src/ranking/applyLeadReview.js';
import { updateLeadRankings } from '../../../functions/src/ranking/updateLeadRankings.js';
import { buildLeadReviewsQuery } from '../../../src/services/queries/leadReviews.query.js';
import { createUniqueId, saveDocument } from '../fixtures.js';

/** Saves a review of `lead`, by default an exclusion, and delivers no event. */
export function createReview(lead, author, overrides) {
  const values = { decision: 'excluded', reason: 'Not a real customer', nowMs: Date.now() };
  const review = buildLeadReview({ id: createUniqueId(), lead, author, ...values });
  return saveDocument('leadReviews', { ...review, ...overrides });
}

/** Delivers the event of `review`, then that of its lead. Returns the lead. */
export async function deliverReview(review) {
  const before = await readDocument(`leads/${review.leadId}`);
  await applyLeadReview(review);
  const after = await readDocument(`leads/${review.leadId}`);
  await updateLeadRankings(before, after);
  return after;
}

export function readReviews(lead) {
  return readDocuments(buildLeadReviewsQuery({ projectId: lead.projectId, leadId: lead.id }));
}

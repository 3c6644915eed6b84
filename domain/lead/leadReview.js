// A supervisor's exclusion of a lead from all results, or its restoration. Reviews are append-only,
// and the one with the latest `createdAt` decides, in whatever order they upload.

import { z } from 'zod';

import { isSupervisorOf } from '../scope.js';
import { createMaxLengthCheck, singleLineSchema } from '../text.js';

export const REVIEW_DECISIONS = ['excluded', 'restored'];
const MAX_REASON_LENGTH = 200;

export const leadReviewFormSchema = z.object({
  reason: singleLineSchema
    .min(1, 'leadReview:validation.reasonRequired')
    .check(createMaxLengthCheck(MAX_REASON_LENGTH, 'leadReview:validation.reasonTooLong')),
});

/** A lead whose upload was rejected is not on the server, so it has no reviews. */
export function canReviewLead(lead, profile) {
  return isSupervisorOf(lead, profile) && !lead.rejection;
}

/** Returns the decision that would change `lead`. */
export function getNextDecision(lead) {
  return lead.exclusion ? 'restored' : 'excluded';
}

/** The review supersedes the one that its author sees, even when that is dated after `nowMs`. */
export function buildLeadReview({ id, lead, author, decision, reason, nowMs }) {
  return {
    id,
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: author.id,
    authorName: author.displayName,
    decision,
    reason,
    createdAt: Math.max(nowMs, (lead.reviewedAt ?? 0) + 1),
    uploadedAt: null,
  };
}

/** Returns the fields that `review` changes on `lead`, or null. An exclusion wins a tie. */
export function getReviewedFields(lead, { decision, authorName, reason, createdAt }) {
  const isExclusion = decision === 'excluded';
  const isLater = createdAt > (lead.reviewedAt ?? 0);
  const winsTie = createdAt === lead.reviewedAt && isExclusion && !lead.exclusion;
  if (!isLater && !winsTie) return null;
  return { exclusion: isExclusion ? { authorName, reason } : null, reviewedAt: createdAt };
}

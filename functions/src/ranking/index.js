import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';

import { decodeSnapshot } from '../../../domain/documentCodec.js';
import { applyLeadReview } from './applyLeadReview.js';
import { updateLeadRankings } from './updateLeadRankings.js';
import { updateTaskRankings } from './updateTaskRankings.js';
import { updateUserRankings } from './updateUserRankings.js';

export const updateRankings = onDocumentWritten(
  { document: 'leads/{leadId}', retry: true },
  ({ data }) => updateLeadRankings(decodeSnapshot(data.before), decodeSnapshot(data.after)),
);

export const updateSourceRankings = onDocumentWritten(
  { document: 'tasks/{taskId}', retry: true },
  ({ data }) => updateTaskRankings(decodeSnapshot(data.before), decodeSnapshot(data.after)),
);

export const updateMemberRankings = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  ({ data }) => updateUserRankings(decodeSnapshot(data.before), decodeSnapshot(data.after)),
);

export const updateReviewedLead = onDocumentCreated(
  { document: 'leadReviews/{reviewId}', retry: true },
  ({ data }) => applyLeadReview(decodeSnapshot(data)),
);

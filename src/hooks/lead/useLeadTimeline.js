import { LEAD_ITEM_TYPES } from '../../../domain/lead/leadOverlay.js';
import { buildTimeline, getCreationUploadState } from '../../../domain/lead/leadTimeline.js';
import { buildLeadReviewsQuery } from '../../services/queries/leadReviews.query.js';
import { buildFollowUpsQuery } from '../../services/queries/leads.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';

/** Returns the `entries` of `buildTimeline`. They lack the server's while `isLoading` or `error` is set. */
export function useLeadTimeline(lead) {
  const items = useQueuedItems(LEAD_ITEM_TYPES);
  const creationState = getCreationUploadState(lead, items);
  // The rules deny the query until the lead exists.
  const isOnServer = creationState === null || creationState === 'uploaded';
  const descriptor = buildFollowUpsQuery({ scope: { projectId: lead.projectId }, leadId: lead.id });
  const followUps = useLiveQuery(isOnServer ? descriptor : null, {
    isPersisted: true,
  });
  const reviewsQuery = buildLeadReviewsQuery({ projectId: lead.projectId, leadId: lead.id });
  const reviews = useLiveQuery(isOnServer && lead.reviewedAt ? reviewsQuery : null, {
    isPersisted: true,
  });

  return {
    entries: buildTimeline(lead, [...(followUps.data ?? []), ...(reviews.data ?? [])], items),
    // A lead that has just been uploaded has no history to wait for.
    isLoading: followUps.isLoading && creationState === null,
    error: followUps.error ?? reviews.error,
    retry: followUps.error ? followUps.retry : reviews.retry,
  };
}

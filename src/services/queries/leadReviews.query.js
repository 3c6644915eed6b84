export function buildLeadReviewsQuery({ projectId, leadId }) {
  return {
    collection: 'leadReviews',
    filters: [
      ['projectId', '==', projectId],
      ['leadId', '==', leadId],
    ],
  };
}

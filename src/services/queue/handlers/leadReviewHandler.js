// Uploads a supervisor's exclusion or restoration of a lead.

import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { createStoredIdFinder } from './storedIdFinder.js';

export function createLeadReviewHandler({ database }) {
  return {
    async upload([{ payload: review }]) {
      // The rules require the author's present name, which can change while the item is queued.
      const { displayName: authorName } = await database.fetchDocument('users', review.authorId);
      await database.commitBatch((writer) => {
        writer.set('leadReviews', { ...review, authorName, uploadedAt: SERVER_TIMESTAMP });
      });
    },

    findStoredIds: createStoredIdFinder(database, 'leadReviews'),
  };
}

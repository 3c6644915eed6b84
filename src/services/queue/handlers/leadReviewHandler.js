// Uploads a supervisor's exclusion or restoration of a lead.

import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { commitAsCurrentUser } from './currentUser.js';
import { createStoredIdFinder } from './storedIdFinder.js';

export function createLeadReviewHandler({ database, session }) {
  return {
    upload: ([{ payload: review }]) =>
      commitAsCurrentUser({ database, session }, ({ displayName: authorName }) =>
        database.commitBatch((writer) =>
          writer.set('leadReviews', { ...review, authorName, uploadedAt: SERVER_TIMESTAMP }),
        ),
      ),

    findStoredIds: createStoredIdFinder(database, 'leadReviews'),
  };
}

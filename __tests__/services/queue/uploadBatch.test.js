import { FirebaseError } from 'firebase/app';

import { uploadBatch } from '../../../src/services/queue/uploadBatch.js';

const DENIAL = new FirebaseError('permission-denied', 'Denied by the rules');
const ITEMS = [{ documentId: 'lead-1' }];

/** Uploads ITEMS with a handler that finds no cause for a denial, and returns the outcomes. */
async function uploadItems(upload) {
  const handler = { upload, findStoredIds: async () => [], explainDenial: async () => null };
  const outcomes = { markUploaded: jest.fn(), markRejected: jest.fn() };
  await uploadBatch(handler, ITEMS, outcomes);
  return outcomes;
}

test('an item uploads when the cause of its denial has ended', async () => {
  const outcomes = await uploadItems(jest.fn().mockRejectedValueOnce(DENIAL));

  expect(outcomes.markUploaded).toHaveBeenCalledWith(ITEMS);
});

test('an item is rejected after a second denial without a cause', async () => {
  const outcomes = await uploadItems(jest.fn().mockRejectedValue(DENIAL));

  expect(outcomes.markRejected).toHaveBeenCalledWith(ITEMS, {
    reason: 'queue:denied',
    details: {},
  });
});

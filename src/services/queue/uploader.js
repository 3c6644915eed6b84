// Sends one user's requests in the order of uploadScheduler.js. A failed request can still have
// reached the server, so the next one asks which of its items are stored.

import { FirebaseError } from 'firebase/app';

import { isUnreachable } from '../firebase/errors.js';
import { findStoredItems, uploadBatch } from './uploadBatch.js';
import { createUploadScheduler } from './uploadScheduler.js';

// Six minutes. The largest photo is 683 KB as base64, which takes this long at 15 kbit/s.
const DEFERRED_TIMEOUT_FACTOR = 24;

export function createUploader({ database, handlers, getItems }) {
  const scheduler = createUploadScheduler(handlers, getItems);
  let abortController = null;

  async function confirmItems(items, outcomes) {
    const storedItems = await findStoredItems(handlers[items[0].type], items);
    scheduler.confirmFailure();
    if (storedItems.length > 0) await outcomes.markUploaded(storedItems);
  }

  /** A deferred item that cannot be split gets more time, until a new record needs the link. */
  function createRequestOptions(handler, [item]) {
    if (handler.maxBatchSize || !scheduler.isDeferred(item)) return {};
    abortController = new AbortController();
    const timeoutMs = DEFERRED_TIMEOUT_FACTOR * database.requestTimeoutMs;
    return { timeoutMs, signal: abortController.signal };
  }

  async function uploadItems(batch, outcomes) {
    const handler = handlers[batch[0].type];
    const options = createRequestOptions(handler, batch);
    const upload = (items) => handler.upload(items, options);
    try {
      await uploadBatch({ ...handler, upload }, batch, outcomes);
      scheduler.recordSuccess(batch);
    } catch (error) {
      // Full storage or a change of user says nothing about the request.
      const isRequestFailure = isUnreachable(error) || error instanceof FirebaseError;
      if (isRequestFailure) scheduler.recordFailure(batch, error);
      throw error;
    }
  }

  return {
    /** Confirms or uploads one batch. `outcomes` and the errors are those of `uploadBatch`. */
    async uploadNext(outcomes) {
      for (const handler of Object.values(handlers)) await handler.beforeAnyBatch?.();
      const unconfirmedItems = scheduler.listUnconfirmedItems();
      if (unconfirmedItems.length > 0) {
        await confirmItems(unconfirmedItems, outcomes);
      } else {
        const batch = scheduler.selectBatch();
        if (batch.length > 0) await uploadItems(batch, outcomes);
      }
      scheduler.releaseEmptyGroups();
    },

    abortDeferredUpload: () => abortController?.abort(),
  };
}

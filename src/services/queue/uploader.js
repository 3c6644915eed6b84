// Sends requests in the order of uploadScheduler.js. A failed request can still have
// reached the server, so the next one asks which of its items are stored.

import { FirebaseError } from 'firebase/app';

import { listUploadableItems } from '../../../domain/queue/uploadOrder.js';
import { isUnreachable } from '../firebase/errors.js';
import { findStoredItems, uploadBatch } from './uploadBatch.js';
import { createUploadScheduler } from './uploadScheduler.js';

// Six minutes. The largest photo is 683 KB as base64, which takes this long at 15 kbit/s.
const DEFERRED_TIMEOUT_FACTOR = 24;

export function createUploader({ database, handlers }) {
  const scheduler = createUploadScheduler(handlers);
  let abortController = null;

  async function confirmBatch(batch, items, outcomes) {
    const storedItems = await findStoredItems(handlers[batch[0].type], batch).catch((error) => {
      if (isUnreachable(error)) throw error;
      // The next upload of the items reports any other failure.
      return [];
    });
    scheduler.confirmFailure(items);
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
      scheduler.recordSuccess();
    } catch (error) {
      // Full storage or a change of user says nothing about the request.
      const isRequestFailure = isUnreachable(error) || error instanceof FirebaseError;
      if (isRequestFailure) scheduler.recordFailure(batch, error);
      throw error;
    }
  }

  return {
    /** Confirms or uploads one batch of `queueItems`, with the contract of `uploadBatch`. */
    async uploadNext(queueItems, outcomes) {
      const items = listUploadableItems(queueItems);
      const unconfirmedItems = scheduler.listUnconfirmedItems(items);
      if (unconfirmedItems.length > 0) return confirmBatch(unconfirmedItems, items, outcomes);
      const batch = scheduler.selectBatch(items);
      if (batch.length > 0) await uploadItems(batch, outcomes);
    },

    abortDeferredUpload: () => abortController?.abort(),
  };
}

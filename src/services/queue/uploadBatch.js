// Uploads one batch and decides what a refusal means. A handler has:
//   upload(items)          writes the items in one atomic request
//   findStoredIds(items)   returns the document IDs of those that are already on the server
//   explainDenial(items)   optional; returns `{ reason, details, deniedItems }`, or null when the
//                          cause is unknown. By default `details` is empty and all items are denied
//   supersedes(item, old)  optional; true when a retry of the item `old` would overwrite `item`
//   deleteFiles(item)      optional; runs when the item leaves the queue
//   maxBatchSize           optional; 1 by default
//   isRemovedOnUpload      optional; the items are not kept for screens once uploaded

import { chunk } from 'es-toolkit/array/chunk';
import { difference } from 'es-toolkit/array/difference';
import { partition } from 'es-toolkit/array/partition';

import { AppError } from '../../../domain/appError.js';
import { NO_ACCESS_REJECTION } from '../../../domain/queue/uploadAccess.js';
import { isPermissionDenied, recoverFromDenial } from '../firebase/errors.js';

const UNKNOWN_DENIAL = { reason: 'queue:denied' };
// Firestore lite reports the server's INVALID_ARGUMENT, an HTTP 400, as "failed-precondition".
const INVALID_REQUEST_CODES = ['invalid-argument', 'failed-precondition'];

/** Returns true when repeating the request cannot succeed. Anything unknown counts as transient. */
function isRefusal(error) {
  if (error instanceof AppError) return error.reason !== 'common:unreachable';
  return isPermissionDenied(error) || INVALID_REQUEST_CODES.includes(error.code);
}

async function explainRefusal(handler, items, error) {
  if (error instanceof AppError) return { reason: error.reason, details: error.details };
  if (!handler.explainDenial) return null;
  return recoverFromDenial(handler.explainDenial(items), NO_ACCESS_REJECTION);
}

/** Returns the refusal of the upload, or null on success. Throws a transient failure. */
async function attemptUpload(handler, items) {
  try {
    await handler.upload(items);
    return null;
  } catch (error) {
    if (isRefusal(error)) return error;
    throw error;
  }
}

/** Bisection costs four requests per denied item, so the handler names those that it can first. */
async function isolateDeniedItems(handler, items, { refusal, isRetry }, outcomes) {
  const denial = await explainRefusal(handler, items, refusal);
  if (denial === null && items.length > 1) {
    for (const half of chunk(items, Math.ceil(items.length / 2))) {
      await uploadBatch(handler, half, outcomes);
    }
    return;
  }
  // The cause, such as a phone reservation, can end between the denial and its lookup.
  if (denial === null && !isRetry) return uploadBatch(handler, items, outcomes, { isRetry: true });
  const { reason, details = {}, deniedItems = items } = denial ?? UNKNOWN_DENIAL;
  await outcomes.markRejected(deniedItems, { reason, details });
  await uploadBatch(handler, difference(items, deniedItems), outcomes);
}

/** Reports each of `items` to `markUploaded` or `markRejected`, or throws a transient failure. */
export async function uploadBatch(handler, items, outcomes, { isRetry = false } = {}) {
  if (items.length === 0) return;
  const refusal = await attemptUpload(handler, items);
  if (refusal === null) return outcomes.markUploaded(items);

  // After a lost response, the rules deny the repeated write although the data is saved.
  const storedIds = await recoverFromDenial(handler.findStoredIds(items), null);
  if (storedIds === null) return outcomes.markRejected(items, NO_ACCESS_REJECTION);

  const storedIdSet = new Set(storedIds);
  const [storedItems, missingItems] = partition(items, (item) => storedIdSet.has(item.documentId));
  if (storedItems.length > 0) {
    await outcomes.markUploaded(storedItems);
    await uploadBatch(handler, missingItems, outcomes);
  } else {
    await isolateDeniedItems(handler, items, { refusal, isRetry }, outcomes);
  }
}

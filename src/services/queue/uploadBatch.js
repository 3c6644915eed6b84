// Uploads one batch and decides what a refusal means. A handler has:
//   upload(items)          writes the items in one atomic request
//   findStoredIds(items)   returns the document IDs of those that are already on the server
//   findDenial(items)      optional; returns `{ reason, items }` for those sure to be denied, or null
//   explainDenial(item)    optional; returns `{ reason, details }` for a denied item, or null
//   supersedes(item, old)  optional; true when a retry of the item `old` would overwrite `item`
//   deleteFiles(item)      optional; runs when the item leaves the queue
//   maxBatchSize           optional; 1 by default
//   isRemovedOnUpload      optional; the items are not kept for screens once uploaded

import { chunk } from 'es-toolkit/array/chunk';
import { difference } from 'es-toolkit/array/difference';
import { partition } from 'es-toolkit/array/partition';

import { AppError } from '../../../domain/appError.js';
import { isPermissionDenied } from '../firebase/errors.js';

const GENERIC_REJECTION = { reason: 'queue:denied', details: {} };
const NO_ACCESS_REJECTION = { reason: 'queue:noAccess', details: {} };
// Firestore lite reports the server's INVALID_ARGUMENT, an HTTP 400, as "failed-precondition".
const INVALID_REQUEST_CODES = ['invalid-argument', 'failed-precondition'];

/** Returns true when repeating the request cannot succeed. Anything unknown counts as transient. */
function isRefusal(error) {
  if (error instanceof AppError) return error.reason !== 'common:unreachable';
  return isPermissionDenied(error) || INVALID_REQUEST_CODES.includes(error.code);
}

async function describeRefusal(handler, item, error) {
  if (error instanceof AppError) return { reason: error.reason, details: error.details };
  return (await handler.explainDenial?.(item)) ?? GENERIC_REJECTION;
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

/** Returns null when the user may no longer read the project. */
async function findStoredIds(handler, items) {
  try {
    return new Set(await handler.findStoredIds(items));
  } catch (error) {
    if (isPermissionDenied(error)) return null;
    throw error;
  }
}

/** Bisection costs four requests per denied item, so the handler names those that it can first. */
async function isolateDeniedItems(handler, items, refusal, outcomes) {
  const denial = await handler.findDenial?.(items);
  if (denial) {
    await outcomes.markRejected(denial.items, { reason: denial.reason, details: {} });
    const otherItems = difference(items, denial.items);
    if (otherItems.length > 0) await uploadBatch(handler, otherItems, outcomes);
  } else if (items.length === 1) {
    await outcomes.markRejected(items, await describeRefusal(handler, items[0], refusal));
  } else {
    for (const half of chunk(items, Math.ceil(items.length / 2))) {
      await uploadBatch(handler, half, outcomes);
    }
  }
}

/** Reports each of `items` to `markUploaded` or `markRejected`, or throws a transient failure. */
export async function uploadBatch(handler, items, outcomes) {
  const refusal = await attemptUpload(handler, items);
  if (refusal === null) return outcomes.markUploaded(items);

  // After a lost response, the rules deny the repeated write although the data is saved.
  const storedIds = await findStoredIds(handler, items);
  if (storedIds === null) return outcomes.markRejected(items, NO_ACCESS_REJECTION);

  const [storedItems, missingItems] = partition(items, (item) => storedIds.has(item.documentId));
  if (storedItems.length > 0) {
    await outcomes.markUploaded(storedItems);
    if (missingItems.length > 0) await uploadBatch(handler, missingItems, outcomes);
  } else {
    await isolateDeniedItems(handler, items, refusal, outcomes);
  }
}

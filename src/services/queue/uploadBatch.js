// Uploads one batch and decides what a refusal means. A handler has:
//   upload(items, options) writes the items in one atomic request. A large one uses `options`
//   findStoredIds(items)   returns the document IDs of those that are already on the server
//   explainDenial(items)   optional; returns `{ reason, details, deniedItems }`, or null when the
//                          cause is unknown. By default `details` is empty and all items are denied
//   revise(item, rejection, dependentItems)
//                          optional; returns `{ payload, removedItems }` to avoid the rejection
//   beforeAnyBatch()       optional; runs before each batch of any type
//   deleteFiles(item)      optional; runs when the item leaves the queue
//   maxBatchSize           optional; 1 by default
//   isLarge                optional; the request can outlast its timeout on a slow link, and no
//                          record of another kind depends on the items
//   isRemovedOnUpload      optional; the items are not kept for screens once uploaded

import { chunk } from 'es-toolkit/array/chunk';
import { difference } from 'es-toolkit/array/difference';
import { FirebaseError } from 'firebase/app';

import { AppError } from '../../../domain/appError.js';
import { NO_ACCESS_REJECTION } from '../../../domain/queue/uploadAccess.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { isPermissionDenied, isUnreachable, recoverFromDenial } from '../firebase/errors.js';

const UNKNOWN_DENIAL = { reason: 'queue:denied' };
const APP_FAILURE = { reason: 'queue:uploadFailed', details: {} };
const MAX_ATTEMPT_COUNT = 3;
const INVALID_REQUEST_CODES = ['invalid-argument', 'failed-precondition'];

const logUploadError = createErrorLogger('Uploading a queue item');

/** Returns true for an error that neither the server, the network nor a guard of the app reported. */
function isUnexpected(error) {
  return !(error instanceof AppError || error instanceof FirebaseError);
}

/** Returns true when repeating the request cannot succeed. */
function isRefusal(error) {
  if (error instanceof AppError) return !isUnreachable(error);
  return isPermissionDenied(error) || INVALID_REQUEST_CODES.includes(error.code);
}

/** Returns those of `items` that the server has. */
export async function findStoredItems(handler, items) {
  const storedIds = new Set(await handler.findStoredIds(items));
  return items.filter((item) => storedIds.has(item.documentId));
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

async function uploadHalves(handler, items, outcomes) {
  for (const half of chunk(items, Math.ceil(items.length / 2))) {
    await uploadBatch(handler, half, outcomes);
  }
}

/** Bisection costs four requests per denied item, so the handler names those that it can first. */
async function isolateDeniedItems(handler, items, { refusal, attemptCount }, outcomes) {
  const denial = await explainRefusal(handler, items, refusal);
  if (denial === null && items.length > 1) return uploadHalves(handler, items, outcomes);
  // The cause, such as a phone reservation, can end between the denial and its lookup.
  if (denial === null && attemptCount === 1) return uploadBatch(handler, items, outcomes, 2);
  const { reason, details = {}, deniedItems = items } = denial ?? UNKNOWN_DENIAL;
  await outcomes.markRejected(deniedItems, { reason, details });
  await uploadBatch(handler, difference(items, deniedItems), outcomes);
}

async function uploadOrReject(handler, items, outcomes, attemptCount) {
  const refusal = await attemptUpload(handler, items);
  if (refusal === null) return outcomes.markUploaded(items);

  // After a lost response, the rules deny the repeated write although the data is saved.
  const storedItems = await recoverFromDenial(findStoredItems(handler, items), null);
  if (storedItems === null) return outcomes.markRejected(items, NO_ACCESS_REJECTION);

  if (storedItems.length > 0) {
    await outcomes.markUploaded(storedItems);
    await uploadBatch(handler, difference(items, storedItems), outcomes);
  } else {
    await isolateDeniedItems(handler, items, { refusal, attemptCount }, outcomes);
  }
}

/** Reports each of `items` to `markUploaded` or `markRejected`, or throws a transient failure. */
export async function uploadBatch(handler, items, outcomes, attemptCount = 1) {
  if (items.length === 0) return;
  try {
    await uploadOrReject(handler, items, outcomes, attemptCount);
  } catch (error) {
    if (!isUnexpected(error)) throw error;
    if (items.length > 1) return uploadHalves(handler, items, outcomes);
    logUploadError(error);
    if (attemptCount >= MAX_ATTEMPT_COUNT) return outcomes.markRejected(items, APP_FAILURE);
    await uploadBatch(handler, items, outcomes, attemptCount + 1);
  }
}

// Optimistic concurrency for ranking documents. A whole team writes the same documents, and
// transactions that all read-lock them deadlock. They are therefore read without a lock and written
// with a precondition on their update time.

import { retry } from 'es-toolkit/function';
import { GrpcStatus } from 'firebase-admin/firestore';

import { encodeDocument } from '../../../domain/documentCodec.js';

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];
const MAX_RETRY_COUNT = 25;
const INITIAL_BACKOFF_MS = 200;
const MAX_BACKOFF_MS = 4000;

export class StaleReadError extends Error {
  name = 'StaleReadError';
}

/** Returns true when `error` means that a document changed after it was read. */
export function isConflict(error) {
  return error instanceof StaleReadError || CONFLICT_CODES.includes(error.code);
}

export function retryOnConflict(operation) {
  return retry(operation, {
    retries: MAX_RETRY_COUNT,
    shouldRetry: isConflict,
    delay: (attempt) => Math.random() * Math.min(INITIAL_BACKOFF_MS * 2 ** attempt, MAX_BACKOFF_MS),
  });
}

/**
 * Replaces the document of `snapshot` with `ranking`, or deletes it when `ranking` is null. The
 * commit of `writer`, a transaction or a batch, fails if the document changed after `snapshot`.
 */
export function writeIfUnchanged(writer, snapshot, ranking) {
  const precondition = snapshot.exists
    ? { lastUpdateTime: snapshot.updateTime }
    : { exists: false };
  if (ranking === null) writer.delete(snapshot.ref, precondition);
  else if (snapshot.exists) writer.update(snapshot.ref, encodeDocument(ranking), precondition);
  else writer.create(snapshot.ref, encodeDocument(ranking));
}

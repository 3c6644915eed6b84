import { MAX_TRACKING_CLOCK_SKEW_MS } from '../../../domain/shift/trackSampling.js';
import { SECOND_MS } from '../../../domain/time.js';

// `uploadedAt` is the time of the request, so concurrent batches can commit in the other order.
const CURSOR_OVERLAP_MS = 5 * SECOND_MS;

/** Tracks the `uploadedAt` from which a read misses no record dated `startAt` or later. */
export function createUploadCursor(startAt) {
  let newestUploadedAt = startAt - MAX_TRACKING_CLOCK_SKEW_MS;

  return {
    get: () => newestUploadedAt - CURSOR_OVERLAP_MS,

    advance(documents) {
      for (const { uploadedAt } of documents) {
        newestUploadedAt = Math.max(newestUploadedAt, uploadedAt);
      }
    },
  };
}

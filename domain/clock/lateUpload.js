// The clock of an offline phone cannot be verified, so the server also stores when a record arrived.

import { MINUTE_MS } from '../time.js';

const MAX_PROMPT_UPLOAD_DELAY_MS = 15 * MINUTE_MS;

/**
 * Returns true when a lead, follow-up, check-in or shift arrived over 15 minutes after its own
 * time. A record without `uploadedAt` is never late.
 */
export function isUploadedLate({ createdAt, startedAt, uploadedAt = null }) {
  return uploadedAt !== null && uploadedAt - (startedAt ?? createdAt) > MAX_PROMPT_UPLOAD_DELAY_MS;
}

// The rules deny a record that is dated more than a day after the server's time.

import { DAY_MS } from '../../../../domain/time.js';
import { isPermissionDenied } from '../../firebase/errors.js';

const MAX_RECORD_CLOCK_SKEW_MS = DAY_MS;

/**
 * Calls `upload(savedAt)`. When that is denied and the phone's clock has since been set back to
 * before `savedAt`, calls it again with the corrected time.
 */
export async function uploadWithCorrectedTime({ clock, savedAt }, upload) {
  try {
    await upload(savedAt);
  } catch (error) {
    if (!isPermissionDenied(error) || savedAt <= clock.now()) throw error;
    await upload(clock.now());
  }
}

/** Returns the denial for a `savedAt` that the rules deny, otherwise null. */
export async function explainClockSkew({ session, savedAt }) {
  const skewMs = savedAt - (await session.fetchServerTime());
  return skewMs > MAX_RECORD_CLOCK_SKEW_MS ? { reason: 'queue:clockAhead' } : null;
}

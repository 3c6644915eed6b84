// Which GPS fixes become track points.

import { calculateDistanceM } from '../geo.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';

export const MAX_ACCURACY_M = 100;
export const GAP_THRESHOLD_MS = 2 * MINUTE_MS;
/** A time further ahead than this is a wrong date, not clock drift. */
export const MAX_TRACKING_CLOCK_SKEW_MS = 10 * MINUTE_MS;
/** In the background, fixes arrive in batches this far apart. A point is live within a minute. */
export const BACKGROUND_DELIVERY_INTERVAL_MS = 30 * SECOND_MS;

const SAMPLE_INTERVAL_MS = 30 * SECOND_MS;
const SAMPLE_DISTANCE_M = 25;

/** Returns true when `fix` is accurate, and at least 30 s or 25 m from `previousPoint`. */
export function shouldRecordPoint(previousPoint, fix) {
  if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) return false;
  if (previousPoint === null) return true;

  const elapsedMs = fix.recordedAt - previousPoint.recordedAt;
  // A late fix is dropped, but a previous point with a wrong date must not stop the recording.
  if (elapsedMs <= 0) return elapsedMs < -MAX_TRACKING_CLOCK_SKEW_MS;
  return (
    elapsedMs >= SAMPLE_INTERVAL_MS || calculateDistanceM(previousPoint, fix) >= SAMPLE_DISTANCE_M
  );
}

/** A pause in tracking is a gap once it has cost a point. Any long silence is a gap. */
export function isAfterGap(previousPoint, fix, { wasPaused }) {
  if (previousPoint === null) return false;
  const elapsedMs = fix.recordedAt - previousPoint.recordedAt;
  return elapsedMs > (wasPaused ? 2 * SAMPLE_INTERVAL_MS : GAP_THRESHOLD_MS);
}

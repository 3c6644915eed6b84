import { MINUTE_MS } from '../time.js';

// Firestore bills one read per 1,000 counted leads.
const MAX_COUNTED_LEADS_PER_MINUTE = 30_000;

/** Returns the interval at which `leadCount` leads are counted by status: a minute or more. */
export function getCountIntervalMs(leadCount) {
  return Math.max(1, leadCount / MAX_COUNTED_LEADS_PER_MINUTE) * MINUTE_MS;
}

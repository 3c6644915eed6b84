// Compares the phone's clock, which anyone can set, with its uptime and with the server's time.

import { clamp } from 'es-toolkit/math/clamp';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time.js';

/** A smaller difference between two clocks is not worth a request or a change to a record. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

const MAX_JITTER_MS = SECOND_MS;
const MAX_FIX_DELAY_MS = 2 * MINUTE_MS;
// Uptime stops while the phone sleeps, but a sleeping phone is still awake for seconds every hour.
const MAX_SLEEP_PER_UPTIME = 1000;

/**
 * Compares two readings, each `{ phoneAt, uptimeMs }`. Returns null when both values advanced
 * alike. Otherwise returns `{ jumpMs }`, by how much the clock was set, which is 0 for a step
 * forward that sleep can explain.
 */
export function findClockStep(previousReading, reading) {
  const awakeMs = reading.uptimeMs - previousReading.uptimeMs;
  const stepMs = Math.round(reading.phoneAt - previousReading.phoneAt - awakeMs);
  if (stepMs >= -MAX_JITTER_MS && stepMs <= CLOCK_TOLERANCE_MS) return null;
  const maxSleepMs = HOUR_MS + awakeMs * MAX_SLEEP_PER_UPTIME;
  return { jumpMs: stepMs > 0 && stepMs <= maxSleepMs ? 0 : stepMs };
}

/** Returns the smallest addition to `receivedAt` that agrees with a response dated `serverAt`. */
export function calculateClockErrorMs({ requestedAt, receivedAt, serverAt }) {
  const latestAt = serverAt + MAX_JITTER_MS + Math.max(0, receivedAt - requestedAt);
  return clamp(receivedAt, serverAt, latestAt) - receivedAt;
}

/** Adds to `recordedAt` the first of `offsetsMs` that makes it recent, or else the first of all. */
export function selectFixTime(recordedAt, offsetsMs, now) {
  const times = offsetsMs.map((offsetMs) => recordedAt + offsetMs);
  const isRecent = (time) => time >= now - MAX_FIX_DELAY_MS && time <= now + MAX_JITTER_MS;
  return times.find(isRecent) ?? times[0];
}

import { toProjectDate } from '../period.js';

/** Returns 'morning', 'afternoon' or 'evening' by the project's clock. */
export function getDayPeriod(timestampMs, utcOffsetMinutes) {
  const hour = toProjectDate(timestampMs, utcOffsetMinutes).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

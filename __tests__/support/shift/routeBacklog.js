// Many track points at once, as after a long time offline.

import { range } from 'es-toolkit/math';

import { HOUR_MS, SECOND_MS } from '../../../domain/time.js';
import { PROJECT_CENTER } from '../fixtures.js';
import { moveNorth } from './shiftSteps.js';

const FIX_INTERVAL_MS = 2 * SECOND_MS;

/** Starts and uploads a shift that began 10 hours ago, and returns it. */
export async function startEarlierShift({ device, queue, tracker }) {
  device.location.setPermission({ level: 'background' });
  device.clock.advance(-10 * HOUR_MS);
  await tracker.startShift();
  device.clock.advance(10 * HOUR_MS);
  await queue.flush();
  return tracker.store.getState().shift;
}

/** Returns fixes from the start of `shift`, each of which is recorded as a point. */
export function buildFixes(shift, fixCount) {
  return range(fixCount).map((index) => ({
    ...moveNorth(PROJECT_CENTER, 30 * (index % 2)),
    accuracyM: 8,
    isMocked: false,
    recordedAt: shift.startedAt + index * FIX_INTERVAL_MS,
  }));
}

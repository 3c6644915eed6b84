import { HOUR_MS, SECOND_MS } from '../../domain/time.js';
import { createRandom } from '../seed/random.js';
import { createStreetWalker } from '../seed/streetWalker.js';

const SHIFT_DURATION_MS = 1.25 * HOUR_MS;
const FIX_INTERVAL_MS = 30 * SECOND_MS;
const STEP_DISTANCE_M = 26;

function buildFixes(startedAt) {
  const walker = createStreetWalker({
    start: { column: 1, row: 1 },
    bounds: { west: 0, east: 6, north: -2, south: 2 },
    random: createRandom(7_000_003),
  });
  return Array.from({ length: SHIFT_DURATION_MS / FIX_INTERVAL_MS }, (_, index) => ({
    ...walker.moveForward(STEP_DISTANCE_M),
    accuracyM: 8,
    isMocked: false,
    recordedAt: startedAt + (index + 1) * FIX_INTERVAL_MS,
  }));
}

/** Starts a shift that began SHIFT_DURATION_MS ago and records a walk up to the present. */
export async function startWalkedShift(page) {
  const startedAt = Date.now() - SHIFT_DURATION_MS;
  await page.evaluate(
    async (walk) => {
      const { device, services } = window.footfall;
      device.location.setPermission({ level: 'background' });
      device.notifications.setPermission('granted');
      device.location.setPosition(walk.fixes.at(-1));
      device.clock.setNow(walk.startedAt);
      await services.tracker.startShift();
      device.clock.setNow(Date.now());
      await services.tracker.recordFixes(walk.fixes);
    },
    { startedAt, fixes: buildFixes(startedAt) },
  );
}

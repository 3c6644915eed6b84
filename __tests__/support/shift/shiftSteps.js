import { EARTH_RADIUS_M } from '../../../domain/geo.js';
import { HOUR_MS, SECOND_MS } from '../../../domain/time.js';
import { readDocuments } from '../../../functions/src/database.js';
import { PROJECT_CENTER } from '../fixtures.js';

const FIX_INTERVAL_MS = 5 * SECOND_MS;
const WALKING_DISTANCE_PER_FIX_M = 6.5;

export function moveNorth({ lat, lng }, distanceM) {
  return { lat: lat + (distanceM / EARTH_RADIUS_M) * (180 / Math.PI), lng };
}

/** Sets the device's clock back, so that a test can advance it without passing the server's time. */
export function rewindClock(device) {
  device.clock.setNow(Date.now() - 2 * HOUR_MS);
}

/** Grants location permission at `level`, starts a shift, and attempts its first point's upload. */
export async function startShift(services, { level = 'background' } = {}) {
  services.device.location.setPermission({ level });
  services.device.notifications.setPermission('granted');
  await services.tracker.startShift();
  await services.device.location.emitFix(PROJECT_CENTER);
  await services.queue.flushIfDue();
  return services.tracker.store.getState().shift;
}

async function emitFixes(device, fixCount, stepM) {
  for (let index = 0; index < fixCount; index += 1) {
    device.clock.advance(FIX_INTERVAL_MS);
    await device.location.emitFix(moveNorth(device.location.store.getState().position, stepM));
  }
}

/** Walks north, with a fix every 5 s of the device's clock. */
export function walkDistance(device, distanceM) {
  const fixCount = Math.ceil(distanceM / WALKING_DISTANCE_PER_FIX_M);
  return emitFixes(device, fixCount, distanceM / fixCount);
}

export function holdPosition(device, durationMs) {
  return emitFixes(device, durationMs / FIX_INTERVAL_MS, 0);
}

export function readShiftDocuments(collection, shift) {
  return readDocuments({ collection, filters: [['shiftId', '==', shift.id]] });
}

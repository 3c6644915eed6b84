import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { startServices } from '../startServices.js';

/** Returns a matcher for `expectedAt` that allows 50 s for the duration of a test. */
export function matchTime(expectedAt = Date.now()) {
  return expect.closeTo(expectedAt, -5);
}

/** Starts the services at the simulated time `serverAt`, and takes the phone offline. */
export async function startOfflineSince(user, serverAt) {
  const device = createFakeDeviceCore();
  device.clock.setNow(serverAt);
  const services = await startServices({ user, device });
  await services.clock.verify();
  device.network.setIsOnline(false);
  return services;
}

/** Sets the phone's clock while the app is closed, and returns the new services. */
export async function restartWithSkew({ device, stop }, skewMs, options) {
  await stop();
  device.clock.setSkew(skewMs);
  return startServices({ device, ...options });
}

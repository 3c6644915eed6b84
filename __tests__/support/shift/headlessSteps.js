import { buildCoreServices } from '../buildServices.js';
import { addCleanup } from '../cleanup.js';

/** Stops `services` and returns the core services alone, as the entry builds them. */
export async function restartCoreServices({ device, stop }, options) {
  await stop();
  const coreServices = buildCoreServices(device, options);
  return { ...coreServices, stop: addCleanup(coreServices.stop) };
}

/** Ends the process in the background. Android restarts its service, except after a reboot. */
export async function restartHeadless(services, { hasService = true, ...options } = {}) {
  services.device.appState.setIsActive(false);
  const coreServices = await restartCoreServices(services, options);
  services.device.location.restoreBackgroundTask({ hasService });
  return coreServices;
}

// The app without React, for service tests. Everything stops after each test.

import { createFakeDeviceCore } from '../../dev/device/createFakeDeviceCore.js';
import { startNetworkProxy } from '../../dev/server/networkProxy.js';
import { buildServices, signIn } from './buildServices.js';
import { addCleanup } from './cleanup.js';
import { ports } from './ports.js';

/** Starts the services and signs `user` in when one is given. */
export async function startServices({ user, device = createFakeDeviceCore(), ...options } = {}) {
  const services = buildServices(device, options);
  const stop = addCleanup(() => {
    unsubscribe();
    return services.stop();
  });
  // The app stores the last server time as a lower bound, so it must learn of a rewind.
  const unsubscribe = device.clock.store.subscribe(({ offsetMs }, previousState) => {
    if (offsetMs < previousState.offsetMs) services.clock.renewOffset();
  });
  await services.start();
  if (user) await signIn(services, user);
  return { ...services, stop };
}

/** Stops `services` and returns new ones on the same device, as after a restart of the app. */
export async function restartServices({ device, stop }) {
  await stop();
  return startServices({ device });
}

/** Starts a proxy in front of the 'firestore', 'functions' or 'auth' emulator. */
export async function startProxy(emulatorName, options) {
  const proxy = await startNetworkProxy(ports[emulatorName], options);
  addCleanup(proxy.stop);
  return { ...proxy, portOverrides: { [emulatorName]: proxy.port } };
}

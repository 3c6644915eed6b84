// Builds the app's real services on a fake device, as an entry point does.

import { getEmulatorBackendConfig } from '../../dev/config.js';
import { createFakeAuthPersistence } from '../../dev/device/fakeAuthPersistence.js';
import { createCoreServices } from '../../src/services/createCoreServices.js';
import { createServices } from '../../src/services/createServices.js';
import { createAuthStorage } from '../../src/services/firebase/authStorage.js';
import { createSignInToken, createUniqueId } from './fixtures.js';
import { ports } from './ports.js';
import { waitUntil } from './waitUntil.js';

// Auth stores its session under the Firebase app's name, so a device keeps one across restarts.
const appNamesByDevice = new WeakMap();

export function getAppName(device) {
  if (!appNamesByDevice.has(device)) appNamesByDevice.set(device, createUniqueId());
  return appNamesByDevice.get(device);
}

/**
 * `portOverrides`, such as `{ firestore: proxy.port }`, route an emulator through a proxy. The
 * emulators cannot follow the fake clock, so it reports the server's time when `isTimeSimulated`.
 */
export function buildCoreServices(
  device,
  { isTimeSimulated = true, portOverrides = {}, requestTimeoutMs } = {},
) {
  const coreServices = createCoreServices({
    device,
    backendConfig: {
      ...getEmulatorBackendConfig({ ...ports, ...portOverrides }),
      projectId: process.env.GCLOUD_PROJECT,
    },
    authPersistence: createFakeAuthPersistence(createAuthStorage(device.storage)),
    appName: getAppName(device),
    fetchServerTime: isTimeSimulated ? async () => device.clock.getRealTime() : undefined,
    requestTimeoutMs,
  });
  device.location.defineBackgroundTask(coreServices.handleBackgroundFixes);
  return coreServices;
}

export function buildServices(device, options) {
  return createServices({ device, coreServices: buildCoreServices(device, options) });
}

export async function signIn(services, user) {
  await services.session.signInWithToken(await createSignInToken(user));
  await waitUntil(() => services.session.store.getState().profile?.id === user.id);
}

import { browserSessionPersistence } from 'firebase/auth';

import { createCoreServices } from '../../../src/services/createCoreServices.js';
import { createServices } from '../../../src/services/createServices.js';
import { getEmulatorBackendConfig } from '../../config.js';
import { ports } from '../ports.js';
import { startGpsReceiver } from './gpsReceiver.js';
import { createPreviewDevice } from './previewDevice.js';

/** Returns the app's dependencies and the controls that the panel and the browser driver use. */
export function createPhone() {
  const device = createPreviewDevice();
  const coreServices = createCoreServices({
    device,
    backendConfig: getEmulatorBackendConfig(ports),
    fetchServerTime: async () => device.clock.getRealTime(),
    authPersistence: browserSessionPersistence,
  });
  device.location.defineBackgroundTask(coreServices.handleBackgroundFixes);
  const services = createServices({ device, coreServices });

  return {
    device,
    services,
    gps: startGpsReceiver(device.location),
    // The Auth emulator accepts the claims of a custom token as plain JSON, without a signature.
    signIn: (userId) => services.session.signInWithToken(JSON.stringify({ uid: userId })),
  };
}

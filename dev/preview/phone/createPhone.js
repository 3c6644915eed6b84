import { browserSessionPersistence } from 'firebase/auth';

import { createServices } from '../../../src/services/createServices.js';
import { getEmulatorBackendConfig } from '../../config.js';
import { ports } from '../ports.js';
import { startGpsReceiver } from './gpsReceiver.js';
import { createPreviewDevice } from './previewDevice.js';

/** Returns the app's dependencies and the controls that the panel and the browser driver use. */
export function createPhone() {
  const device = createPreviewDevice();
  const services = createServices({
    device,
    backendConfig: getEmulatorBackendConfig(ports),
    authPersistence: browserSessionPersistence,
  });
  device.location.defineBackgroundTask(services.tracker.handleFixes);

  return {
    device,
    services,
    gps: startGpsReceiver(device.location),
    // The Auth emulator accepts the claims of a custom token as plain JSON, without a signature.
    signIn: (userId) => services.session.signInWithToken(JSON.stringify({ uid: userId })),
  };
}
